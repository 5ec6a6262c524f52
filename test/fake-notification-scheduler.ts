import { InMemoryNotificationScheduler } from "@/dev/stand-ins/in-memory-notification-scheduler";

/** Records its calls, and rejects a past `fireAt` as iOS does. */
export function createFakeNotificationScheduler(permission = "granted") {
  const scheduler = new InMemoryNotificationScheduler();
  scheduler.permission = permission;
  jest.spyOn(scheduler, "requestPermission");
  jest.spyOn(scheduler, "scheduleNotification");
  jest.spyOn(scheduler, "cancelNotification");
  return scheduler;
}

export function getFireTimes(scheduler) {
  return scheduler.notifications.map(({ fireAt }) => fireAt).sort();
}
