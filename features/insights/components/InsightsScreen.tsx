import { useIsFocused } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TrackScreen } from "@/features/tracks/components/TrackScreen";
import type { TrackId } from "@/features/tracks/tracks.types";
import { DeferredContent } from "@/shared/components/DeferredContent";
import { QueryBoundary } from "@/shared/components/QueryBoundary";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { SegmentedSwitch } from "@/shared/components/SegmentedSwitch";
import { SPACING } from "@/shared/constants/theme";
import type { SqlReader } from "@/shared/database/database.types";
import { useDatabaseQuery } from "@/shared/hooks/use-database-query";
import { getCurrentInstant } from "@/shared/utils/instant";

import { getInsights } from "../api/get-insights";
import { DEFAULT_RANGE, getRangeStart, INSIGHTS_RANGES } from "../insights-ranges";

import { MetricsCard } from "./MetricsCard";
import { RegionUsageCard } from "./RegionUsageCard";
import { ShareReportButton } from "./ShareReportButton";
import { UsageMapCard } from "./UsageMapCard";
import { WearLengthCard } from "./WearLengthCard";

const RANGE_OPTIONS = INSIGHTS_RANGES.map((range) => ({ value: range, label: range.label }));

export function InsightsScreen(): ReactNode {
  return <TrackScreen title="Insights">{(track) => <TrackInsights trackId={track.id} />}</TrackScreen>;
}

function TrackInsights({ trackId }: { trackId: TrackId }): ReactNode {
  const [range, setRange] = useState(DEFAULT_RANGE);
  const getRangeInsights = useCallback(
    (reader: SqlReader) => getInsights(reader, trackId, getRangeStart(range, getCurrentInstant())),
    [trackId, range],
  );
  const query = useDatabaseQuery(getRangeInsights, { isEnabled: useIsFocused() });

  return (
    <>
      <View style={styles.rangeSwitch}>
        <SegmentedSwitch
          isFullWidth
          label="Period"
          options={RANGE_OPTIONS}
          value={range}
          onChange={setRange}
        />
      </View>
      <QueryBoundary query={query}>
        {(insights) => (
          <ScreenContent>
            <MetricsCard insights={insights} />
            <UsageMapCard insights={insights} />
            {insights.placementCount > 0 && <RegionUsageCard insights={insights} />}
            <DeferredContent>
              {insights.placementCount > 0 && <WearLengthCard insights={insights} />}
              <ShareReportButton range={range} />
            </DeferredContent>
          </ScreenContent>
        )}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  rangeSwitch: { marginHorizontal: SPACING.xl, marginBottom: SPACING.xxs },
});
