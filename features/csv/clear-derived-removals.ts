import { isSameDay } from "date-fns/isSameDay";

import { TRACK_IDS } from "@/features/tracks/tracks.types";
import { compareInstants, truncateToMinute } from "@/shared/utils/instant";

import type { ImportRow, StoredPlacementKey } from "./csv.types";

type TimelineEntry = ImportRow | StoredPlacementKey;

function isImportRow(entry: TimelineEntry): entry is ImportRow {
  return "rowNumber" in entry;
}

/** Compares at the precision that the two times have in common. */
function isRemovedAtNextPlacement(
  { manualRemovedAt, hasRemovedTime }: ImportRow,
  next: TimelineEntry,
): boolean {
  if (manualRemovedAt === null) return false;
  if (!hasRemovedTime) return isSameDay(next.placedAt, manualRemovedAt);
  if (isImportRow(next)) return next.placedAt === manualRemovedAt;
  return truncateToMinute(next.placedAt) === truncateToMinute(manualRemovedAt);
}

/**
 * Clears each `manualRemovedAt` that equals the next placement's time, so that it stays derived.
 * The result is in time order within each track; rows with equal times keep their file order.
 */
export function clearDerivedRemovals(rows: ImportRow[], storedKeys: StoredPlacementKey[]): ImportRow[] {
  return TRACK_IDS.flatMap((trackId) => {
    const timeline: TimelineEntry[] = [...storedKeys, ...rows]
      .filter((entry) => entry.trackId === trackId)
      .sort((first, second) => compareInstants(first.placedAt, second.placedAt));

    return timeline.flatMap((entry, index) => {
      if (!isImportRow(entry)) return [];
      const next = timeline[index + 1];
      const isDerived = next && isRemovedAtNextPlacement(entry, next);
      return isDerived ? { ...entry, manualRemovedAt: null } : entry;
    });
  });
}
