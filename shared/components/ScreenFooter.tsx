import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/shared/constants/theme";

type Props = { children: ReactNode };

/** The fixed actions of a screen or sheet that has no tab bar, above the home indicator. */
export function ScreenFooter({ children }: Props): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.xl);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
});
