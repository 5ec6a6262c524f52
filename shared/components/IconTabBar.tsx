import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { OpacityPressable } from "./OpacityPressable";

/** The iOS inset includes spare room above the home indicator. Android's ends at the system buttons. */
const INSET_ADJUSTMENT = Platform.OS === "android" ? 4 : -6;

/** iOS maps the role "tab" to no accessibility trait. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function IconTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = Math.max(insets.bottom + INSET_ADJUSTMENT, 6);
  return (
    <View role="tablist" style={[styles.bar, { backgroundColor: colors.surface, paddingBottom }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const focused = index === state.index;

        function handlePress(): void {
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!focused) navigation.navigate(route.name);
        }

        return (
          <OpacityPressable
            key={route.key}
            role={TAB_ROLE}
            label={options?.title ?? route.name}
            aria-selected={focused}
            onPress={handlePress}
            style={styles.tab}
          >
            {options?.tabBarIcon?.({ focused, color: colors.text, size: 26 })}
          </OpacityPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingTop: 6, paddingHorizontal: SPACING.lg },
  tab: { flex: 1, alignItems: "center" },
});
