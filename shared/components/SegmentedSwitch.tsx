import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GRADIENTS, RADII, SIZES, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { AppText, COMPACT_FONT_SCALE } from "./AppText";
import type { ChoiceProps } from "./choice.types";
import { DiagonalGradient } from "./DiagonalGradient";
import { RadioOptions } from "./RadioOptions";

type Props<Value> = ChoiceProps<Value> & { variant?: "gradient" | "tint"; isFullWidth?: boolean };

const VARIANTS = {
  gradient: { thumbColor: "onFill", selectedColor: "accentFill", color: "onFill", text: "label" },
  tint: { thumbColor: "surface", selectedColor: "accent", color: "textSecondary", text: "captionStrong" },
} as const;

export function SegmentedSwitch<Value>({
  label,
  variant = "tint",
  isFullWidth = false,
  ...radioProps
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  const { thumbColor, selectedColor, color, text } = VARIANTS[variant];
  const isGradient = variant === "gradient";
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {isGradient ? (
        <DiagonalGradient gradient={GRADIENTS.fill} style={styles.track} />
      ) : (
        <View style={[styles.track, styles.tintTrack, { backgroundColor: colors.accentTint }]} />
      )}
      <RadioOptions {...radioProps} optionStyle={[styles.segment, isFullWidth && styles.fullWidthSegment]}>
        {(optionLabel, isSelected) => (
          <View
            style={[
              styles.thumb,
              isGradient && styles.gradientThumb,
              isSelected && { backgroundColor: colors[thumbColor] },
            ]}
          >
            <AppText
              variant={text}
              color={isSelected ? selectedColor : color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {optionLabel}
            </AppText>
          </View>
        )}
      </RadioOptions>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingHorizontal: SPACING.xs },
  track: { position: "absolute", inset: 0, borderRadius: RADII.control },
  tintTrack: { marginVertical: 3 },
  // On a device, growing children also make a content-sized row take all the available width.
  fullWidthSegment: { flexGrow: 1 },
  segment: { flexShrink: 1, height: SIZES.touchTarget, justifyContent: "center" },
  thumb: {
    height: 30,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control - 3,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
  gradientThumb: { height: 36, minWidth: 74 },
});
