import type { TrackId } from "@/features/tracks/tracks.types";
import type { SqlReader } from "@/shared/database/database.types";

import { ORDER_NEWEST_FIRST } from "../placements.sql";
import type { Placement } from "../placements.types";

export async function getLatestPlacement(reader: SqlReader, trackId: TrackId): Promise<Placement | null> {
  const [placement] = await reader.getAllAsync<Placement>(
    `SELECT * FROM placementHistory WHERE trackId = ? ${ORDER_NEWEST_FIRST} LIMIT 1`,
    [trackId],
  );
  return placement ?? null;
}
