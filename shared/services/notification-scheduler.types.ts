import type { Instant } from "@/shared/utils/instant";

/** `undetermined` means that the system can still show its permission prompt. */
export type NotificationPermission = "granted" | "undetermined" | "denied";

export type NotificationRequest = { trackId: string; fireAt: Instant; title: string; body: string };

export type ScheduledNotification = NotificationRequest & { notificationId: string };

export type NotificationScheduler = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getScheduledNotifications(): Promise<ScheduledNotification[]>;
  /** Resolves to the notification id. Rejects a past `fireAt` on iOS. */
  scheduleNotification(request: NotificationRequest): Promise<string>;
  cancelNotification(notificationId: string): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (trackId: string) => void): () => void;
};
