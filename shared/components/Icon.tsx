import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";

import type { ColorName } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

export type IconName = ComponentProps<typeof Ionicons>["name"];

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the enclosing control has the accessibility label. */
export function Icon({ name, size = 22, color = "accent" }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
