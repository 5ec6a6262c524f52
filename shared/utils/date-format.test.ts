import { getCalendars } from "expo-localization";

import { clearDateFormatterCache, formatInstant, formatRelativeDay } from "./date-format";

it.each([
  ["2027-01-09T04:59:00.000Z", "today"],
  ["2027-01-09T05:00:00.000Z", "tomorrow"],
  ["2027-01-07T12:00:00.000Z", "yesterday"],
  ["2027-01-14T12:00:00.000Z", "Thursday"],
  ["2027-01-15T12:00:00.000Z", "Jan 15"],
  ["2026-12-30T12:00:00.000Z", "Dec 30, 2026"],
])("formats the local day of %s as %s", (instant, expected) => {
  expect(formatRelativeDay(instant, "2027-01-08T18:30:00.000Z")).toBe(expected);
});

it("follows the device's 24-hour setting in a 12-hour locale", () => {
  getCalendars.mockReturnValueOnce([{ uses24hourClock: true }]);
  clearDateFormatterCache();

  expect(formatInstant("2027-01-08T18:30:00.000Z", "time")).toBe("13:30");
});
