import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createExpoNotificationScheduler } from "./expo-notification-scheduler";

jest.mock("expo-notifications");
// Under Jest, expo-notifications otherwise detects Expo Go and logs a warning.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

const REQUEST = { trackId: "cgm", fireAt: "2027-01-18T08:00:00.000Z", title: "Title", body: "Body" };
const CONTENT = {
  title: "Title",
  body: "Body",
  sound: true,
  data: { trackId: "cgm", fireAt: "2027-01-18T08:00:00.000Z" },
};
const RESPONSE = { notification: { request: { content: CONTENT } } };

let scheduler;
beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = "ios";
  scheduler = createExpoNotificationScheduler();
});

it("schedules with a date trigger on the reminder channel", async () => {
  await scheduler.scheduleNotification(REQUEST);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: CONTENT,
    trigger: { type: "date", date: new Date("2027-01-18T08:00:00.000Z"), channelId: "site-changes" },
  });
});

it("reads a pending notification from its content", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: "id-1", content: CONTENT },
  ]);

  expect(await scheduler.getScheduledNotifications()).toEqual([{ ...REQUEST, notificationId: "id-1" }]);
});

it("cancels by notification id", async () => {
  await scheduler.cancelNotification("id-1");

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("id-1");
});

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [
    { granted: false, canAskAgain: true, ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL } },
    "granted",
  ],
  [{ granted: false, canAskAgain: true, status: "denied" }, "undetermined"],
  [{ granted: false, canAskAgain: false, status: "denied" }, "denied"],
])("converts the permission %j to %s", async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await scheduler.getPermission()).toBe(expected);
});

it("requests permission for alerts with sound", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await scheduler.requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

it("creates the Android channel before the permission request", async () => {
  Platform.OS = "android";
  Notifications.requestPermissionsAsync.mockRejectedValue(new Error("Request reached"));

  await expect(scheduler.requestPermission()).rejects.toThrow("Request reached");

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("site-changes", {
    name: "Site change reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
});

it("displays a notification in the foreground", async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

it("reports a tap while the app is running", () => {
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);

  expect(listener.mock.calls).toEqual([["cgm"]]);
});

it("reports the tap that launched the app only once", () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  scheduler.subscribeToTaps(listener);
  scheduler.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([["cgm"]]);
});
