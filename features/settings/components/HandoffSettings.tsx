import { type ReactNode, useRef } from "react";
import { type LayoutChangeEvent, View } from "react-native";

import { HandoffLinkField } from "@/features/handoff/components/HandoffLinkField";
import { HANDOFF_PRESETS } from "@/features/handoff/handoff.utils";
import { RowGroup } from "@/shared/components/RowGroup";
import { SwitchRow } from "@/shared/components/SwitchRow";

import type { TrackEditor } from "../hooks/use-track-editor";

/** `onExpand` is called when fields or an error appear, which can be below the visible area. */
type Props = TrackEditor & { onExpand: () => void };

export function HandoffSettings({ track, changeTrack, onExpand }: Props): ReactNode {
  const previousHeight = useRef(0);
  const url = track.handoffUrl ?? HANDOFF_PRESETS[0].url;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const height = Math.round(layout.height);
    if (previousHeight.current > 0 && height > previousHeight.current + 1) onExpand();
    previousHeight.current = height;
  }

  return (
    <RowGroup>
      <View onLayout={handleLayout}>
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
