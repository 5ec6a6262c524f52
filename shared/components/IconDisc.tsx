import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { Icon, type IconName } from "./Icon";

type Props = { icon: IconName; size: number; tone?: "accent" | "danger" };

export function IconDisc({ icon, size, tone = "accent" }: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = tone === "danger" ? colors.dangerTint : colors.accentTint;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.pill, alignItems: "center", justifyContent: "center" },
});
