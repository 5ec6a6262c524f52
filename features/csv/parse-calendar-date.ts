import { isExists } from "date-fns/isExists";

import type { DateOrder } from "./csv.types";

export type CalendarDate = { year: number; monthIndex: number; day: number };

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(" ");
/** "26-12-20" is written with the year first or last, depending on the country. */
const UNCLEAR_YEAR_POSITION = /^\d{2}-\d{2}-\d{2}$/;

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)(?: of)?/;
const COMPACT_ISO_DATE = /^(\d{4})(\d{2})(\d{2})$/;

function splitDate(text: string): string[] {
  const separated = text
    .replace(WEEKDAY_PREFIX, "")
    .replace(ORDINAL_SUFFIX, "$1")
    .replace(COMPACT_ISO_DATE, "$1-$2-$3");
  return separated.match(/\d+|[^\d\s,./-]+/g) ?? [];
}

function isNumeric(token: string): boolean {
  return /^\d+$/.test(token);
}

/** -1 for an unknown month name. */
function parseMonthIndex(token: string): number {
  if (isNumeric(token)) return Number(token) - 1;
  return token.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(token));
}

function createDate(yearToken: string, monthToken: string, dayToken: string): CalendarDate | null {
  const year = Number(yearToken.length === 2 ? `20${yearToken}` : yearToken);
  const date = { year, monthIndex: parseMonthIndex(monthToken), day: Number(dayToken) };
  const isYearValid = yearToken.length === 2 || yearToken.length === 4;
  return isYearValid && isExists(date.year, date.monthIndex, date.day) ? date : null;
}

/** `text` is in lower case. `dateOrder` applies only to a numeric date that ends with its year. */
export function parseCalendarDate(text: string, dateOrder: DateOrder): CalendarDate | null {
  if (UNCLEAR_YEAR_POSITION.test(text)) return null;
  const [first, second, third, ...rest] = splitDate(text);
  if (!first || !second || !third || rest.length > 0) return null;
  if (!isNumeric(first)) return createDate(third, first, second);
  if (first.length === 4) return createDate(first, second, third);
  if (!isNumeric(second) || dateOrder === "dayFirst") return createDate(third, second, first);
  return createDate(third, first, second);
}
