import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type {
  NotificationPermission,
  NotificationScheduler,
} from "@/shared/services/notification-scheduler.types";

const CHANNEL_ID = "site-changes";

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Site change reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted || status.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) {
    return "granted";
  }
  // `status.status` is unreliable: a new Android install reports "denied".
  return status.canAskAgain ? "undetermined" : "denied";
}

function subscribeToTaps(listener: (trackId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(String(response.notification.request.content.data?.trackId));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createExpoNotificationScheduler(): NotificationScheduler {
  // Without a handler, the system hides a notification that fires while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 and later show the prompt only after a channel exists.
      await createAndroidChannel();
      return convertPermission(
        await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },

    async getScheduledNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        notificationId: identifier,
        trackId: String(content.data?.trackId),
        fireAt: String(content.data?.fireAt),
        title: content.title ?? "",
        body: content.body ?? "",
      }));
    },

    async scheduleNotification({ trackId, fireAt, title, body }) {
      await createAndroidChannel();
      return Notifications.scheduleNotificationAsync({
        // `fireAt` is stored in `data` because a pending iOS trigger does not report its date.
        content: { title, body, sound: true, data: { trackId, fireAt } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(fireAt),
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelNotification: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
    subscribeToTaps,
  };
}
