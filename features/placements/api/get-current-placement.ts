import type { TrackId } from "@/features/tracks/tracks.types";
import type { SqlReader } from "@/shared/database/database.types";

import type { Placement } from "../placements.types";

import { getLatestPlacement } from "./get-latest-placement";

/** Only the latest placement of a track can have a null `removedAt`. */
export async function getCurrentPlacement(reader: SqlReader, trackId: TrackId): Promise<Placement | null> {
  const latest = await getLatestPlacement(reader, trackId);
  return latest?.removedAt === null ? latest : null;
}
