import { getLatestPlacement } from "@/features/placements/api/get-latest-placement";
import { getSitePauses } from "@/features/sites/api/get-site-pauses";
import { SITE_IDS } from "@/features/sites/catalogue";
import type { TrackId } from "@/features/tracks/tracks.types";
import type { SqlReader } from "@/shared/database/database.types";
import type { Instant } from "@/shared/utils/instant";

import type { RotationData, TrackUsage } from "../rotation.types";

/** One index look-up per site. GROUP BY would scan every placement of the track. */
const LAST_USE_SQL = `
  SELECT value AS siteId,
    (SELECT max(placedAt) FROM placements WHERE trackId = ? AND siteId = value) AS placedAt
  FROM json_each(?)`;

async function getTrackUsage(reader: SqlReader, trackId: TrackId): Promise<TrackUsage> {
  const lastUses = await reader.getAllAsync<{ siteId: string; placedAt: Instant | null }>(LAST_USE_SQL, [
    trackId,
    JSON.stringify(SITE_IDS),
  ]);
  return {
    latestPlacement: await getLatestPlacement(reader, trackId),
    lastPlacedAtBySiteId: Object.fromEntries(lastUses.map(({ siteId, placedAt }) => [siteId, placedAt])),
  };
}

export async function getRotationData(reader: SqlReader): Promise<RotationData> {
  return {
    pump: await getTrackUsage(reader, "pump"),
    cgm: await getTrackUsage(reader, "cgm"),
    pauses: await getSitePauses(reader),
  };
}
