import { truncateToMinute } from "@/shared/utils/instant";

import type { ImportRow, StoredPlacementKey } from "./csv.types";

function getMinuteKey({ trackId, siteId, placedAt }: StoredPlacementKey): string {
  return `${trackId} ${siteId} ${truncateToMinute(placedAt)}`;
}

function getLocalDayKey({ trackId, siteId, placedAt }: StoredPlacementKey): string {
  return `${trackId} ${siteId} ${new Date(placedAt).toDateString()}`;
}

/**
 * Returns a predicate for rows that are already stored: same device, site and minute. A row without a
 * time matches by day, because its default time can differ between two imports.
 */
export function createStoredPlacementMatcher(storedKeys: StoredPlacementKey[]): (row: ImportRow) => boolean {
  const minuteKeys = new Set(storedKeys.map(getMinuteKey));
  const dayKeys = new Set(storedKeys.map(getLocalDayKey));
  return (row) => (row.hasPlacedTime ? minuteKeys.has(getMinuteKey(row)) : dayKeys.has(getLocalDayKey(row)));
}
