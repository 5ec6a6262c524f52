import {
  addDuration,
  getElapsedMs,
  getMonotonicInstant,
  HOUR_MS,
  type Instant,
} from "@/shared/utils/instant";

import type { Placement, Tombstone } from "./placements.types";

/** Wear is elapsed time, so the due time's clock reading shifts across a clock change. */
export function getDueAt(placedAt: Instant, wearHours: number): Instant {
  return addDuration(placedAt, wearHours * HOUR_MS);
}

/** Zero while the `placedAt` of a current placement is later than `now`. */
export function getWearMs(placement: Pick<Placement, "placedAt" | "removedAt">, now: Instant): number {
  return Math.max(0, getElapsedMs(placement.placedAt, placement.removedAt ?? now));
}

export function createTombstone({ id, updatedAt }: Pick<Placement, "id" | "updatedAt">): Tombstone {
  return { id, updatedAt: getMonotonicInstant(updatedAt), deleted: true };
}

export function getCurrentSiteId(latestPlacement: Placement | null): string | null {
  return latestPlacement?.removedAt === null ? latestPlacement.siteId : null;
}
