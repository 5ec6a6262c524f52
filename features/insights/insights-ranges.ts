import { addDuration, DAY_MS, type Instant } from "@/shared/utils/instant";

import type { InsightsRange } from "./insights.types";

export const DEFAULT_RANGE: InsightsRange = { label: "90 days", dayCount: 90 };

export const INSIGHTS_RANGES: InsightsRange[] = [
  { label: "30 days", dayCount: 30 },
  DEFAULT_RANGE,
  { label: "1 year", dayCount: 365 },
  { label: "All", dayCount: null },
];

export function getRangeStart({ dayCount }: InsightsRange, now: Instant): Instant | null {
  return dayCount === null ? null : addDuration(now, -dayCount * DAY_MS);
}
