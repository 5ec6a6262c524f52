import { parseDateTime } from "./parse-date-time";

const NOW = "2027-01-08T14:00:00.000Z";

it.each([
  "2027-01-05T13:30:00-05:00",
  "2027-01-05T18:30:00.000Z",
  "2027-01-06 00:00 +0530",
  "2027-01-05 18:30 UTC",
  "2027-01-05 19:30 GMT+1",
  "2027-01-05 13:30",
  "2027/1/5 1:30 PM",
  "05/01/2027 13:30:00",
  "5.1.2027, 13.30",
  "5/1/27 1:30\u202Fpm",
  "5-Jan-27 13:30",
  "5 JANUARY 2027 1.30 p.m.",
  "Jan 5, 2027 at 1:30 PM",
  "Tuesday, January 5th, 2027 13:30",
])("parses %j", (text) => {
  expect(parseDateTime(text, "dayFirst", NOW)).toEqual({
    instant: "2027-01-05T18:30:00.000Z",
    hasTime: true,
  });
});

it.each([
  ["2027-01-05 12 am", "2027-01-05T05:00:00.000Z"],
  ["2027-01-05 12:00 PM", "2027-01-05T17:00:00.000Z"],
])("parses the hour 12 in %j", (text, expected) => {
  expect(parseDateTime(text, "dayFirst", NOW).instant).toBe(expected);
});

it.each([
  ["a past day", "2026-07-01", "2026-07-01T16:00:00.000Z"],
  ["today before noon", "2027-01-08", NOW],
  ["tomorrow", "2027-01-09", "2027-01-09T17:00:00.000Z"],
])("gives %s without a time its default time", (_description, text, expected) => {
  expect(parseDateTime(text, "dayFirst", NOW)).toEqual({ instant: expected, hasTime: false });
});

it.each([
  "",
  "soon",
  "46392",
  "Jan 5",
  "2027-02-30",
  "2027-13-01",
  "5/1/202",
  "26-12-20",
  "2027-01-05 24:30",
  "2027-01-05 13:61",
  "2027-01-05 13:30 PM",
  "2027-01-05 13:30 CET",
])("returns null for %j", (text) => {
  expect(parseDateTime(text, "dayFirst", NOW)).toBeNull();
});
