import type { Placement } from "@/features/placements/placements.types";
import { getWearMs } from "@/features/placements/placements.utils";
import type { WearStatus } from "@/features/rotation/rotation.types";
import { getWearStatus } from "@/features/rotation/wear-status.utils";
import { getSite } from "@/features/sites/catalogue";
import type { Track } from "@/features/tracks/tracks.types";
import { TRACK_NOUNS } from "@/features/tracks/tracks.utils";
import { formatRelativeDayAndTime } from "@/shared/utils/date-format";
import { type Instant, MINUTE_MS } from "@/shared/utils/instant";
import { formatLongDuration } from "@/shared/utils/text-format";

/** `wearStatus` is null in the `removed` state. */
type CardContent = { overline: string; title: string; detail: string; wearStatus: WearStatus | null };

export function getCardContent(track: Track, latestPlacement: Placement, now: Instant): CardContent {
  const siteLabel = getSite(latestPlacement.siteId).label;
  if (latestPlacement.removedAt !== null) {
    return {
      overline: `Removed ${formatRelativeDayAndTime(latestPlacement.removedAt, now)}`,
      title: `No ${TRACK_NOUNS[track.id]} on right now`,
      detail: `Last site: ${siteLabel}`,
      wearStatus: null,
    };
  }

  const wearMs = getWearMs(latestPlacement, now);
  const wearStatus = getWearStatus(latestPlacement.placedAt, track.wearHours, now);
  const dueTime = formatRelativeDayAndTime(wearStatus.dueAt, now);
  return {
    overline: wearMs < MINUTE_MS ? "On now · just placed" : `On for ${formatLongDuration(wearMs)}`,
    title: siteLabel,
    detail: wearStatus.state === "overdue" ? `Change was due ${dueTime}` : `Change due ${dueTime}`,
    wearStatus,
  };
}
