import { useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from "@/shared/constants/theme";

type Theme = { colorScheme: "light" | "dark"; colors: ThemeColors };

const LIGHT_THEME: Theme = { colorScheme: "light", colors: LIGHT_COLORS };
const DARK_THEME: Theme = { colorScheme: "dark", colors: DARK_COLORS };

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
}
