import type {
  NotificationPermission,
  NotificationRequest,
  NotificationScheduler,
  ScheduledNotification,
} from "@/shared/services/notification-scheduler.types";
import { createId } from "@/shared/utils/create-id";
import { getCurrentInstant } from "@/shared/utils/instant";

export class InMemoryNotificationScheduler implements NotificationScheduler {
  permission: NotificationPermission = "undetermined";
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission = "granted";
  notifications: ScheduledNotification[] = [];
  private tapListener: ((trackId: string) => void) | null = null;
  private launchTrackId: string | null = null;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === "undetermined") this.permission = this.promptResult;
    return this.permission;
  }

  /** A notification that has fired is no longer pending. */
  async getScheduledNotifications(): Promise<ScheduledNotification[]> {
    return this.notifications.filter(({ fireAt }) => fireAt > getCurrentInstant());
  }

  async scheduleNotification(request: NotificationRequest): Promise<string> {
    if (request.fireAt <= getCurrentInstant()) {
      throw new Error(`fireAt must be in the future, received ${request.fireAt}`);
    }
    const notificationId = createId();
    this.notifications.push({ ...request, notificationId });
    return notificationId;
  }

  async cancelNotification(notificationId: string): Promise<void> {
    this.notifications = this.notifications.filter(
      (notification) => notification.notificationId !== notificationId,
    );
  }

  subscribeToTaps(listener: (trackId: string) => void): () => void {
    this.tapListener = listener;
    if (this.launchTrackId) listener(this.launchTrackId);
    this.launchTrackId = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** Without a subscriber, the tap is kept as the one that launches the app. */
  simulateTap(trackId: string): void {
    if (this.tapListener) this.tapListener(trackId);
    else this.launchTrackId = trackId;
  }
}
