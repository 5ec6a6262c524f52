import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Placement } from "@/features/placements/placements.types";
import { PermissionPrompt } from "@/features/reminders/components/PermissionPrompt";
import type { Track } from "@/features/tracks/tracks.types";
import { TRACK_ICONS } from "@/features/tracks/tracks.utils";
import { AppText } from "@/shared/components/AppText";
import { Card } from "@/shared/components/Card";
import { Icon } from "@/shared/components/Icon";
import { OpacityPressable } from "@/shared/components/OpacityPressable";
import { RADII, SPACING } from "@/shared/constants/theme";
import type { Instant } from "@/shared/utils/instant";

import { getCardContent } from "../current-site-card.utils";

import { WearRing } from "./WearRing";

type Props = { track: Track; latestPlacement: Placement | null; now: Instant };

const DETAIL_TEXT_PROPS = {
  active: { variant: "caption", color: "textSecondary" },
  dueSoon: { variant: "captionStrong", color: "warning" },
  overdue: { variant: "captionStrong", color: "danger" },
  removed: { variant: "caption", color: "textSecondary" },
} as const;

export function CurrentSiteCard(props: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <PlacementSummary {...props} />
      <PermissionPrompt track={props.track} style={styles.permissionPrompt} />
    </Card>
  );
}

function PlacementSummary({ track, latestPlacement, now }: Props): ReactNode {
  if (!latestPlacement) {
    return (
      <View style={styles.row}>
        <WearRing wearStatus={null} idleIcon={TRACK_ICONS[track.id]} />
        <AppText variant="bodyStrong" style={styles.details}>
          No placements yet – tap a site to log your first.
        </AppText>
      </View>
    );
  }

  const { overline, title, detail, wearStatus } = getCardContent(track, latestPlacement, now);
  return (
    <OpacityPressable
      label={`${title}. ${overline}. ${detail}`}
      accessibilityHint="Edits this placement"
      onPress={() => router.navigate(`/placement/${latestPlacement.id}`)}
      style={styles.row}
    >
      <WearRing wearStatus={wearStatus} idleIcon="moon-outline" />
      <View style={styles.details}>
        <AppText variant="overline" color="textSecondary">
          {overline}
        </AppText>
        <AppText variant="subheading">{title}</AppText>
        <AppText {...DETAIL_TEXT_PROPS[wearStatus?.state ?? "removed"]}>{detail}</AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 90, paddingHorizontal: 0, paddingVertical: 0, gap: 0 },
  row: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: 7,
  },
  permissionPrompt: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  details: { flex: 1, gap: SPACING.xxs, marginLeft: SPACING.lg },
});
