import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { RADII, REGION_GRADIENTS } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { getSiteShape } from "../body-figures";
import type { BodyFigure, Site } from "../sites.types";

type Props = { figure: BodyFigure; site: Site; size: number };

/** The side of the square crop, in view box units. */
const CROP_SIZE = 290;

export function SiteThumbnail({ figure, site, size }: Props): ReactNode {
  const { colors, colorScheme } = useTheme();
  const shape = getSiteShape(figure, site.id);
  const [lightColor, darkColor] = REGION_GRADIENTS[site.regionId];
  // Centered between the site and the body's midline, so that the side is recognizable.
  const cropX = (shape.centerX + figure.width / 2 - CROP_SIZE) / 2;
  const cropY = Math.min(shape.centerY - CROP_SIZE / 2, figure.height - CROP_SIZE);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.background }]}>
      <Svg width={size} height={size} viewBox={`${cropX} ${cropY} ${CROP_SIZE} ${CROP_SIZE}`}>
        <Path d={figure.outlinePath} fill={colors.figureFill} stroke={colors.figureStroke} strokeWidth={3} />
        <Path d={shape.path} fill={colorScheme === "dark" ? lightColor : darkColor} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.control, overflow: "hidden" },
});
