import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SITES } from "@/features/sites/catalogue";
import type { TrackId } from "@/features/tracks/tracks.types";
import { isTrackId, TRACK_LABELS, TRACK_NOUNS } from "@/features/tracks/tracks.utils";
import { InfoCard } from "@/shared/components/InfoCard";
import { LinkRow } from "@/shared/components/LinkRow";
import { NotFoundScreen } from "@/shared/components/NotFoundScreen";
import { RowGroup } from "@/shared/components/RowGroup";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { StackScreen } from "@/shared/components/StackScreen";
import { SwitchRow } from "@/shared/components/SwitchRow";
import { useScrollToField } from "@/shared/hooks/use-scroll-to-field";

import { useTrackEditor } from "../hooks/use-track-editor";

import { HandoffSettings } from "./HandoffSettings";
import { ReminderSettings } from "./ReminderSettings";
import { TimingSettings } from "./TimingSettings";

export function TrackSettingsScreen(): ReactNode {
  const { trackId } = useLocalSearchParams();
  return isTrackId(trackId) ? <TrackSettingsForm key={trackId} trackId={trackId} /> : <NotFoundScreen />;
}

function TrackSettingsForm({ trackId }: { trackId: TrackId }): ReactNode {
  const editor = useTrackEditor(trackId);
  const { scrollViewRef } = useScrollToField();
  const { track, changeTrack } = editor;
  return (
    <StackScreen title={TRACK_LABELS[trackId]}>
      <ScreenContent ref={scrollViewRef}>
        <RowGroup>
          <SwitchRow
            label={`I wear a ${TRACK_NOUNS[trackId]}`}
            value={track.enabled}
            onChange={(enabled) => changeTrack({ enabled })}
          />
          {track.enabled && (
            <LinkRow
              icon="body-outline"
              label="Areas I use"
              value={`${track.enabledSiteIds.length} of ${SITES.length} sites`}
              onPress={() => router.navigate(`/areas/${trackId}`)}
            />
          )}
        </RowGroup>
        {track.enabled ? (
          <>
            <TimingSettings {...editor} />
            <ReminderSettings {...editor} />
            <HandoffSettings {...editor} onExpand={() => scrollViewRef.current?.scrollToEnd()} />
          </>
        ) : (
          <InfoCard
            icon="moon"
            title={`${TRACK_LABELS[trackId]} is off`}
            message="It's hidden from Home, History and Insights, and sends no reminders. Its history and settings are kept."
          />
        )}
      </ScreenContent>
    </StackScreen>
  );
}
