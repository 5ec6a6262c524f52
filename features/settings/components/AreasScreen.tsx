import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getSitePauses } from "@/features/sites/api/get-site-pauses";
import { REGIONS, SITE_IDS } from "@/features/sites/catalogue";
import type { TrackId } from "@/features/tracks/tracks.types";
import { isTrackId, TRACK_LABELS } from "@/features/tracks/tracks.utils";
import { NotFoundScreen } from "@/shared/components/NotFoundScreen";
import { QueryBoundary } from "@/shared/components/QueryBoundary";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { StackScreen } from "@/shared/components/StackScreen";
import { SPACING } from "@/shared/constants/theme";
import { useDatabaseQuery } from "@/shared/hooks/use-database-query";
import { useNow } from "@/shared/hooks/use-now";

import { AreaSelectionMap } from "./AreaSelectionMap";
import { RegionChecklist } from "./RegionChecklist";
import { useTrackEditor } from "../hooks/use-track-editor";

export function AreasScreen(): ReactNode {
  const { trackId } = useLocalSearchParams();
  return isTrackId(trackId) ? <AreasForm key={trackId} trackId={trackId} /> : <NotFoundScreen />;
}

function AreasForm({ trackId }: { trackId: TrackId }): ReactNode {
  const { track, changeTrack } = useTrackEditor(trackId);
  const pausesQuery = useDatabaseQuery(getSitePauses);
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
      <QueryBoundary query={pausesQuery}>
        {(pauses) => (
          <ScreenContent style={{ paddingBottom }}>
            {REGIONS.map((region) => (
              <RegionChecklist
                key={region.id}
                region={region}
                pauses={pauses}
                now={now}
                {...selectionProps}
              />
            ))}
          </ScreenContent>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
