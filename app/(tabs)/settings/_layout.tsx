import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { STACK_SCREEN_OPTIONS } from "@/shared/constants/navigation";

export const unstable_settings = { anchor: "index" };

export default function SettingsLayout(): ReactNode {
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
