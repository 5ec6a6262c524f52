import { RADII, SHADOWS, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ControlPanel } from "./ControlPanel";

type Props = { children: ReactNode };

const MIN_WIDTH_FOR_PANEL = 900;

/** In a wide window, shows the app at phone size beside the control panel. */
export function PreviewFrame({ children }: Props): ReactNode {
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_PANEL;
  // The empty column keeps the phone centered, where the browser renders dialogs.
  return (
    <View style={[styles.window, { backgroundColor: colors.divider }]}>
      {isWide && <View style={styles.column} />}
      <View style={isWide ? styles.phone : styles.column}>{children}</View>
      {isWide && (
        <View style={styles.column}>
          <ControlPanel />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: "row", gap: SPACING.xxl },
  column: { flex: 1, overflow: "hidden" },
  phone: {
    width: 390,
    height: "100%",
    maxHeight: 844,
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.overlay,
  },
});
