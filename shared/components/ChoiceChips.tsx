import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SIZES, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { AppText } from "./AppText";
import type { ChoiceProps } from "./choice.types";
import { RadioOptions } from "./RadioOptions";

export function ChoiceChips<Value>({ label, ...radioProps }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      <RadioOptions {...radioProps} optionStyle={styles.target}>
        {(optionLabel, isSelected) => (
          <View
            style={[styles.chip, { backgroundColor: isSelected ? colors.accentFill : colors.accentTint }]}
          >
            <AppText variant="captionStrong" color={isSelected ? "onFill" : "accent"}>
              {optionLabel}
            </AppText>
          </View>
        )}
      </RadioOptions>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  target: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs, justifyContent: "center" },
  chip: { borderRadius: RADII.pill, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
