import { createFakeNotificationScheduler, getFireTimes } from "@/test/fake-notification-scheduler";
import { createTestDatabase, getTableRows, insertTestPlacement } from "@/test/test-database";

import { reconcileReminders } from "./reconcile-reminders";

const FIRE_AT = "2027-01-11T16:30:00.000Z";

let database, scheduler;
beforeEach(async () => {
  database = createTestDatabase();
  scheduler = createFakeNotificationScheduler();
  await insertTestPlacement(database);
  await reconcileReminders(database, scheduler);
});

it("records the notification in the scheduledReminders table", async () => {
  const [{ notificationId }] = scheduler.notifications;

  expect(await getTableRows(database, "scheduledReminders")).toEqual([
    { notificationId, trackId: "pump", fireAt: FIRE_AT },
  ]);
});

it("does not reschedule an unchanged reminder", async () => {
  await reconcileReminders(database, scheduler);

  expect(scheduler.scheduleNotification).toHaveBeenCalledTimes(1);
});

it("schedules again on a device restored from a backup", async () => {
  const newDeviceScheduler = createFakeNotificationScheduler();

  await reconcileReminders(database, newDeviceScheduler);

  expect(getFireTimes(newDeviceScheduler)).toEqual([FIRE_AT]);
});

it("cancels a duplicate notification", async () => {
  await scheduler.scheduleNotification(scheduler.notifications[0]);

  await reconcileReminders(database, scheduler);

  expect(getFireTimes(scheduler)).toEqual([FIRE_AT]);
});

it("cancels every notification after permission is revoked", async () => {
  scheduler.permission = "denied";

  await reconcileReminders(database, scheduler);

  expect(getFireTimes(scheduler)).toEqual([]);
});

it("schedules the CGM reminder when the pump reminder is rejected", async () => {
  await insertTestPlacement(database, { trackId: "cgm" });
  scheduler.notifications = [];
  scheduler.scheduleNotification.mockRejectedValueOnce(new Error("Scheduling failed"));

  await reconcileReminders(database, scheduler);

  expect(scheduler.notifications).toMatchObject([{ trackId: "cgm" }]);
});
