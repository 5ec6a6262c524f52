import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/shared/constants/theme";

import { COMPACT_FONT_SCALE } from "./AppText";

/** `weights` are the relative widths of the children, and default to 1. */
type Props = { weights?: number[]; children: ReactNode };

/** A row that becomes a column when large text no longer fits side by side. */
export function AdaptiveRow({ weights = [], children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (fontScale > COMPACT_FONT_SCALE) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={{ flex: weights[index] ?? 1 }}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  row: { flexDirection: "row", gap: SPACING.md },
});
