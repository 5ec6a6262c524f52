import type { ReactNode } from "react";
import { View } from "react-native";

import { HandoffLinkField } from "@/features/handoff/components/HandoffLinkField";
import { HANDOFF_PRESETS } from "@/features/handoff/handoff.utils";
import { RowGroup } from "@/shared/components/RowGroup";
import { SwitchRow } from "@/shared/components/SwitchRow";

import type { TrackEditor } from "../hooks/use-track-editor";

export function HandoffSettings({ track, changeTrack }: TrackEditor): ReactNode {
  const url = track.handoffUrl ?? HANDOFF_PRESETS[0].url;
  return (
    <RowGroup>
      <View>
        <SwitchRow
          label="Offer to open my looping app"
          description="After you confirm a placement"
          value={track.handoffOn}
          onChange={(handoffOn) => changeTrack({ handoffOn, handoffUrl: url })}
        />
        {track.handoffOn && (
          <HandoffLinkField url={url} onChange={(handoffUrl) => changeTrack({ handoffUrl })} />
        )}
      </View>
    </RowGroup>
  );
}
