import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, SIZES, SPACING } from "@/shared/constants/theme";

import { AppText, COMPACT_FONT_SCALE } from "./AppText";
import { Screen } from "./Screen";
import { SpacedRow } from "./SpacedRow";

type Props = { title: string; titleColor?: ColorName; headerAccessory?: ReactNode; children: ReactNode };

export function TabScreen({ title, titleColor, headerAccessory, children }: Props): ReactNode {
  return (
    <Screen>
      <SpacedRow style={styles.header}>
        <AppText role="heading" variant="title" color={titleColor} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        {headerAccessory}
      </SpacedRow>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, marginHorizontal: SPACING.xl, marginBottom: 6 },
});
