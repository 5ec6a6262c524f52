import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACING } from "@/shared/constants/theme";

/** Aligns its children to both ends of a row, and wraps them when large text needs the width. */
export function SpacedRow({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
