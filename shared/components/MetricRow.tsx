import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { AppText, COMPACT_FONT_SCALE } from "./AppText";

type Props = { metrics: { label: string; value: string }[] };

/** Figures side by side. It extends over the horizontal padding of its card. */
export function MetricRow({ metrics }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.metric, index > 0 && { borderLeftWidth: 1, borderColor: colors.divider }]}
        >
          <AppText
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -SPACING.lg },
  metric: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "26%",
    paddingHorizontal: SPACING.xs,
    alignItems: "center",
  },
});
