import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/shared/constants/theme";

import { VIEW_LABELS } from "../catalogue";
import { BODY_VIEWS } from "../sites.types";

import { BodyMap, type BodyMapProps } from "./BodyMap";
import { SideLabels } from "./SideLabels";

type Props = Omit<BodyMapProps, "view">;

/** The front and back views side by side. It extends over the horizontal padding of its card. */
export function BodyMapPair(props: Props): ReactNode {
  return (
    <View style={styles.pair}>
      {BODY_VIEWS.map((view) => (
        <View key={view} style={styles.column}>
          <BodyMap view={view} {...props} />
          <View style={styles.labels}>
            <SideLabels centerLabel={VIEW_LABELS[view]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", marginHorizontal: -SPACING.lg },
  column: { flex: 1 },
  labels: { marginHorizontal: SPACING.lg },
});
