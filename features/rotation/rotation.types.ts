import type { Placement } from "@/features/placements/placements.types";
import type { Site, SitePause } from "@/features/sites/sites.types";
import type { Track, TrackId } from "@/features/tracks/tracks.types";
import type { Instant } from "@/shared/utils/instant";

export type HeatmapBand = "recent" | "resting" | "recovering" | "ready";

/** The elapsed days that map to `band`. `maxDays` is null for the unbounded last range. */
export type BandRange = { band: HeatmapBand; minDays: number; maxDays: number | null };

export type TrackUsage = {
  latestPlacement: Placement | null;
  lastPlacedAtBySiteId: Record<string, Instant | null>;
};

export type RotationData = Record<TrackId, TrackUsage> & { pauses: SitePause[] };

/** Everything that one track's heatmap and suggestions depend on. */
export type RotationSnapshot = TrackUsage & {
  track: Track;
  /** The current site of the other track, if that track is enabled. */
  otherTrackSiteId: string | null;
  pauses: SitePause[];
};

export type SiteStatus = {
  site: Site;
  lastPlacedAt: Instant | null;
  elapsedDays: number | null;
  band: HeatmapBand;
  pausedUntil: Instant | null;
  isEnabled: boolean;
  isCurrent: boolean;
  isOccupiedByOtherTrack: boolean;
};

export type WearStatus = {
  state: "active" | "dueSoon" | "overdue";
  dueAt: Instant;
  /** Negative when overdue. */
  remainingMs: number;
  /** The elapsed fraction of `wearHours`, from 0 to 1. */
  progress: number;
};
