import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, COMPACT_FONT_SCALE } from "@/shared/components/AppText";
import { GradientPressable } from "@/shared/components/GradientPressable";
import { Icon } from "@/shared/components/Icon";
import { SegmentedSwitch } from "@/shared/components/SegmentedSwitch";
import { GRADIENTS, RADII, SHADOWS, SPACING } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";

import { BODY_FIGURES } from "../body-figures";
import { VIEW_OPTIONS } from "../catalogue";
import { BODY_FIGURE_IDS, type BodyFigureId, type BodyView } from "../sites.types";

import { BodyMap } from "./BodyMap";

type Props = { value: BodyFigureId; onChange: (bodyFigureId: BodyFigureId) => void };

const ADULT_HEIGHT = 122;
const CHILD_HEIGHT = 102;

export function FigurePicker({ value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const [view, setView] = useState<BodyView>("front");
  return (
    <>
      <SegmentedSwitch isFullWidth label="Body view" options={VIEW_OPTIONS} value={view} onChange={setView} />
      <View role="radiogroup" aria-label="Body figure" style={styles.grid}>
        {BODY_FIGURE_IDS.map((figureId) => {
          const figure = BODY_FIGURES[figureId];
          const isSelected = figureId === value;
          return (
            <GradientPressable
              key={figureId}
              role="radio"
              label={figure.label}
              aria-checked={isSelected}
              gradient={isSelected ? GRADIENTS.border : [colors.surface, colors.surface]}
              radius={RADII.card}
              onPress={() => onChange(figureId)}
              style={styles.tile}
              contentStyle={styles.tileContent}
            >
              <BodyMap
                figure={figure}
                view={view}
                maxHeight={figureId === "child" ? CHILD_HEIGHT : ADULT_HEIGHT}
                getZoneAppearance={() => ({ fillColor: isSelected ? colors.ready : colors.disabledZone })}
              />
              <AppText variant="label" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {figure.label}
              </AppText>
              <View style={styles.checkmark}>{isSelected && <Icon name="checkmark-circle" />}</View>
            </GradientPressable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: "30%", borderRadius: RADII.card, boxShadow: SHADOWS.card },
  tileContent: {
    justifyContent: "flex-end",
    gap: SPACING.md,
    paddingTop: 2 * SPACING.xl,
    paddingBottom: SPACING.xxl,
  },
  checkmark: { position: "absolute", top: SPACING.xs, right: SPACING.xs },
});
