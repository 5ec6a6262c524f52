import type { TrackId } from "@/features/tracks/tracks.types";
import type { SqlReader } from "@/shared/database/database.types";

import { ORDER_NEWEST_FIRST } from "../placements.sql";
import type { Placement } from "../placements.types";

type SiteNote = Pick<Placement, "note" | "placedAt">;

/** The newest non-empty note of the site on this track. */
export async function getLastSiteNote(
  reader: SqlReader,
  trackId: TrackId,
  siteId: string,
): Promise<SiteNote | null> {
  const [siteNote] = await reader.getAllAsync<SiteNote>(
    `SELECT note, placedAt FROM placementHistory
     WHERE trackId = ? AND siteId = ? AND trim(note) <> '' ${ORDER_NEWEST_FIRST} LIMIT 1`,
    [trackId, siteId],
  );
  return siteNote ?? null;
}
