import type { Database } from "@/shared/database/database.types";
import { getMonotonicInstant } from "@/shared/utils/instant";

import type { TrackId, TrackSettings } from "../tracks.types";

import { getTrack } from "./get-track";
import { upsertTrack } from "./upsert-track";

export function updateTrack(
  database: Database,
  trackId: TrackId,
  changes: Partial<TrackSettings>,
): Promise<void> {
  return database.runTransaction("edit", async (transaction) => {
    const track = await getTrack(transaction, trackId);
    const updatedAt = getMonotonicInstant(track.updatedAt);
    await upsertTrack(transaction, { ...track, ...changes, updatedAt }, { pending: true });
  });
}
