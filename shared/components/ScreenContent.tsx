import type { ReactNode, Ref } from "react";
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { SPACING } from "@/shared/constants/theme";

type Props = { style?: StyleProp<ViewStyle>; ref?: Ref<ScrollView>; children: ReactNode };

/** The scrolling, padded column of a screen. */
export function ScreenContent({ style, ref, children }: Props): ReactNode {
  return (
    <ScrollView ref={ref} keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, style]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
