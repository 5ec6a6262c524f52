import {
  addDuration,
  getElapsedMs,
  getMonotonicInstant,
  HOUR_MS,
  type Instant,
  truncateToMinute,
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

/** Pickers hide seconds, so a time picked in the minute of `reference` must not count as earlier. */
export function alignPickedTime(pickedTime: Instant, reference: Instant | undefined): Instant {
  if (reference === undefined || pickedTime >= reference) return pickedTime;
  return truncateToMinute(pickedTime) === truncateToMinute(reference) ? reference : pickedTime;
}
