import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { useTheme } from "@/shared/hooks/use-theme";

type Props = { onPress: () => void };

/** The backdrop of a modal. Screen readers skip it, because each modal has its own cancel button. */
export function Scrim({ onPress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
