import { formatLongDuration, formatShortDuration } from "./text-format";

describe.each([
  [0, "0m", "0 minutes"],
  [59.9, "59m", "59 minutes"],
  [60, "1h", "1 hour"],
  [1440, "1d", "1 day"],
  [3239, "2d 5h", "2 days, 5 hours"],
])("a duration of %d minutes", (minutes, expectedShort, expectedLong) => {
  it(`has the short form ${expectedShort}`, () => {
    expect(formatShortDuration(minutes * 60_000)).toBe(expectedShort);
  });

  it(`has the long form ${expectedLong}`, () => {
    expect(formatLongDuration(minutes * 60_000)).toBe(expectedLong);
  });
});
