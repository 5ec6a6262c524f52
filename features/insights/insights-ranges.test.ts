import { getRangeStart, INSIGHTS_RANGES } from "./insights-ranges";

it("starts each range its number of days before now", () => {
  expect(
    INSIGHTS_RANGES.map((range) => [range.label, getRangeStart(range, "2027-01-08T00:00:00.000Z")]),
  ).toEqual([
    ["30 days", "2026-12-09T00:00:00.000Z"],
    ["90 days", "2026-10-10T00:00:00.000Z"],
    ["1 year", "2026-01-08T00:00:00.000Z"],
    ["All", null],
  ]);
});
