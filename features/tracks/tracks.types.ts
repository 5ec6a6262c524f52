import type { Instant } from "@/shared/utils/instant";

export const TRACK_IDS = ["pump", "cgm"] as const;

export type TrackId = (typeof TRACK_IDS)[number];

export type TrackSettings = {
  enabled: boolean;
  enabledSiteIds: string[];
  wearHours: number;
  restDays: number;
  reminderOn: boolean;
  reminderLeadHours: number;
  eveningReminderOn: boolean;
  overdueReminderOn: boolean;
  handoffOn: boolean;
  handoffUrl: string | null;
};

export type Track = TrackSettings & { id: TrackId; updatedAt: Instant };

export type TracksById = Record<TrackId, Track>;
