import { REGIONS, SITES } from "@/features/sites/catalogue";
import type { Site } from "@/features/sites/sites.types";
import type { Track } from "@/features/tracks/tracks.types";
import { DAY_MS, getElapsedMs, type Instant } from "@/shared/utils/instant";

import type { FinishedWear, Insights, WearInterval } from "./insights.types";

/** The `removedAt` of each site's last placement before the range. */
export type EarlierRemovals = Pick<WearInterval, "siteId" | "removedAt">[];

const RECENT_WEAR_COUNT = 12;

function getMedian(values: number[]): number | null {
  const sorted = Float64Array.from(values).sort();
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** A full rest: the site was never used, or its previous placement came off at least `restDays` earlier. */
function countFullRests(
  intervals: WearInterval[],
  earlierRemovals: EarlierRemovals,
  restDays: number,
): number {
  const removedAtBySiteId = new Map<string, Instant | null>(
    earlierRemovals.map(({ siteId, removedAt }) => [siteId, removedAt]),
  );
  let fullRestCount = 0;
  for (const { siteId, placedAt, removedAt } of intervals) {
    const previousRemovedAt = removedAtBySiteId.get(siteId);
    if (!previousRemovedAt || getElapsedMs(previousRemovedAt, placedAt) >= restDays * DAY_MS) fullRestCount++;
    removedAtBySiteId.set(siteId, removedAt);
  }
  return fullRestCount;
}

function getFinishedWear(intervals: WearInterval[]): FinishedWear[] {
  return intervals.flatMap(({ placedAt, removedAt }) =>
    removedAt === null ? [] : { placedAt, wearMs: getElapsedMs(placedAt, removedAt) },
  );
}

/** `intervals` are the placements in the range, oldest first. */
export function computeInsights(
  track: Track,
  intervals: WearInterval[],
  earlierRemovals: EarlierRemovals,
): Insights {
  const useCountBySiteId = new Map<string, number>();
  for (const { siteId } of intervals) useCountBySiteId.set(siteId, (useCountBySiteId.get(siteId) ?? 0) + 1);

  function countUses(isIncluded: (site: Site) => boolean): number {
    return SITES.filter(isIncluded).reduce((total, site) => total + (useCountBySiteId.get(site.id) ?? 0), 0);
  }

  const regionUsage = REGIONS.map((region) => ({
    region,
    useCount: countUses((site) => site.regionId === region.id),
  }));
  const finishedWear = getFinishedWear(intervals);
  return {
    track,
    placementCount: intervals.length,
    medianWearMs: getMedian(finishedWear.map(({ wearMs }) => wearMs)),
    fullRestCount: countFullRests(intervals, earlierRemovals, track.restDays),
    useCountBySiteId,
    leftCount: countUses((site) => site.side === "L"),
    rightCount: countUses((site) => site.side === "R"),
    regionUsage: regionUsage.sort((first, second) => second.useCount - first.useCount),
    recentWear: finishedWear.slice(-RECENT_WEAR_COUNT),
  };
}
