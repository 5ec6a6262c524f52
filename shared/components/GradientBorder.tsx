import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type Gradient, GRADIENTS, RADII, SIZES } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { DiagonalGradient } from "./DiagonalGradient";

export type GradientBorderProps = {
  gradient?: Gradient;
  radius?: number;
  /** Lets the gradient show through the surface, as press feedback. */
  isFilled?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function GradientBorder({
  gradient = GRADIENTS.border,
  radius = RADII.control,
  isFilled = false,
  style,
  contentStyle,
  children,
}: GradientBorderProps): ReactNode {
  const { colors } = useTheme();
  const surfaceStyle = { backgroundColor: colors.surface, borderRadius: radius - SIZES.gradientBorder };
  return (
    <DiagonalGradient gradient={gradient} style={[styles.border, { borderRadius: radius }, style]}>
      <View style={[styles.surface, surfaceStyle, isFilled && styles.translucent]} />
      <View style={[styles.content, contentStyle]}>{children}</View>
    </DiagonalGradient>
  );
}

const styles = StyleSheet.create({
  border: { padding: SIZES.gradientBorder },
  surface: { position: "absolute", inset: SIZES.gradientBorder },
  translucent: { opacity: 0.7 },
  content: { flexGrow: 1, flexShrink: 1 },
});
