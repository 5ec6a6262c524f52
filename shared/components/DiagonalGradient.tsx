import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";

import type { Gradient } from "@/shared/constants/theme";

type Props = ViewProps & { gradient: Gradient };

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function DiagonalGradient({ gradient, ...viewProps }: Props): ReactNode {
  return <LinearGradient colors={gradient} start={TOP_LEFT} end={BOTTOM_RIGHT} {...viewProps} />;
}
