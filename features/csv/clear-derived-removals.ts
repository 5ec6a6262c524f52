import { TRACK_IDS } from "@/features/tracks/tracks.types";
import { compareInstants, type Instant, truncateToMinute } from "@/shared/utils/instant";

import type { ImportRow, StoredPlacementKey } from "./csv.types";

type TimelineEntry = ImportRow | StoredPlacementKey;

function isImportRow(entry: TimelineEntry): entry is ImportRow {
  return "rowNumber" in entry;
}

/** A stored time is compared by minute, because the file has less precision than the database. */
function isPlacedAt(entry: TimelineEntry, instant: Instant): boolean {
  if (isImportRow(entry)) return entry.placedAt === instant;
  return truncateToMinute(entry.placedAt) === truncateToMinute(instant);
}

/**
 * Clears each `manualRemovedAt` that equals the next placement's time, so that it stays derived.
 * The result is in time order within each track; rows with equal times keep their file order.
 */
export function clearDerivedRemovals(rows: ImportRow[], stored: StoredPlacementKey[]): ImportRow[] {
  return TRACK_IDS.flatMap((trackId) => {
    const timeline: TimelineEntry[] = [...stored, ...rows]
      .filter((entry) => entry.trackId === trackId)
      .sort((left, right) => compareInstants(left.placedAt, right.placedAt));

    return timeline.flatMap((entry, index) => {
      if (!isImportRow(entry)) return [];
      const next = timeline[index + 1];
      const isDerived = next && entry.manualRemovedAt !== null && isPlacedAt(next, entry.manualRemovedAt);
      return isDerived ? { ...entry, manualRemovedAt: null } : entry;
    });
  });
}
