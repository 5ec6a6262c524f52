import { createContext, type ReactNode, useMemo, useState } from "react";

import { useRequiredContext } from "@/shared/hooks/use-required-context";

import type { Track, TrackId } from "../tracks.types";
import { getEnabledTracks } from "../tracks.utils";

import { useTracks } from "./TracksProvider";

type Props = { children: ReactNode };

type TrackSelection = {
  /** Always an enabled track, or null when both tracks are disabled. */
  selectedTrack: Track | null;
  selectTrack: (trackId: TrackId) => void;
};

const TrackSelectionContext = createContext<TrackSelection | null>(null);

/** Holds the track that Home, History and Insights show. */
export function TrackSelectionProvider({ children }: Props): ReactNode {
  const [selectedTrackId, selectTrack] = useState<TrackId>("pump");
  const enabledTracks = getEnabledTracks(useTracks());
  const selectedTrack = enabledTracks.find(({ id }) => id === selectedTrackId) ?? enabledTracks[0] ?? null;
  const selection = useMemo(() => ({ selectedTrack, selectTrack }), [selectedTrack]);
  return <TrackSelectionContext value={selection}>{children}</TrackSelectionContext>;
}

export function useTrackSelection(): TrackSelection {
  return useRequiredContext(TrackSelectionContext, "TrackSelectionProvider");
}
