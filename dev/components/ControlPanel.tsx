import { AppText } from "@/shared/components/AppText";
import { Badge } from "@/shared/components/Badge";
import { Card } from "@/shared/components/Card";
import { OpacityPressable } from "@/shared/components/OpacityPressable";
import { SPACING } from "@/shared/constants/theme";
import { type ReactNode, useEffect, useReducer } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { CONTROL_GROUPS, runControl } from "../controls";

/** The stand-ins emit no events, so the panel polls their state. */
const POLL_INTERVAL_MS = 300;

export function ControlPanel(): ReactNode {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(requestRender, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <ScrollView role="complementary" aria-label="Preview controls" contentContainerStyle={styles.panel}>
      {CONTROL_GROUPS.map(({ title, describeState, controls }) => (
        <Card key={title} style={styles.group}>
          <AppText variant="overline">{title}</AppText>
          <View style={styles.controls}>
            {Object.keys(controls).map((label) => (
              <OpacityPressable key={label} label={label} onPress={() => runControl(label)}>
                <Badge label={label} />
              </OpacityPressable>
            ))}
          </View>
          <AppText variant="footnote" color="textSecondary">
            {describeState()}
          </AppText>
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: "center", maxWidth: 400, gap: SPACING.md, padding: SPACING.lg },
  group: { paddingVertical: SPACING.lg },
  controls: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
