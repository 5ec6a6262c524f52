import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { SegmentedSwitch } from "@/shared/components/SegmentedSwitch";
import { SIZES, SPACING } from "@/shared/constants/theme";

import { VIEW_OPTIONS } from "../catalogue";
import type { BodyView } from "../sites.types";

import { BodyMap, type BodyMapProps } from "./BodyMap";
import { SideLabels } from "./SideLabels";

type Props = Omit<BodyMapProps, "maxHeight"> & {
  onChangeView: (view: BodyView) => void;
  /** Shown in the top right corner. */
  accessory?: ReactNode;
};

/** At this height and a width of 358 pt, every zone is at least 38 pt wide and high. */
const MIN_MAP_HEIGHT = 404;
const SWIPE_DISTANCE = 24;

/** A full-size body map. The switch or a horizontal swipe changes its view. */
export function BodyMapPanel({ onChangeView, accessory, ...mapProps }: Props): ReactNode {
  const [mapHeight, setMapHeight] = useState(MIN_MAP_HEIGHT);
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onStart(() => onChangeView(mapProps.view === "front" ? "back" : "front"));

  return (
    <View
      style={styles.panel}
      onLayout={({ nativeEvent }) => setMapHeight(Math.max(MIN_MAP_HEIGHT, nativeEvent.layout.height))}
    >
      <View style={styles.viewSwitch}>
        <SegmentedSwitch
          label="Body view"
          options={VIEW_OPTIONS}
          value={mapProps.view}
          onChange={onChangeView}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.map}>
          <BodyMap maxHeight={mapHeight} {...mapProps} />
        </View>
      </GestureDetector>
      <View style={styles.accessory}>{accessory}</View>
      <View style={styles.sideLabels}>
        <SideLabels />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
  map: { position: "absolute", inset: 0, justifyContent: "flex-end" },
  viewSwitch: { position: "absolute", zIndex: 1, top: 0, left: SPACING.lg },
  accessory: {
    position: "absolute",
    top: 0,
    right: SPACING.xl,
    height: SIZES.touchTarget,
    justifyContent: "center",
  },
  sideLabels: {
    position: "absolute",
    left: SPACING.xl,
    right: SPACING.xl,
    bottom: SPACING.xl,
    pointerEvents: "none",
  },
});
