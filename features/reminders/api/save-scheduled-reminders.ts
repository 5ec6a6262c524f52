import type { Database } from "@/shared/database/database.types";
import type { ScheduledNotification } from "@/shared/services/notification-scheduler.types";

export function saveScheduledReminders(
  database: Database,
  notifications: ScheduledNotification[],
): Promise<void> {
  return database.runTransaction("metadata", async (transaction) => {
    await transaction.execAsync("DELETE FROM scheduledReminders");
    for (const { notificationId, trackId, fireAt } of notifications) {
      await transaction.runAsync(
        "INSERT INTO scheduledReminders (notificationId, trackId, fireAt) VALUES (?, ?, ?)",
        [notificationId, trackId, fireAt],
      );
    }
  });
}
