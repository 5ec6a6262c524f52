import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/shared/constants/theme";

import { AppText } from "./AppText";

type Props = { text: string };

/** An explanation below a card. */
export function Footnote({ text }: Props): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: SPACING.xs, marginBottom: SPACING.sm },
});
