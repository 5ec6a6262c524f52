import { getLastSiteNote, type SiteNote } from "@/features/placements/api/get-last-site-note";
import { getRotationSnapshot } from "@/features/rotation/api/get-rotation-snapshot";
import type { RotationSnapshot } from "@/features/rotation/rotation.types";
import type { TrackId } from "@/features/tracks/tracks.types";
import type { SqlReader } from "@/shared/database/database.types";

export type SiteContext = { snapshot: RotationSnapshot; lastNote: SiteNote | null };

export async function getSiteContext(
  reader: SqlReader,
  trackId: TrackId,
  siteId: string,
): Promise<SiteContext> {
  return {
    snapshot: await getRotationSnapshot(reader, trackId),
    lastNote: await getLastSiteNote(reader, trackId, siteId),
  };
}
