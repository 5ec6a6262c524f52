import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/shared/components/AppText";
import { TextField } from "@/shared/components/TextField";
import { SPACING } from "@/shared/constants/theme";

import { getNoteLength, MAX_NOTE_LENGTH } from "../placements.validation";

type Props = {
  value: string;
  error: string | undefined;
  minHeight: number;
  onChange: (note: string) => void;
};

/** No `maxLength`: it would truncate pasted text without telling the user. */
export function NoteField({ value, error, minHeight, onChange }: Props): ReactNode {
  const counter = (
    <AppText
      variant="footnote"
      color={error ? "danger" : "textSecondary"}
      align="right"
      style={styles.counter}
    >
      {getNoteLength(value)}/{MAX_NOTE_LENGTH}
    </AppText>
  );
  return (
    <TextField
      label="Note"
      placeholder="Add a note (optional)"
      multiline
      textAlignVertical="top"
      value={value}
      error={error}
      footer={counter}
      onChangeText={onChange}
      style={[styles.input, { minHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  // A margin instead of padding, so that scrolled text does not touch the border.
  input: { maxHeight: 150, marginTop: SPACING.md, paddingVertical: 0 },
  counter: { marginHorizontal: SPACING.md, marginBottom: 6 },
});
