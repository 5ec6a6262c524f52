import type { ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { TYPOGRAPHY } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { MAX_FONT_SCALE } from "./AppText";

export type AppTextInputProps = TextInputProps & { label: string };

export function AppTextInput({ label, style, ...inputProps }: AppTextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it shifts the text of a single-line input on iOS.
  input: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
