import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useBodyFigure } from "@/features/preferences/components/PreferencesProvider";
import { getSiteStatus } from "@/features/rotation/heatmap.utils";
import type { RotationSnapshot, SiteStatus } from "@/features/rotation/rotation.types";
import { findSite } from "@/features/sites/catalogue";
import { BodyMapPanel } from "@/features/sites/components/BodyMapPanel";
import type { BodyView, Site, ZoneAppearance } from "@/features/sites/sites.types";
import { getOtherTrackId, TRACK_LABELS } from "@/features/tracks/tracks.utils";
import { AppText, COMPACT_FONT_SCALE } from "@/shared/components/AppText";
import { Card } from "@/shared/components/Card";
import { SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";
import type { Instant } from "@/shared/utils/instant";

import { getZoneLabel, getZoneMarkers } from "../home.utils";

import { HeatmapLegend } from "./HeatmapLegend";

type Props = {
  snapshot: RotationSnapshot;
  suggestions: SiteStatus[];
  now: Instant;
  onPressSite: (site: Site) => void;
};

/** The user's choice of view. It applies only while `placementId` is the latest placement. */
type ViewOverride = { view: BodyView; placementId: string | undefined };

export function HeatmapCard({ snapshot, suggestions, now, onPressSite }: Props): ReactNode {
  const { colors } = useTheme();
  const figure = useBodyFigure();
  const [viewOverride, setViewOverride] = useState<ViewOverride | null>(null);
  const { track, latestPlacement, otherTrackSiteId } = snapshot;
  const otherTrackId = getOtherTrackId(track.id);
  const placementId = latestPlacement?.id;
  const defaultView = findSite(latestPlacement?.siteId)?.view ?? "front";
  const view = viewOverride && viewOverride.placementId === placementId ? viewOverride.view : defaultView;

  function getZoneAppearance(site: Site): ZoneAppearance {
    const status = getSiteStatus(snapshot, site, now);
    return {
      fillColor: status.isEnabled ? colors[status.band] : colors.disabledZone,
      markers: getZoneMarkers(status, suggestions),
      hasDashedOutline: status.isOccupiedByOtherTrack,
      accessibilityLabel: getZoneLabel(status, otherTrackId),
      isDisabled: !status.isEnabled,
    };
  }

  const outlineKey = findSite(otherTrackSiteId)?.view === view && (
    <View style={styles.outlineKey}>
      <View style={[styles.outlineSwatch, { borderColor: colors.textSecondary }]} />
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {TRACK_LABELS[otherTrackId]} site
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      <BodyMapPanel
        figure={figure}
        view={view}
        accessory={outlineKey}
        getZoneAppearance={getZoneAppearance}
        onChangeView={(selectedView) => setViewOverride({ view: selectedView, placementId })}
        onPressSite={onPressSite}
      />
      <HeatmapLegend restDays={track.restDays} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingHorizontal: 0, paddingTop: 6, paddingBottom: SPACING.sm },
  outlineKey: { flexDirection: "row", alignItems: "center", gap: 6 },
  outlineSwatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 1.5, borderStyle: "dashed" },
});
