import { getWearStatus } from "./wear-status.utils";

it.each([
  ["2027-01-03T17:59:00.000Z", "active"],
  ["2027-01-03T18:00:00.000Z", "dueSoon"],
  ["2027-01-04T00:00:00.000Z", "dueSoon"],
  ["2027-01-04T00:01:00.000Z", "overdue"],
])("at %s, a placement due on January 4 is %s", (now, expected) => {
  expect(getWearStatus("2027-01-01T00:00:00.000Z", 72, now).state).toBe(expected);
});

it("reports zero progress when the clock is earlier than placedAt", () => {
  expect(getWearStatus("2027-01-01T00:00:00.000Z", 72, "2026-12-25T00:00:00.000Z").progress).toBe(0);
});
