import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SIZES, SPACING } from "@/shared/constants/theme";

import { AppText } from "./AppText";
import { SpacedRow } from "./SpacedRow";

type Props = { label: string; value: string };

export function ValueRow({ label, value }: Props): ReactNode {
  return (
    <SpacedRow accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText variant="bodyStrong">{label}</AppText>
      <AppText color="textSecondary">{value}</AppText>
    </SpacedRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.control - 2, paddingVertical: SPACING.sm },
});
