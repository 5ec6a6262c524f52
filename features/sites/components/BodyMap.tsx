import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import type { ColorName } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { getSiteShape, LEG_FADE_HEIGHT } from "../body-figures";
import { getSitesInView } from "../catalogue";
import type { BodyFigure, BodyView, Site, ZoneAppearance } from "../sites.types";

import { ZoneButton } from "./ZoneButton";
import { ZoneMarkers } from "./ZoneMarkers";

export type BodyMapProps = {
  figure: BodyFigure;
  view: BodyView;
  maxHeight: number;
  getZoneAppearance: (site: Site) => ZoneAppearance;
  /** Without it, the map is decorative. */
  onPressSite?: (site: Site) => void;
  /** The color that the legs fade into. */
  backgroundColor?: ColorName;
};

export function BodyMap({
  figure,
  view,
  maxHeight,
  getZoneAppearance,
  onPressSite,
  backgroundColor = "surface",
}: BodyMapProps): ReactNode {
  const { colors } = useTheme();
  const fadeId = useId();
  const aspectRatio = figure.width / figure.height;
  // In view box units. It is at least 1 pt wide on a small map.
  const outlineWidth = Math.max(1.5, figure.height / maxHeight);
  const zones = getSitesInView(view).map((site) => ({
    site,
    shape: getSiteShape(figure, site.id),
    appearance: getZoneAppearance(site),
  }));

  return (
    <View style={[styles.frame, { maxWidth: maxHeight * aspectRatio }]}>
      <View style={{ aspectRatio }}>
        <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${figure.width} ${figure.height}`}>
          <Defs>
            <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors[backgroundColor]} stopOpacity={0} />
              <Stop offset={0.9} stopColor={colors[backgroundColor]} />
            </LinearGradient>
          </Defs>
          <Path
            d={figure.outlinePath}
            fill={colors.figureFill}
            stroke={colors.figureStroke}
            strokeWidth={outlineWidth}
          />
          <Path
            d={figure.detailPaths[view]}
            fill="none"
            stroke={colors.figureStroke}
            strokeWidth={1.3}
            strokeLinecap="round"
          />
          <Rect
            y={figure.height - LEG_FADE_HEIGHT}
            width={figure.width}
            height={LEG_FADE_HEIGHT + 2}
            fill={`url(#${fadeId})`}
          />
          {zones.map(({ site, shape, appearance }) => (
            <Path
              key={site.id}
              testID={`zone-${site.id}`}
              d={shape.path}
              fill={appearance.fillColor}
              stroke={appearance.hasDashedOutline ? colors.text : "none"}
              strokeOpacity={0.65}
              strokeWidth={1.8}
              strokeDasharray="4 3.5"
            />
          ))}
        </Svg>
        {zones.map(
          ({ site, shape, appearance: { markers } }) =>
            markers && <ZoneMarkers key={site.id} figure={figure} shape={shape} markers={markers} />,
        )}
        {onPressSite &&
          zones.map(({ site, appearance }) => (
            <ZoneButton key={site.id} site={site} appearance={appearance} onPress={() => onPressSite(site)} />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", alignSelf: "center" },
});
