import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { type ColorName, TYPOGRAPHY } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

type Props = TextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: "center" | "right";
};

export const MAX_FONT_SCALE = 2;

/** For text in controls that share one row and cannot wrap. */
export const COMPACT_FONT_SCALE = 1.3;

export function AppText({ variant = "body", color = "text", align, style, ...textProps }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
