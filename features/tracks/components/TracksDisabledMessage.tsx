import type { ReactNode } from "react";

import { ActionButton } from "@/shared/components/ActionButton";
import { MessageView } from "@/shared/components/MessageView";
import { useAutoSave } from "@/shared/hooks/use-auto-save";

import { updateTrack } from "../api/update-track";
import { TRACK_IDS } from "../tracks.types";
import { TRACK_ICONS, TRACK_NOUNS } from "../tracks.utils";

export function TracksDisabledMessage(): ReactNode {
  const saveChange = useAutoSave();
  return (
    <MessageView
      icon="moon-outline"
      title="Pump and CGM are both off"
      message="Your history is kept. Turn one on to pick up where you left off."
    >
      {TRACK_IDS.map((trackId) => (
        <ActionButton
          key={trackId}
          variant="secondary"
          icon={TRACK_ICONS[trackId]}
          label={`Turn on ${TRACK_NOUNS[trackId]}`}
          onPress={() => saveChange((database) => updateTrack(database, trackId, { enabled: true }))}
        />
      ))}
    </MessageView>
  );
}
