import { SITES } from "@/features/sites/catalogue";
import { compareInstants, type Instant } from "@/shared/utils/instant";

import { getSiteStatus } from "./heatmap.utils";
import type { RotationSnapshot, SiteStatus } from "./rotation.types";

const MAX_SUGGESTION_COUNT = 3;

function isCandidate(status: SiteStatus): boolean {
  return (
    status.isEnabled && !status.isCurrent && !status.isOccupiedByOtherTrack && status.pausedUntil === null
  );
}

/** Never-used sites first. The sort is stable, so ties keep catalogue order. */
function compareByLastUse(first: SiteStatus, second: SiteStatus): number {
  return compareInstants(first.lastPlacedAt ?? "", second.lastPlacedAt ?? "");
}

/**
 * Picks in four passes, each with one constraint fewer. The result is in candidate order, not pick
 * order: in pick order, a user who always takes the first suggestion overuses the small regions.
 */
export function suggestSites(snapshot: RotationSnapshot, now: Instant): SiteStatus[] {
  const statuses = SITES.map((site) => getSiteStatus(snapshot, site, now));
  const currentRegionId = statuses.find((status) => status.isCurrent)?.site.regionId;
  const candidates = statuses.filter(isCandidate).sort(compareByLastUse);

  const ready = candidates.filter(({ band }) => band === "ready");
  const readyInOtherRegions = ready.filter(({ site }) => site.regionId !== currentRegionId);
  const firstOfEachRegion = readyInOtherRegions.filter(
    (status) => status === readyInOtherRegions.find(({ site }) => site.regionId === status.site.regionId),
  );

  const ranked = new Set([...firstOfEachRegion, ...readyInOtherRegions, ...ready, ...candidates]);
  const picks = [...ranked].slice(0, MAX_SUGGESTION_COUNT);
  return candidates.filter((candidate) => picks.includes(candidate));
}
