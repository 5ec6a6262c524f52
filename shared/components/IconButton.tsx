import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, SIZES } from "@/shared/constants/theme";

import { Icon, type IconName } from "./Icon";
import { OpacityPressable } from "./OpacityPressable";

type Props = { label: string; icon: IconName; size?: number; color?: ColorName; onPress: () => void };

export function IconButton({ label, icon, size, color, onPress }: Props): ReactNode {
  return (
    <OpacityPressable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
