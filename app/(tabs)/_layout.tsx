import { type BottomTabNavigationOptions, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { useReminderTaps } from "@/features/reminders/hooks/use-reminder-taps";
import { IconTabBar } from "@/shared/components/IconTabBar";
import { TabBarIcon, type TabIconName } from "@/shared/components/TabBarIcon";

function createTabOptions(title: string, iconName: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => <TabBarIcon name={iconName} focused={focused} size={size} />,
  };
}

export default function TabsLayout(): ReactNode {
  useReminderTaps();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <IconTabBar {...props} />}>
      <Tabs.Screen name="index" options={createTabOptions("Home", "body")} />
      <Tabs.Screen name="history" options={createTabOptions("History", "time")} />
      <Tabs.Screen name="insights" options={createTabOptions("Insights", "bar-chart")} />
      <Tabs.Screen name="settings" options={createTabOptions("Settings", "settings")} />
    </Tabs>
  );
}
