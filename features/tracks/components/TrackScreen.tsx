import type { ReactNode } from "react";

import { SegmentedSwitch } from "@/shared/components/SegmentedSwitch";
import { TabScreen } from "@/shared/components/TabScreen";
import type { ColorName } from "@/shared/constants/theme";

import type { Track } from "../tracks.types";
import { getEnabledTracks, TRACK_LABELS } from "../tracks.utils";

import { TracksDisabledMessage } from "./TracksDisabledMessage";
import { useTrackSelection } from "./TrackSelectionProvider";
import { useTracks } from "./TracksProvider";

type Props = {
  title: string;
  titleColor?: ColorName;
  children: (track: Track) => ReactNode;
};

/** A tab screen that shows one track at a time, with the track switch in its header. */
export function TrackScreen({ title, titleColor, children }: Props): ReactNode {
  const { selectedTrack, selectTrack } = useTrackSelection();
  const options = getEnabledTracks(useTracks()).map(({ id }) => ({ value: id, label: TRACK_LABELS[id] }));
  const trackSwitch = selectedTrack && (
    <SegmentedSwitch
      label="Device"
      variant="gradient"
      options={options}
      value={selectedTrack.id}
      onChange={selectTrack}
    />
  );
  return (
    <TabScreen title={title} titleColor={titleColor} headerAccessory={trackSwitch}>
      {selectedTrack ? children(selectedTrack) : <TracksDisabledMessage />}
    </TabScreen>
  );
}
