import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { RADII } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";
import { formatPercentDimension } from "@/shared/utils/dimension";

import type { Site, ZoneAppearance } from "../sites.types";

type Props = { site: Site; appearance: ZoneAppearance; onPress: () => void };

/** The touch target over a zone. `onPress` on an SVG path is unreliable on Android devices. */
export function ZoneButton({ site, appearance, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const frame = {
    left: formatPercentDimension(site.zone.x),
    top: formatPercentDimension(site.zone.y),
    width: formatPercentDimension(site.zone.w),
    height: formatPercentDimension(site.zone.h),
  };
  return (
    <Pressable
      role="button"
      aria-label={appearance.accessibilityLabel ?? site.label}
      aria-selected={appearance.isSelected}
      disabled={appearance.isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        frame,
        pressed && { backgroundColor: colors.text, opacity: 0.15 },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute", borderRadius: RADII.control },
});
