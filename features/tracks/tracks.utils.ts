import { SITE_IDS } from "@/features/sites/catalogue";
import type { IconName } from "@/shared/components/Icon";
import { EPOCH_INSTANT } from "@/shared/utils/instant";

import { type Track, TRACK_IDS, type TrackId, type TracksById } from "./tracks.types";

export const TRACK_LABELS: Record<TrackId, string> = { pump: "Pump", cgm: "CGM" };

/** The device's name in the middle of a sentence. */
export const TRACK_NOUNS: Record<TrackId, string> = { pump: "pump", cgm: "CGM" };

export const TRACK_ICONS: Record<TrackId, IconName> = { pump: "water", cgm: "radio" };

const DEFAULT_WEAR_HOURS: Record<TrackId, number> = { pump: 72, cgm: 240 };

/** `updatedAt` is the epoch, so a default loses every merge. */
export function createDefaultTrack(id: TrackId): Track {
  return {
    id,
    enabled: true,
    enabledSiteIds: SITE_IDS,
    wearHours: DEFAULT_WEAR_HOURS[id],
    restDays: 14,
    reminderOn: true,
    reminderLeadHours: 2,
    eveningReminderOn: false,
    overdueReminderOn: false,
    handoffOn: false,
    handoffUrl: null,
    updatedAt: EPOCH_INSTANT,
  };
}

export function isTrackId(value: unknown): value is TrackId {
  return TRACK_IDS.some((trackId) => trackId === value);
}

export function getOtherTrackId(trackId: TrackId): TrackId {
  return trackId === "pump" ? "cgm" : "pump";
}

export function getEnabledTracks(tracks: TracksById): Track[] {
  return TRACK_IDS.map((trackId) => tracks[trackId]).filter((track) => track.enabled);
}
