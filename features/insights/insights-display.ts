import { USAGE_SCALES, type UsageColors } from "@/shared/constants/theme";
import { formatCount, formatNumber, formatShortDuration } from "@/shared/utils/text-format";

import type { Insights } from "./insights.types";

type Metric = { label: string; value: string; explanation: string };

/** `colors` is undefined for an unused site. */
type SiteUsage = { useCount: number; colors: UsageColors | undefined };

const NO_VALUE = "–";

/** The three metrics of the screen and of the report. */
export function getMetrics({ track, placementCount, medianWearMs, fullRestCount }: Insights): Metric[] {
  return [
    { label: "Placements", value: formatNumber(placementCount), explanation: "sites logged in this period." },
    {
      label: "Typical wear",
      value: medianWearMs === null ? NO_VALUE : formatShortDuration(medianWearMs),
      explanation: "the median of finished placements.",
    },
    {
      label: "After full rest",
      value: placementCount === 0 ? NO_VALUE : `${Math.round((100 * fullRestCount) / placementCount)}%`,
      explanation: `the site was new, or free for at least ${formatCount(track.restDays, "day")}.`,
    },
  ];
}

/** The color is relative to the most used site. */
export function getSiteUsage(
  { useCountBySiteId }: Insights,
  siteId: string,
  colorScheme: "light" | "dark",
): SiteUsage {
  const useCount = useCountBySiteId.get(siteId) ?? 0;
  if (useCount === 0) return { useCount, colors: undefined };
  const scale = USAGE_SCALES[colorScheme];
  const scaleMax = Math.max(scale.length, ...useCountBySiteId.values());
  const level = Math.ceil((useCount / scaleMax) * scale.length);
  return { useCount, colors: scale[level - 1] };
}

/** The length of a region's bar, as a fraction of the longest. */
export function getRegionFraction({ regionUsage }: Insights, useCount: number): number {
  return useCount / Math.max(1, ...regionUsage.map((usage) => usage.useCount));
}

export function formatSideCounts({ leftCount, rightCount }: Insights): string {
  return `Left ${formatNumber(leftCount)} · Right ${formatNumber(rightCount)}`;
}
