import Slider from "@react-native-community/slider";
import { type ReactNode, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/shared/components/AppText";
import { IconDisc } from "@/shared/components/IconDisc";
import { OpacityPressable } from "@/shared/components/OpacityPressable";
import { SpacedRow } from "@/shared/components/SpacedRow";
import { SIZES, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";
import { clampNumber, type NumberRange } from "@/shared/utils/clamp-number";

type Props = {
  label: string;
  range: NumberRange;
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  /** Shown between the label and the slider. */
  children?: ReactNode;
};

/** An integer setting with a slider and stepper buttons. A drag calls `onChange` once, when it ends. */
export function SliderRow({ label, range, value, formatValue, onChange, children }: Props): ReactNode {
  const { colors } = useTheme();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);

  function handleSliderChange(sliderValue: number): void {
    if (draggedValue !== null) setDraggedValue(sliderValue);
    // On Android, a hardware keyboard changes the value without sliding events.
    else if (sliderValue !== value) onChange(sliderValue);
  }

  function finishDrag(sliderValue: number): void {
    setDraggedValue(null);
    onChange(sliderValue);
  }

  function stepValue(delta: number): void {
    const nextValue = clampNumber(value + delta, range);
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <View style={styles.row}>
      <SpacedRow>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="bodyStrong" color="accent">
          {formatValue(draggedValue ?? value)}
        </AppText>
      </SpacedRow>
      {children}
      <View style={styles.controls}>
        <OpacityPressable
          label={`Decrease ${label.toLowerCase()}`}
          disabled={value <= range.min}
          onPress={() => stepValue(-1)}
          style={styles.stepper}
        >
          <IconDisc icon="remove" size={34} />
        </OpacityPressable>
        {/* The native slider exposes neither its value nor its role to VoiceOver. */}
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={formatValue(value)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            stepValue(nativeEvent.actionName === "increment" ? 1 : -1)
          }
          style={styles.sliderFrame}
        >
          <View aria-hidden>
            <Slider
              testID={`${label} slider`}
              minimumValue={range.min}
              maximumValue={range.max}
              step={1}
              value={value}
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.controlTrack}
              thumbTintColor={colors.accent}
              onSlidingStart={setDraggedValue}
              onValueChange={handleSliderChange}
              onSlidingComplete={finishDrag}
              style={styles.slider}
            />
          </View>
        </View>
        <OpacityPressable
          label={`Increase ${label.toLowerCase()}`}
          disabled={value >= range.max}
          onPress={() => stepValue(1)}
          style={styles.stepper}
        >
          <IconDisc icon="add" size={34} />
        </OpacityPressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs, paddingTop: SPACING.lg, paddingBottom: 6 },
  controls: { flexDirection: "row", alignItems: "center", marginHorizontal: -5 },
  stepper: { padding: 5 },
  sliderFrame: { flex: 1, marginHorizontal: SPACING.xs },
  slider: { height: SIZES.touchTarget },
});
