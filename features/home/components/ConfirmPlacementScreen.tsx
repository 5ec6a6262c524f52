import * as Haptics from "expo-haptics";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";

import { openLoopingApp } from "@/features/handoff/api/open-looping-app";
import { HandoffPrompt } from "@/features/handoff/components/HandoffPrompt";
import { deletePlacement } from "@/features/placements/api/delete-placement";
import type { StoredPlacement } from "@/features/placements/placements.types";
import { findSite } from "@/features/sites/catalogue";
import type { Site } from "@/features/sites/sites.types";
import { useTrackSelection } from "@/features/tracks/components/TrackSelectionProvider";
import { useTracks } from "@/features/tracks/components/TracksProvider";
import type { Track } from "@/features/tracks/tracks.types";
import { isTrackId } from "@/features/tracks/tracks.utils";
import { BottomSheet } from "@/shared/components/BottomSheet";
import { NotFoundMessage } from "@/shared/components/NotFoundMessage";
import type { ToastContent } from "@/shared/components/ToastBanner";
import { useToast } from "@/shared/components/ToastHost";
import { useAutoSave } from "@/shared/hooks/use-auto-save";
import { useCloseScreen } from "@/shared/hooks/use-close-screen";
import { useServices } from "@/shared/services/services-context";

import { ConfirmPlacementForm } from "./ConfirmPlacementForm";

export function ConfirmPlacementScreen(): ReactNode {
  const { trackId, siteId } = useLocalSearchParams<{ trackId?: string; siteId?: string }>();
  const tracks = useTracks();
  const closeScreen = useCloseScreen();
  const site = findSite(siteId);

  if (site && isTrackId(trackId) && tracks[trackId].enabled) {
    return <ConfirmSheet key={`${trackId}/${site.id}`} track={tracks[trackId]} site={site} />;
  }
  return (
    <BottomSheet onRequestClose={closeScreen}>
      <NotFoundMessage title="Site not found" message="Choose a site on the body map instead." />
    </BottomSheet>
  );
}

function ConfirmSheet({ track, site }: { track: Track; site: Site }): ReactNode {
  const { linkOpener } = useServices();
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const saveChange = useAutoSave();
  const { selectTrack } = useTrackSelection();
  const [isHandoffOffered, setIsHandoffOffered] = useState(false);

  // The native modal covers the root toast, so the toast is shown when the sheet unmounts.
  const deferredToast = useRef<ToastContent | null>(null);
  useEffect(() => {
    return () => {
      if (deferredToast.current) showToast(deferredToast.current);
    };
  }, [showToast]);

  function undoPlacement(placement: StoredPlacement): Promise<void> {
    return saveChange(async (database) => {
      await deletePlacement(database, placement.id);
      showToast({ kind: "info", message: "Placement undone" });
    });
  }

  function handleSaved(placement: StoredPlacement): void {
    selectTrack(track.id);
    // Haptics are optional: a device without them must not report a failed save.
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
    deferredToast.current = {
      kind: "success",
      message: `${site.label} logged`,
      action: {
        label: "Undo",
        onPress: () => undoPlacement(placement),
      },
    };
    if (track.handoffOn) setIsHandoffOffered(true);
    else closeScreen();
  }

  async function handleOpenLoopingApp(): Promise<void> {
    closeScreen();
    if (await openLoopingApp(linkOpener, track.handoffUrl)) return;
    deferredToast.current = null;
    showToast({ kind: "error", message: "Couldn't open the looping app" });
  }

  return (
    <BottomSheet onRequestClose={closeScreen}>
      {isHandoffOffered ? (
        <HandoffPrompt siteLabel={site.label} onOpen={handleOpenLoopingApp} onDone={closeScreen} />
      ) : (
        <ConfirmPlacementForm track={track} site={site} onSaved={handleSaved} onCancel={closeScreen} />
      )}
    </BottomSheet>
  );
}
