import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

type Props = { children: ReactNode };

/** The screen background, below the status bar. */
export function Screen({ children }: Props): ReactNode {
  const { colors } = useTheme();
  const paddingTop = Math.max(useSafeAreaInsets().top + SPACING.xxs, SPACING.lg);
  return <View style={[styles.screen, { backgroundColor: colors.background, paddingTop }]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
