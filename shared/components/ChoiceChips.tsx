import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SIZES, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { AppText } from "./AppText";
import type { ChoiceProps } from "./choice.types";
import { OpacityPressable } from "./OpacityPressable";

export function ChoiceChips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <OpacityPressable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.chip, { backgroundColor: isSelected ? colors.accentFill : colors.accentTint }]}
            >
              <AppText variant="captionStrong" color={isSelected ? "onFill" : "accent"}>
                {option.label}
              </AppText>
            </View>
          </OpacityPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  target: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs, justifyContent: "center" },
  chip: { borderRadius: RADII.pill, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
