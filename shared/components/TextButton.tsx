import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorName, SIZES, SPACING } from "@/shared/constants/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { OpacityPressable } from "./OpacityPressable";

type Props = {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export function TextButton({
  label,
  accessibilityLabel = label,
  icon,
  color = "accent",
  style,
  onPress,
}: Props): ReactNode {
  return (
    <OpacityPressable label={accessibilityLabel} onPress={onPress} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
