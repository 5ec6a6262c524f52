import { getCurrentSiteId } from "@/features/placements/placements.utils";
import type { TrackId, TracksById } from "@/features/tracks/tracks.types";
import { getOtherTrackId } from "@/features/tracks/tracks.utils";

import type { RotationData, RotationSnapshot } from "./rotation.types";

export function createRotationSnapshot(
  data: RotationData,
  tracks: TracksById,
  trackId: TrackId,
): RotationSnapshot {
  const otherTrack = tracks[getOtherTrackId(trackId)];
  return {
    ...data[trackId],
    track: tracks[trackId],
    otherTrackSiteId: otherTrack.enabled ? getCurrentSiteId(data[otherTrack.id].latestPlacement) : null,
    pauses: data.pauses,
  };
}
