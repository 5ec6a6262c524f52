import type { SqlReader } from "@/shared/database/database.types";

import type { Track, TrackId } from "../tracks.types";
import { createDefaultTrack } from "../tracks.utils";

type BooleanColumn = "enabled" | "reminderOn" | "eveningReminderOn" | "overdueReminderOn" | "handoffOn";

type TrackRow = Omit<Track, BooleanColumn | "enabledSiteIds"> &
  Record<BooleanColumn, number> & { enabledSiteIds: string };

/** A track has no row until its first edit or merge. */
export async function getTrack(reader: SqlReader, trackId: TrackId): Promise<Track> {
  const [row] = await reader.getAllAsync<TrackRow>(
    `SELECT id, enabled, enabledSiteIds, wearHours, restDays, reminderOn, reminderLeadHours,
       eveningReminderOn, overdueReminderOn, handoffOn, handoffUrl, updatedAt
     FROM tracks WHERE id = ?`,
    [trackId],
  );
  if (!row) return createDefaultTrack(trackId);
  return {
    ...row,
    enabled: row.enabled === 1,
    enabledSiteIds: JSON.parse(row.enabledSiteIds),
    reminderOn: row.reminderOn === 1,
    eveningReminderOn: row.eveningReminderOn === 1,
    overdueReminderOn: row.overdueReminderOn === 1,
    handoffOn: row.handoffOn === 1,
  };
}
