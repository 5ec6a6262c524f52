import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/shared/constants/theme";
import { useHasElapsed } from "@/shared/hooks/use-has-elapsed";

type Props = { children: ReactNode };

/** A new footer ignores presses for this long, which belong to a double tap on the previous one. */
const DOUBLE_TAP_INTERVAL_MS = 300;

/** The fixed actions of a screen or sheet that has no tab bar, above the home indicator. */
export function ScreenFooter({ children }: Props): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.xl);
  const acceptsPresses = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  return <View style={[styles.footer, !acceptsPresses && styles.inert, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "box-only" },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
});
