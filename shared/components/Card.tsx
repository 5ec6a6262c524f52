import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADII, SHADOWS, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xl,
    gap: SPACING.sm,
    boxShadow: SHADOWS.card,
  },
});
