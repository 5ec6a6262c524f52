import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Placement } from "@/features/placements/placements.types";
import { useBodyFigure } from "@/features/preferences/components/PreferencesProvider";
import { getSite } from "@/features/sites/catalogue";
import { SiteThumbnail } from "@/features/sites/components/SiteThumbnail";
import { AppText } from "@/shared/components/AppText";
import { Badge } from "@/shared/components/Badge";
import { GradientPressable } from "@/shared/components/GradientPressable";
import { SpacedRow } from "@/shared/components/SpacedRow";
import { RADII, REGION_GRADIENTS, SPACING } from "@/shared/constants/theme";
import { collapseWhitespace, formatLongDuration, formatShortDuration } from "@/shared/utils/text-format";

/** `date` and `time` are props, so that a memoized row follows a change of locale or hour cycle. */
type Props = { placement: Placement; date: string; time: string; wearMs: number };

export const HistoryRow = memo(function HistoryRow({ placement, date, time, wearMs }: Props): ReactNode {
  const figure = useBodyFigure();
  const site = getSite(placement.siteId);
  const isCurrent = placement.removedAt === null;
  const excerpt = collapseWhitespace(placement.note);
  const wearLabel = `${isCurrent ? "on now for" : "worn for"} ${formatLongDuration(wearMs)}`;

  return (
    <GradientPressable
      label={[site.label, date, time, wearLabel, excerpt].filter(Boolean).join(", ")}
      accessibilityHint="Edits this placement"
      gradient={REGION_GRADIENTS[site.regionId]}
      radius={RADII.listCard}
      onPress={() => router.navigate(`/placement/${placement.id}`)}
      style={styles.row}
      contentStyle={styles.content}
    >
      <SiteThumbnail figure={figure} site={site} size={58} />
      <View style={styles.details}>
        <SpacedRow>
          <AppText variant="label">{site.label}</AppText>
          {isCurrent && <Badge label="On now" />}
        </SpacedRow>
        <SpacedRow>
          <AppText variant="caption" color="textSecondary">
            {date} · {time}
          </AppText>
          <AppText variant="captionStrong">{formatShortDuration(wearMs)}</AppText>
        </SpacedRow>
        {excerpt !== "" && (
          <AppText variant="caption" numberOfLines={1}>
            {excerpt}
          </AppText>
        )}
      </View>
    </GradientPressable>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.md },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
  details: { flex: 1 },
});
