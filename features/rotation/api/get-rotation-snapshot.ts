import { getCurrentPlacement } from "@/features/placements/api/get-current-placement";
import { getLatestPlacement } from "@/features/placements/api/get-latest-placement";
import { getSitePauses } from "@/features/sites/api/get-site-pauses";
import { SITE_IDS } from "@/features/sites/catalogue";
import { getTracks } from "@/features/tracks/api/get-tracks";
import type { TrackId } from "@/features/tracks/tracks.types";
import { getOtherTrackId } from "@/features/tracks/tracks.utils";
import type { SqlReader } from "@/shared/database/database.types";
import type { Instant } from "@/shared/utils/instant";

import type { RotationSnapshot } from "../rotation.types";

/** One index look-up per site. GROUP BY would scan every placement of the track. */
const LAST_USE_SQL = `
  SELECT value AS siteId,
    (SELECT max(placedAt) FROM placements WHERE trackId = ? AND siteId = value) AS placedAt
  FROM json_each(?)`;

export async function getRotationSnapshot(reader: SqlReader, trackId: TrackId): Promise<RotationSnapshot> {
  const tracks = await getTracks(reader);
  const otherTrack = tracks[getOtherTrackId(trackId)];
  const otherPlacement = otherTrack.enabled ? await getCurrentPlacement(reader, otherTrack.id) : null;
  const lastUses = await reader.getAllAsync<{ siteId: string; placedAt: Instant | null }>(LAST_USE_SQL, [
    trackId,
    JSON.stringify(SITE_IDS),
  ]);
  return {
    track: tracks[trackId],
    latestPlacement: await getLatestPlacement(reader, trackId),
    lastPlacedAtBySiteId: Object.fromEntries(lastUses.map(({ siteId, placedAt }) => [siteId, placedAt])),
    otherTrackSiteId: otherPlacement?.siteId ?? null,
    pauses: await getSitePauses(reader),
  };
}
