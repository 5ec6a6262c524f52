import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { AppText } from "@/shared/components/AppText";
import { GRADIENTS, TYPOGRAPHY } from "@/shared/constants/theme";
import { useTheme } from "@/shared/hooks/use-theme";
import { formatInstant } from "@/shared/utils/date-format";
import { DAY_MS } from "@/shared/utils/instant";
import { formatLongDuration } from "@/shared/utils/text-format";

import type { FinishedWear } from "../insights.types";

type Props = { recentWear: FinishedWear[]; targetWearMs: number };

const PLOT_HEIGHT = 130;
const TOP_LABEL_HEIGHT = 20;
const DATE_LABEL_HEIGHT = 22;
const CHART_HEIGHT = TOP_LABEL_HEIGHT + PLOT_HEIGHT + DATE_LABEL_HEIGHT;
const Y_AXIS_WIDTH = 30;
/** The chart inserts this gap between the axis labels and the bars. */
const Y_AXIS_GAP = 10;
const SECTION_COUNT = 4;
const MAX_SLOT_WIDTH = 56;
const BAR_WIDTH_FRACTION = 0.6;
const MAX_DATE_LABEL_COUNT = 4;

function describeWear(recentWear: FinishedWear[]): string {
  return recentWear
    .map(({ placedAt, wearMs }) => `${formatInstant(placedAt, "monthDay")}: ${formatLongDuration(wearMs)}`)
    .join(". ");
}

/** Capped, so that one very long wear does not flatten the other bars. */
function getAxisMaxDays(recentWear: FinishedWear[], targetWearMs: number): number {
  const longestMs = Math.max(targetWearMs, ...recentWear.map(({ wearMs }) => wearMs));
  const cappedDays = Math.min(longestMs, 2 * targetWearMs) / DAY_MS;
  return Math.ceil(cappedDays / SECTION_COUNT) * SECTION_COUNT;
}

/** Labels the middle bar of each group, so that labels never overlap. */
function hasDateLabel(index: number, barCount: number): boolean {
  const groupSize = Math.ceil(barCount / MAX_DATE_LABEL_COUNT);
  return index % groupSize === Math.floor((groupSize - 1) / 2);
}

function BarLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText
      variant="footnote"
      color="textSecondary"
      align="center"
      allowFontScaling={false}
      style={styles.barLabel}
    >
      {text}
    </AppText>
  );
}

export function WearChart({ recentWear, targetWearMs }: Props): ReactNode {
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const slotWidth = Math.min(MAX_SLOT_WIDTH, plotWidth / recentWear.length);
  const barWidth = slotWidth * BAR_WIDTH_FRACTION;
  const axisMaxDays = getAxisMaxDays(recentWear, targetWearMs);

  const bars = recentWear.map(({ placedAt, wearMs }, index) => ({
    value: Math.min(wearMs / DAY_MS, axisMaxDays),
    topLabelComponent: () =>
      wearMs / DAY_MS > axisMaxDays && <BarLabel text={`${Math.floor(wearMs / DAY_MS)}d+`} />,
    labelComponent: () =>
      hasDateLabel(index, recentWear.length) && <BarLabel text={formatInstant(placedAt, "monthDay")} />,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Wear length chart. ${describeWear(recentWear)}`}
      onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - Y_AXIS_WIDTH - Y_AXIS_GAP)}
      style={styles.chart}
    >
      {plotWidth > 0 && (
        <BarChart
          data={bars}
          width={plotWidth}
          height={PLOT_HEIGHT}
          barWidth={barWidth}
          spacing={slotWidth - barWidth}
          initialSpacing={5}
          minHeight={2}
          yAxisExtraHeight={TOP_LABEL_HEIGHT}
          allowFontScaling={false}
          endSpacing={0}
          barBorderTopLeftRadius={5}
          barBorderTopRightRadius={5}
          showGradient
          gradientColor={GRADIENTS.activeTab[0]}
          frontColor={GRADIENTS.activeTab[1]}
          noOfSections={SECTION_COUNT}
          maxValue={axisMaxDays}
          yAxisLabelSuffix="d"
          yAxisLabelWidth={Y_AXIS_WIDTH}
          yAxisThickness={0}
          yAxisTextStyle={{ ...TYPOGRAPHY.footnote, color: colors.textSecondary }}
          xAxisColor={colors.divider}
          rulesType="solid"
          rulesColor={colors.divider}
          showReferenceLine1
          referenceLine1Position={targetWearMs / DAY_MS}
          referenceLine1Config={{
            type: "dashed",
            color: colors.text,
            thickness: 1.5,
            dashWidth: 5,
            dashGap: 4,
          }}
          disableScroll
          disablePress
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, overflow: "hidden" },
  barLabel: { width: 60, alignSelf: "center" },
});
