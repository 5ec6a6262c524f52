import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GRADIENTS, RADII } from "@/shared/constants/theme";

import { DiagonalGradient } from "./DiagonalGradient";
import { Icon } from "./Icon";

export type TabIconName = "body" | "time" | "bar-chart" | "settings";

type Props = { name: TabIconName; focused: boolean; size: number };

export function TabBarIcon({ name, focused, size }: Props): ReactNode {
  if (!focused) {
    return (
      <View style={styles.square}>
        <Icon name={`${name}-outline`} size={size} color="text" />
      </View>
    );
  }
  return (
    <DiagonalGradient gradient={GRADIENTS.activeTab} style={styles.square}>
      <Icon name={name} size={size} color="onFill" />
    </DiagonalGradient>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 48,
    height: 48,
    borderRadius: RADII.control,
    alignItems: "center",
    justifyContent: "center",
  },
});
