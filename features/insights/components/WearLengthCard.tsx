import type { ReactNode } from "react";

import { TitledCard } from "@/shared/components/TitledCard";
import { HOUR_MS } from "@/shared/utils/instant";
import { formatLongDuration } from "@/shared/utils/text-format";

import type { Insights } from "../insights.types";

import { WearChart } from "./WearChart";

type Props = { insights: Insights };

export function WearLengthCard({ insights: { recentWear, track } }: Props): ReactNode {
  if (recentWear.length === 0) {
    return <TitledCard title="Wear length" description="Appears after your next change." />;
  }
  const targetWearMs = track.wearHours * HOUR_MS;
  return (
    <TitledCard
      title="Wear length"
      description={`Your latest finished placements. The dashed line is your setting of ${formatLongDuration(targetWearMs)}.`}
    >
      <WearChart recentWear={recentWear} targetWearMs={targetWearMs} />
    </TitledCard>
  );
}
