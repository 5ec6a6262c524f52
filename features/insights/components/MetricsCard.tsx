import type { ReactNode } from "react";
import { View } from "react-native";

import { TRACK_NOUNS } from "@/features/tracks/tracks.utils";
import { AppText } from "@/shared/components/AppText";
import { Card } from "@/shared/components/Card";
import { Divider } from "@/shared/components/Divider";
import { InfoCard } from "@/shared/components/InfoCard";
import { MetricRow } from "@/shared/components/MetricRow";

import { getMetrics } from "../insights-display";
import type { Insights } from "../insights.types";

type Props = { insights: Insights };

export function MetricsCard({ insights }: Props): ReactNode {
  if (insights.placementCount === 0) {
    return (
      <InfoCard
        icon="leaf"
        title="Nothing in this period"
        message={`Log a ${TRACK_NOUNS[insights.track.id]} site on Home, or look further back, to see your rotation here.`}
      />
    );
  }

  const metrics = getMetrics(insights);
  return (
    <Card>
      <MetricRow metrics={metrics} />
      <Divider />
      <View>
        {metrics.map(({ label, explanation }) => (
          <AppText key={label} variant="footnote" color="textSecondary">
            <AppText variant="footnoteStrong" color="textSecondary">
              {label}:
            </AppText>{" "}
            {explanation}
          </AppText>
        ))}
      </View>
    </Card>
  );
}
