import type { TrackId } from "@/features/tracks/tracks.types";
import type { SqlReader } from "@/shared/database/database.types";
import type { Instant } from "@/shared/utils/instant";

import { ORDER_OLDEST_FIRST } from "../placements.sql";
import type { Placement } from "../placements.types";

export type PlacementEntry = Pick<Placement, "trackId" | "siteId" | "placedAt" | "removedAt" | "note">;

/** Every placement of the track from `since`, oldest first. For whole-journal jobs, not for screens. */
export function getPlacements(
  reader: SqlReader,
  trackId: TrackId,
  since: Instant | null = null,
): Promise<PlacementEntry[]> {
  return reader.getAllAsync<PlacementEntry>(
    `SELECT trackId, siteId, placedAt, removedAt, note FROM placementHistory
     WHERE trackId = ? AND placedAt >= ? ${ORDER_OLDEST_FIRST}`,
    [trackId, since ?? ""],
  );
}
