import { getCurrentPlacement } from "@/features/placements/api/get-current-placement";
import { getTracks } from "@/features/tracks/api/get-tracks";
import type { SqlReader } from "@/shared/database/database.types";
import type { NotificationRequest } from "@/shared/services/notification-scheduler.types";
import { getCurrentInstant } from "@/shared/utils/instant";

import { getTrackReminders } from "../reminders.utils";

export async function getExpectedReminders(reader: SqlReader): Promise<NotificationRequest[]> {
  const reminders: NotificationRequest[] = [];
  for (const track of Object.values(await getTracks(reader))) {
    const placement = await getCurrentPlacement(reader, track.id);
    if (placement) reminders.push(...getTrackReminders(track, placement.placedAt, getCurrentInstant()));
  }
  return reminders;
}
