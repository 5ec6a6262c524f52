import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { GRADIENTS, RADII, SIZES, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { AppText } from "./AppText";
import { DiagonalGradient } from "./DiagonalGradient";
import { GradientPressable } from "./GradientPressable";
import { Icon, type IconName } from "./Icon";
import { OpacityPressable } from "./OpacityPressable";

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
};

const VARIANTS = {
  primary: { gradient: GRADIENTS.fill, color: "onFill", isBordered: false },
  danger: { gradient: GRADIENTS.dangerFill, color: "onFill", isBordered: false },
  secondary: { gradient: GRADIENTS.border, color: "text", isBordered: true },
  secondaryDanger: { gradient: GRADIENTS.danger, color: "danger", isBordered: true },
} as const;

export function ActionButton({
  variant = "primary",
  icon,
  isBusy = false,
  ...buttonProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const { gradient, color, isBordered } = VARIANTS[variant];
  const content = (
    <>
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="label" color={color} align="center" style={styles.label}>
        {buttonProps.label}
      </AppText>
    </>
  );

  if (isBordered) {
    return (
      <GradientPressable
        aria-busy={isBusy}
        gradient={gradient}
        contentStyle={[styles.content, styles.bordered]}
        {...buttonProps}
      >
        {content}
      </GradientPressable>
    );
  }
  return (
    <OpacityPressable aria-busy={isBusy} {...buttonProps}>
      <DiagonalGradient gradient={gradient} style={[styles.content, styles.filled]}>
        {content}
      </DiagonalGradient>
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  bordered: { minHeight: SIZES.control - 2 * SIZES.gradientBorder },
  filled: { minHeight: SIZES.control, borderRadius: RADII.control },
  label: { flexShrink: 1 },
});
