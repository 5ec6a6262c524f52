import { type BottomTabNavigationOptions, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { IconTabBar } from "@/shared/components/IconTabBar";
import { TabBarIcon, type TabIconName } from "@/shared/components/TabBarIcon";

function createTabOptions(title: string, iconName: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => <TabBarIcon name={iconName} focused={focused} size={size} />,
  };
}

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <IconTabBar {...props} />}>
      <Tabs.Screen name="index" options={createTabOptions("Home", "body")} />
      <Tabs.Screen name="history" options={createTabOptions("History", "time")} />
    </Tabs>
  );
}
