import { createDefaultTrack } from "@/features/tracks/tracks.utils";
import { addDuration, HOUR_MS } from "@/shared/utils/instant";

import { getTrackReminders } from "./reminders.utils";

/** Times without an offset are local. */
function parseLocalTime(text) {
  return new Date(text).toISOString();
}

function getRemindersForDueTime(dueTime, settings, now = "2026-01-01T00:00:00.000Z") {
  const placedAt = addDuration(parseLocalTime(dueTime), -72 * HOUR_MS);
  return getTrackReminders({ ...createDefaultTrack("pump"), ...settings }, placedAt, now);
}

function getEveningFireTime(dueTime, reminderLeadHours = 0) {
  const reminders = getRemindersForDueTime(dueTime, { eveningReminderOn: true, reminderLeadHours });
  return reminders.find(({ title }) => title === "Pump site change due overnight")?.fireAt;
}

it.each([
  [0, "2027-01-10T12:00", "Pump site change due now"],
  [1, "2027-01-10T11:00", "Pump site change due in 1 hour"],
  [12, "2027-01-10T00:00", "Pump site change due in 12 hours"],
])("returns one reminder for a lead of %i hours", (reminderLeadHours, fireTime, title) => {
  expect(getRemindersForDueTime("2027-01-10T12:00", { reminderLeadHours })).toEqual([
    { trackId: "pump", fireAt: parseLocalTime(fireTime), title, body: "Tap to choose your next site." },
  ]);
});

it("omits a fire time that is not in the future", () => {
  expect(getRemindersForDueTime("2027-01-10T12:00", {}, parseLocalTime("2027-01-10T10:00"))).toEqual([]);
});

it("adds the overdue reminder 2 hours after the due time", () => {
  const reminders = getRemindersForDueTime("2027-01-10T12:00", { overdueReminderOn: true });

  expect(reminders[1]).toMatchObject({
    fireAt: parseLocalTime("2027-01-10T14:00"),
    title: "Pump site change was due 2 hours ago",
  });
});

it.each([
  ["2027-01-10T22:00", "2027-01-10T19:00"],
  ["2027-01-11T03:00", "2027-01-10T19:00"],
  ["2027-01-11T07:00", "2027-01-10T19:00"],
  ["2027-03-14T05:00", "2027-03-13T19:00"],
  ["2026-11-01T05:00", "2026-10-31T19:00"],
])("for a due time of %s, adds the evening reminder at %s", (dueTime, expected) => {
  expect(getEveningFireTime(dueTime)).toBe(parseLocalTime(expected));
});

it.each(["2027-01-10T21:59", "2027-01-11T07:01"])(
  "omits the evening reminder for a due time of %s",
  (dueTime) => {
    expect(getEveningFireTime(dueTime)).toBeUndefined();
  },
);

it.each([7, 8, 9])("omits the evening reminder within an hour of a %i-hour lead", (leadHours) => {
  expect(getEveningFireTime("2027-01-11T03:00", leadHours)).toBeUndefined();
});
