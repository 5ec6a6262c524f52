import type { BandRange, HeatmapBand, SiteStatus } from "@/features/rotation/rotation.types";
import { formatPauseEnd } from "@/features/sites/site-pauses.utils";
import type { ZoneMarker } from "@/features/sites/sites.types";
import type { TrackId } from "@/features/tracks/tracks.types";
import { TRACK_NOUNS } from "@/features/tracks/tracks.utils";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/shared/utils/instant";
import { formatCount } from "@/shared/utils/text-format";

export const BAND_LABELS: Record<HeatmapBand, string> = {
  recent: "Recent",
  resting: "Resting",
  recovering: "Recovering",
  ready: "Ready",
};

export function formatBandRange({ minDays, maxDays }: BandRange): string {
  if (maxDays === null) return `${minDays}+ days`;
  if (minDays === maxDays) return formatCount(minDays, "day");
  return `${minDays}–${maxDays} days`;
}

export function formatLastUse(elapsedDays: number | null): string {
  if (elapsedDays === null) return "never used";
  if (elapsedDays === 0) return "under a day ago";
  return `${formatCount(elapsedDays, "day")} ago`;
}

/** One rounded unit, to fit inside the ring: "3d", "19h", "45m". */
export function formatRingDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) return `${Math.round(durationMs / DAY_MS)}d`;
  if (durationMs >= HOUR_MS) return `${Math.round(durationMs / HOUR_MS)}h`;
  return `${Math.floor(durationMs / MINUTE_MS)}m`;
}

export function getZoneLabel(status: SiteStatus, otherTrackId: TrackId): string {
  const parts = [status.site.label];
  if (status.isCurrent) parts.push("on now");
  if (!status.isEnabled) parts.push("disabled");
  if (status.isEnabled && !status.isCurrent) parts.push(status.band, formatLastUse(status.elapsedDays));
  if (status.isEnabled && status.pausedUntil) parts.push(formatPauseEnd(status.pausedUntil));
  if (status.isOccupiedByOtherTrack) parts.push(`${TRACK_NOUNS[otherTrackId]} is here`);
  return parts.join(", ");
}

export function getZoneMarkers(status: SiteStatus, suggestions: SiteStatus[]): ZoneMarker[] {
  if (status.isCurrent) return [{ kind: "current" }];
  if (!status.isEnabled) return [];
  const markers: ZoneMarker[] = [];
  const suggestionIndex = suggestions.findIndex(({ site }) => site.id === status.site.id);
  if (suggestionIndex >= 0) markers.push({ kind: "suggestion", rank: suggestionIndex + 1 });
  if (status.pausedUntil) markers.push({ kind: "paused" });
  const { band, elapsedDays } = status;
  if (band !== "ready" && elapsedDays !== null) markers.push({ kind: "elapsedDays", elapsedDays });
  return markers;
}
