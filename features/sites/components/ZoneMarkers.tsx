import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatPercentDimension } from "@/shared/utils/dimension";

import type { BodyFigure, SiteShape, ZoneMarker } from "../sites.types";

import { MarkerSymbol } from "./MarkerSymbol";

type Props = { figure: BodyFigure; shape: SiteShape; markers: ZoneMarker[] };

const FRAME_SIZE = 48;

/** Stacks `markers` on the center of a zone. */
export function ZoneMarkers({ figure, shape, markers }: Props): ReactNode {
  if (markers.length === 0) return null;
  const left = formatPercentDimension(shape.centerX / figure.width);
  const top = formatPercentDimension(shape.centerY / figure.height);
  return (
    <View aria-hidden style={[styles.frame, { left, top }]}>
      {markers.map((marker) => (
        <MarkerSymbol key={marker.kind} marker={marker} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    marginLeft: -FRAME_SIZE / 2,
    marginTop: -FRAME_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
