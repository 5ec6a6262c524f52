import type { ReactNode } from "react";
import { Image } from "react-native";

type Props = { size: number };

export function AppLogo({ size }: Props): ReactNode {
  return (
    <Image
      aria-hidden
      source={require("@/assets/images/splash-icon.png")}
      style={{ width: size, height: size }}
    />
  );
}
