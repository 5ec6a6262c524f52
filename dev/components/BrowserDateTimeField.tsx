import { ValuePill } from "@/shared/components/ValuePill";
import { SPACING } from "@/shared/constants/theme";
import type { DateTimeFieldProps } from "@/shared/services/services.types";
import { formatInstant } from "@/shared/utils/date-format";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import type { CSSProperties, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const INPUT_TYPES = ["date", "time"] as const;

const OVERLAY_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  opacity: 0,
  cursor: "pointer",
};

/** Transparent HTML inputs over the same pills that the Android field shows. */
export function BrowserDateTimeField({ label, value, onChange }: DateTimeFieldProps): ReactNode {
  const parts = { date: lightFormat(value, "yyyy-MM-dd"), time: lightFormat(value, "HH:mm") };

  function handleChange(changedPart: Partial<typeof parts>): void {
    const { date, time } = { ...parts, ...changedPart };
    const localDate = new Date(`${date}T${time}`);
    if (isValid(localDate)) onChange(localDate.toISOString());
  }

  return (
    <View style={styles.row}>
      {INPUT_TYPES.map((type) => (
        <View key={type}>
          <ValuePill text={formatInstant(value, type)} />
          <input
            type={type}
            aria-label={`${label} ${type}`}
            value={parts[type]}
            onClick={(event) => event.currentTarget.showPicker()}
            onChange={(event) => handleChange({ [type]: event.target.value })}
            style={OVERLAY_STYLE}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: SPACING.sm },
});
