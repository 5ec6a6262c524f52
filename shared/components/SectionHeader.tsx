import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { SPACING } from "@/shared/constants/theme";

import { AppText } from "./AppText";
import { SpacedRow } from "./SpacedRow";

type Props = { title: string; detail?: string; style?: StyleProp<ViewStyle> };

export function SectionHeader({ title, detail, style }: Props): ReactNode {
  return (
    <SpacedRow style={[styles.header, style]}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="overline" color="textSecondary">
          {detail}
        </AppText>
      )}
    </SpacedRow>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: SPACING.xs, marginTop: SPACING.sm },
});
