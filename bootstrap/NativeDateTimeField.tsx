import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { OpacityPressable } from "@/shared/components/OpacityPressable";
import { ValuePill } from "@/shared/components/ValuePill";
import { SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";
import type { DateTimeFieldProps } from "@/shared/services/services.types";
import { formatInstant } from "@/shared/utils/date-format";

/** Android has no combined date and time dialog. */
const ANDROID_MODES = ["date", "time"] as const;

/** No `maximumDate`: the form explains a future time instead of changing it. */
export function NativeDateTimeField({ label, value, onChange }: DateTimeFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const pickerProps = {
    value: new Date(value),
    onValueChange: (_event: unknown, date: Date): void => onChange(date.toISOString()),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={`${label} date and time`}
        mode="datetime"
        display="compact"
        accentColor={colors.accent}
        themeVariant={colorScheme}
      />
    );
  }

  function openAndroidDialog(mode: "date" | "time"): void {
    DateTimePickerAndroid.open({
      ...pickerProps,
      mode,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
    });
  }

  return (
    <View style={styles.row}>
      {ANDROID_MODES.map((mode) => (
        <OpacityPressable
          key={mode}
          label={`${label} ${mode}, ${formatInstant(value, mode)}`}
          onPress={() => openAndroidDialog(mode)}
        >
          <ValuePill text={formatInstant(value, mode)} />
        </OpacityPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: SPACING.sm },
});
