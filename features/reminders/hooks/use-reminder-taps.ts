import { router, useNavigation } from "expo-router";
import { useEffect } from "react";

import { useTrackSelection } from "@/features/tracks/components/TrackSelectionProvider";
import { isTrackId } from "@/features/tracks/tracks.utils";
import { useServices } from "@/shared/services/services-context";

/** Opens Home on the track of a tapped reminder. Call it from the tabs layout. */
export function useReminderTaps(): void {
  const { notificationScheduler } = useServices();
  const { selectTrack } = useTrackSelection();
  const navigation = useNavigation();

  useEffect(
    () =>
      notificationScheduler.subscribeToTaps((trackId) => {
        if (isTrackId(trackId)) selectTrack(trackId);
        if (navigation.isFocused()) router.navigate("/");
        else router.dismissTo("/");
      }),
    [notificationScheduler, selectTrack, navigation],
  );
}
