import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/shared/components/IconButton";
import { RADII, SIZES, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

type Props = { stepIndex: number; stepCount: number; onBack: () => void };

export function StepProgress({ stepIndex, stepCount, onBack }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.backSlot}>
        {stepIndex > 0 && <IconButton label="Back" icon="chevron-back" size={26} onPress={onBack} />}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        style={styles.segments}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, { backgroundColor: index <= stepIndex ? colors.accent : colors.divider }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginHorizontal: SPACING.sm },
  backSlot: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  segments: { flex: 1, flexDirection: "row", gap: 6, marginRight: SIZES.touchTarget },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill },
});
