import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GRADIENTS, SIZES, SPACING } from "@/shared/constants/theme";

import { AppText } from "./AppText";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { GradientBorder } from "./GradientBorder";
import { InlineError } from "./InlineError";

type Props = AppTextInputProps & { isLabelVisible?: boolean; error?: string | null; footer?: ReactNode };

export function TextField({ isLabelVisible = false, error, footer, style, ...inputProps }: Props): ReactNode {
  return (
    <View style={styles.field}>
      {isLabelVisible && (
        <AppText aria-hidden variant="captionStrong">
          {inputProps.label}
        </AppText>
      )}
      <GradientBorder gradient={error ? GRADIENTS.danger : GRADIENTS.border}>
        <AppTextInput style={[styles.input, style]} {...inputProps} />
        {footer}
      </GradientBorder>
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: SIZES.control - 2 * SIZES.gradientBorder,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
