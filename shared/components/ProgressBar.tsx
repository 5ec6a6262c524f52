import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GRADIENTS, RADII } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";
import { formatPercentDimension } from "@/shared/utils/dimension";

import { DiagonalGradient } from "./DiagonalGradient";

type Props = { label: string; fraction: number };

export function ProgressBar({ label, fraction }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <DiagonalGradient
        gradient={GRADIENTS.activeTab}
        style={[styles.bar, { width: formatPercentDimension(fraction) }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: RADII.pill },
});
