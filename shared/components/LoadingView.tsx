import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useHasElapsed } from "@/shared/hooks/use-has-elapsed";
import { useTheme } from "@/shared/hooks/use-theme";

/** Most queries finish sooner, and a spinner shown for one frame is a flicker. */
const SPINNER_DELAY_MS = 200;

export function LoadingView(): ReactNode {
  const { colors } = useTheme();
  const isSpinnerVisible = useHasElapsed(SPINNER_DELAY_MS);

  return (
    <View style={styles.container}>
      {isSpinnerVisible && <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 200, alignItems: "center", justifyContent: "center" },
});
