import { useState } from "react";

import { updateTrack } from "@/features/tracks/api/update-track";
import { useTracks } from "@/features/tracks/components/TracksProvider";
import type { Track, TrackId, TrackSettings } from "@/features/tracks/tracks.types";
import { useAutoSave } from "@/shared/hooks/use-auto-save";

export type TrackEditor = { track: Track; changeTrack: (changes: Partial<TrackSettings>) => void };

/** `track` includes changes that are still being saved, so each change builds on the previous one. */
export function useTrackEditor(trackId: TrackId): TrackEditor {
  const storedTrack = useTracks()[trackId];
  const saveChange = useAutoSave();
  const [unsavedChanges, setUnsavedChanges] = useState<Partial<TrackSettings>[]>([]);

  async function changeTrack(changes: Partial<TrackSettings>): Promise<void> {
    setUnsavedChanges((previous) => [...previous, changes]);
    await saveChange(async (database) => {
      await updateTrack(database, trackId, changes);
      // The commit has queued the query that refreshes `storedTrack`.
      await database.waitForQueuedOperations();
    });
    setUnsavedChanges((previous) => previous.filter((entry) => entry !== changes));
  }

  const track = unsavedChanges.reduce<Track>((merged, changes) => ({ ...merged, ...changes }), storedTrack);
  return { track, changeTrack };
}
