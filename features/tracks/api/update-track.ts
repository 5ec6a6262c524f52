import type { Database } from "@/shared/database/database.types";
import { getMonotonicInstant } from "@/shared/utils/instant";

import type { Track, TrackId, TrackSettings } from "../tracks.types";
import { getTrack } from "./get-track";
import { upsertTrack } from "./upsert-track";

/** The function form receives the stored track, so successive relative changes are all applied. */
export type TrackUpdate = Partial<TrackSettings> | ((track: Track) => Partial<TrackSettings>);

export function updateTrack(database: Database, trackId: TrackId, update: TrackUpdate): Promise<void> {
  return database.runTransaction("edit", async (transaction) => {
    const track = await getTrack(transaction, trackId);
    const changes = typeof update === "function" ? update(track) : update;
    const updatedAt = getMonotonicInstant(track.updatedAt);
    await upsertTrack(transaction, { ...track, ...changes, updatedAt }, { pending: true });
  });
}
