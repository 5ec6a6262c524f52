import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useRotationSnapshot } from "@/features/rotation/components/RotationProvider";
import type { RotationSnapshot } from "@/features/rotation/rotation.types";
import { suggestSites } from "@/features/rotation/suggestions.utils";
import type { Site } from "@/features/sites/sites.types";
import { TrackScreen } from "@/features/tracks/components/TrackScreen";
import type { TrackId } from "@/features/tracks/tracks.types";
import { QueryBoundary } from "@/shared/components/QueryBoundary";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { SPACING } from "@/shared/constants/theme";
import { useNow } from "@/shared/hooks/use-now";

import { CurrentSiteCard } from "./CurrentSiteCard";
import { HeatmapCard } from "./HeatmapCard";
import { SuggestionSection } from "./SuggestionSection";

export function HomeScreen(): ReactNode {
  return (
    <TrackScreen title="Fallow" titleColor="accent">
      {(track) => <RotationLoader trackId={track.id} />}
    </TrackScreen>
  );
}

function RotationLoader({ trackId }: { trackId: TrackId }): ReactNode {
  const query = useRotationSnapshot(trackId);
  return (
    <QueryBoundary query={query}>{(snapshot) => <RotationOverview snapshot={snapshot} />}</QueryBoundary>
  );
}

function RotationOverview({ snapshot }: { snapshot: RotationSnapshot }): ReactNode {
  const now = useNow();
  const { track, latestPlacement } = snapshot;
  const suggestions = suggestSites(snapshot, now);

  function openConfirmSheet(site: Site): void {
    router.navigate({ pathname: "/placement/new", params: { trackId: track.id, siteId: site.id } });
  }

  return (
    <ScreenContent style={styles.content}>
      <CurrentSiteCard track={track} latestPlacement={latestPlacement} now={now} />
      <HeatmapCard snapshot={snapshot} suggestions={suggestions} now={now} onPressSite={openConfirmSheet} />
      <SuggestionSection track={track} suggestions={suggestions} onPressSite={openConfirmSheet} />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingBottom: 6 },
});
