import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GRADIENTS, RADII, SIZES, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { AppText } from "./AppText";
import { DiagonalGradient } from "./DiagonalGradient";
import { OpacityPressable } from "./OpacityPressable";

type Props = { label: string; description?: string; value: boolean; onChange: (value: boolean) => void };

/** The whole row is one switch, for touch and for screen readers. */
export function SwitchRow({ label, description, value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <OpacityPressable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <DiagonalGradient
        gradient={value ? GRADIENTS.fill : [colors.controlTrack, colors.controlTrack]}
        style={[styles.track, value && styles.checkedTrack]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
      </DiagonalGradient>
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  track: { width: 51, padding: SPACING.xxs, borderRadius: RADII.pill },
  checkedTrack: { alignItems: "flex-end" },
  thumb: { width: 27, height: 27, borderRadius: RADII.pill },
});
