import type { ReactNode } from "react";
import { Pressable, type PressableProps, StyleSheet } from "react-native";

import { OPACITY } from "@/shared/constants/theme";

import { GradientBorder, type GradientBorderProps } from "./GradientBorder";

type Props = Omit<GradientBorderProps, "isFilled"> &
  Omit<PressableProps, "style" | "children"> & { label: string };

/** A labelled button with a gradient border that fills while pressed. */
export function GradientPressable({
  label,
  gradient,
  radius,
  style,
  contentStyle,
  children,
  disabled,
  ...pressableProps
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={[style, disabled && styles.disabled]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <GradientBorder
          gradient={gradient}
          radius={radius}
          isFilled={pressed}
          style={styles.border}
          contentStyle={contentStyle}
        >
          {children}
        </GradientBorder>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  border: { flexGrow: 1 },
  disabled: { opacity: OPACITY.disabled },
});
