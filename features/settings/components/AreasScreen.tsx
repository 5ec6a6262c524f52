import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRotationSnapshot } from "@/features/rotation/components/RotationProvider";
import { REGIONS, SITE_IDS } from "@/features/sites/catalogue";
import type { TrackId } from "@/features/tracks/tracks.types";
import { isTrackId, TRACK_LABELS } from "@/features/tracks/tracks.utils";
import { NotFoundScreen } from "@/shared/components/NotFoundScreen";
import { QueryBoundary } from "@/shared/components/QueryBoundary";
import { StackScreen } from "@/shared/components/StackScreen";
import { SPACING } from "@/shared/constants/theme";
import { useNow } from "@/shared/hooks/use-now";

import { useTrackEditor } from "../hooks/use-track-editor";

import { AreaSelectionMap } from "./AreaSelectionMap";
import { RegionChecklist } from "./RegionChecklist";

export function AreasScreen(): ReactNode {
  const { trackId } = useLocalSearchParams();
  return isTrackId(trackId) ? <AreasForm key={trackId} trackId={trackId} /> : <NotFoundScreen />;
}

function AreasForm({ trackId }: { trackId: TrackId }): ReactNode {
  const { track, changeTrack } = useTrackEditor(trackId);
  const query = useRotationSnapshot(trackId);
  const now = useNow();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;

  function setSitesEnabled(siteIds: string[], isEnabled: boolean): void {
    const enabledSiteIds = SITE_IDS.filter((siteId) =>
      siteIds.includes(siteId) ? isEnabled : track.enabledSiteIds.includes(siteId),
    );
    changeTrack({ enabledSiteIds });
  }

  const selectionProps = { enabledSiteIds: track.enabledSiteIds, onChange: setSitesEnabled };
  return (
    <StackScreen title={`${TRACK_LABELS[trackId]} areas`}>
      <AreaSelectionMap {...selectionProps} />
      <QueryBoundary query={query}>
        {({ pauses }) => (
          <FlatList
            data={REGIONS}
            initialNumToRender={2}
            contentContainerStyle={[styles.list, { paddingBottom }]}
            renderItem={({ item }) => (
              <RegionChecklist region={item} pauses={pauses} now={now} {...selectionProps} />
            )}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
});
