import * as v from "valibot";

import type { SqlConnection } from "@/shared/database/database.types";

import { trackSchema } from "../tracks.schema";
import type { Track } from "../tracks.types";

export async function upsertTrack(
  transaction: SqlConnection,
  track: Track,
  { pending }: { pending: boolean },
): Promise<void> {
  v.assert(trackSchema, track);
  await transaction.runAsync(
    `REPLACE INTO tracks (id, enabled, enabledSiteIds, wearHours, restDays, reminderOn, reminderLeadHours,
       eveningReminderOn, overdueReminderOn, handoffOn, handoffUrl, updatedAt, pending)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      track.id,
      Number(track.enabled),
      JSON.stringify(track.enabledSiteIds),
      track.wearHours,
      track.restDays,
      Number(track.reminderOn),
      track.reminderLeadHours,
      Number(track.eveningReminderOn),
      Number(track.overdueReminderOn),
      Number(track.handoffOn),
      track.handoffUrl,
      track.updatedAt,
      Number(pending),
    ],
  );
}
