import type { Database } from "@/shared/database/database.types";
import type {
  NotificationRequest,
  NotificationScheduler,
} from "@/shared/services/notification-scheduler.types";

import { getExpectedReminders } from "./get-expected-reminders";
import { saveScheduledReminders } from "./save-scheduled-reminders";

function getRequestKey({ trackId, fireAt, title, body }: NotificationRequest): string {
  return JSON.stringify([trackId, fireAt, title, body]);
}

/**
 * Makes the system's pending notifications equal to those that the journal implies. It compares with
 * the system's list, because a table restored from a backup describes another device. Calls must not overlap.
 */
export async function reconcileReminders(
  database: Database,
  scheduler: NotificationScheduler,
): Promise<void> {
  const isPermitted = (await scheduler.getPermission()) === "granted";
  const expected = isPermitted ? await database.runRead(getExpectedReminders) : [];
  const missingByKey = new Map(expected.map((request) => [getRequestKey(request), request]));

  for (const notification of await scheduler.getScheduledNotifications()) {
    const isExpected = missingByKey.delete(getRequestKey(notification));
    if (!isExpected) await scheduler.cancelNotification(notification.notificationId);
  }
  // A rejected request must not block the others. The next reconciliation retries it.
  await Promise.allSettled(
    [...missingByKey.values()].map((request) => scheduler.scheduleNotification(request)),
  );

  await saveScheduledReminders(database, await scheduler.getScheduledNotifications());
}
