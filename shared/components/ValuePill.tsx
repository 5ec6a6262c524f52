import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SIZES, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { AppText } from "./AppText";

type Props = { text: string };

/** Shows the value of a field that a picker edits. */
export function ValuePill({ text }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.figureFill }]}>
      <AppText variant="bodyStrong">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
  },
});
