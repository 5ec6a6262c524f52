import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText, MAX_FONT_SCALE } from "@/shared/components/AppText";
import { DiagonalGradient } from "@/shared/components/DiagonalGradient";
import { TitledCard } from "@/shared/components/TitledCard";
import { RADII, REGION_GRADIENTS, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";
import { formatPercentDimension } from "@/shared/utils/dimension";
import { formatCount, formatNumber } from "@/shared/utils/text-format";

import { getRegionFraction } from "../insights-display";
import type { Insights } from "../insights.types";

type Props = { insights: Insights };

const LABEL_WIDTH = 76;
const COUNT_WIDTH = 46;

export function RegionUsageCard({ insights }: Props): ReactNode {
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <TitledCard title="By region" description="Placements in each part of the body.">
      {insights.regionUsage.map(({ region, useCount }) => (
        <View
          key={region.id}
          accessible
          aria-label={`${region.label}: ${formatCount(useCount, "placement")}`}
          style={styles.row}
        >
          <AppText variant="caption" color="textSecondary" style={{ minWidth: LABEL_WIDTH * fontScale }}>
            {region.label}
          </AppText>
          <View style={[styles.track, { backgroundColor: colors.figureFill }]}>
            <DiagonalGradient
              gradient={REGION_GRADIENTS[region.id]}
              style={[styles.bar, { width: formatPercentDimension(getRegionFraction(insights, useCount)) }]}
            />
          </View>
          <AppText variant="captionStrong" align="right" style={{ minWidth: COUNT_WIDTH * fontScale }}>
            {formatNumber(useCount)}
          </AppText>
        </View>
      ))}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  track: { flex: 1, marginLeft: SPACING.sm, borderRadius: RADII.pill },
  bar: { height: 12, borderRadius: RADII.pill },
});
