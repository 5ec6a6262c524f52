import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { OPACITY } from "@/shared/constants/theme";

type Props = Omit<PressableProps, "style"> & { label: string; style?: StyleProp<ViewStyle> };

/** A labelled button that dims while pressed or disabled. */
export function OpacityPressable({ label, style, disabled, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
