import type { Placement } from "@/features/placements/placements.types";
import type { Region } from "@/features/sites/sites.types";
import type { Track } from "@/features/tracks/tracks.types";
import type { Instant } from "@/shared/utils/instant";

/** `dayCount` is null for all time. */
export type InsightsRange = { label: string; dayCount: number | null };

export type WearInterval = Pick<Placement, "siteId" | "placedAt" | "removedAt">;

export type FinishedWear = { placedAt: Instant; wearMs: number };

export type RegionUsage = { region: Region; useCount: number };

export type Insights = {
  track: Track;
  placementCount: number;
  /** Null without a finished placement. */
  medianWearMs: number | null;
  fullRestCount: number;
  /** Has no entry for an unused site. */
  useCountBySiteId: ReadonlyMap<string, number>;
  leftCount: number;
  rightCount: number;
  /** Most used first. */
  regionUsage: RegionUsage[];
  /** Oldest first. */
  recentWear: FinishedWear[];
};
