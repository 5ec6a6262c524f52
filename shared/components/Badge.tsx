import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, RADII, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { AppText } from "./AppText";

type Props = { label: string; color?: ColorName; backgroundColor?: ColorName };

export function Badge({ label, color = "accent", backgroundColor = "accentTint" }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[backgroundColor] }]}>
      <AppText variant="footnoteStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.control, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
