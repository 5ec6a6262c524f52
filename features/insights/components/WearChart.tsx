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

type Props = { wear: FinishedWear[]; targetWearMs: number };

const PLOT_HEIGHT = 130;
const CHART_HEIGHT = PLOT_HEIGHT + 36;
const Y_AXIS_WIDTH = 30;
/** The chart inserts this gap between the axis labels and the bars. */
const Y_AXIS_GAP = 10;
const SECTION_COUNT = 4;
const MAX_BAR_WIDTH = 32;
const MAX_DATE_LABEL_COUNT = 4;
const DATE_LABEL_WIDTH = 60;

function describeWear(wear: FinishedWear[]): string {
  return wear
    .map(({ placedAt, wearMs }) => `${formatInstant(placedAt, "monthDay")}: ${formatLongDuration(wearMs)}`)
    .join(". ");
}

export function WearChart({ wear, targetWearMs }: Props): ReactNode {
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const slotWidth = plotWidth / wear.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.6);
  const maxDays = Math.max(targetWearMs, ...wear.map(({ wearMs }) => wearMs)) / DAY_MS;
  const labelInterval = Math.ceil(wear.length / MAX_DATE_LABEL_COUNT);

  const bars = wear.map(({ placedAt, wearMs }, index) => ({
    value: wearMs / DAY_MS,
    labelComponent: () =>
      index % labelInterval === Math.floor((labelInterval - 1) / 2) && (
        <AppText
          variant="footnote"
          color="textSecondary"
          align="center"
          allowFontScaling={false}
          style={styles.dateLabel}
        >
          {formatInstant(placedAt, "monthDay")}
        </AppText>
      ),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Wear length chart. ${describeWear(wear)}`}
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
          initialSpacing={(slotWidth - barWidth) / 2}
          endSpacing={0}
          barBorderTopLeftRadius={5}
          barBorderTopRightRadius={5}
          showGradient
          gradientColor={GRADIENTS.activeTab[0]}
          frontColor={GRADIENTS.activeTab[1]}
          noOfSections={SECTION_COUNT}
          maxValue={Math.ceil(maxDays / SECTION_COUNT) * SECTION_COUNT}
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
  dateLabel: { width: DATE_LABEL_WIDTH, alignSelf: "center" },
});
