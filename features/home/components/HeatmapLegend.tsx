import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getBandRanges } from "@/features/rotation/heatmap.utils";
import { AppText } from "@/shared/components/AppText";
import { RADII, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { BAND_LABELS, formatBandRange } from "../home.utils";

type Props = { restDays: number };

const MIN_SINGLE_ROW_WIDTH = 340;

export function HeatmapLegend({ restDays }: Props): ReactNode {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  return (
    <View style={styles.legend}>
      {getBandRanges(restDays).map((range) => (
        <View key={range.band} accessible style={[styles.item, hasTwoColumns && styles.halfWidthItem]}>
          <View style={[styles.swatch, { backgroundColor: colors[range.band] }]} />
          <View>
            <AppText variant="footnoteStrong">{BAND_LABELS[range.band]}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {formatBandRange(range)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly", rowGap: SPACING.xs },
  item: { flexDirection: "row", gap: SPACING.xs },
  halfWidthItem: { minWidth: "36%" },
  swatch: { width: 9, height: 9, marginTop: 3.5, borderRadius: RADII.pill },
});
