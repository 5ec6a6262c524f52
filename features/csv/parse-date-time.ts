import { isSameDay } from "date-fns/isSameDay";

import type { Instant } from "@/shared/utils/instant";
import { collapseWhitespace } from "@/shared/utils/text-format";

import type { DateOrder } from "./csv.types";
import { type CalendarDate, parseCalendarDate } from "./parse-calendar-date";

export type ParsedDateTime = { instant: Instant; hasTime: boolean };

/** `offsetMinutes` is null for local time. */
type TimeOfDay = { hours: number; minutes: number; seconds: number; offsetMinutes: number | null };

/** "t", a comma, a space or " at ", when followed by a time such as "13:30", "1 pm" or "13.30". */
const TIME_SEPARATOR = /(?:t|,|,? (?:at )?)(?=\d{1,2}(?::\d{2}|(?:\.\d{2})? ?[ap]\.?m|\.\d{2}$))/;
/** Captures hours, minutes, seconds, "a" or "p", and the remaining text. */
const TIME_PATTERN = /^(\d{1,2})(?:[:.]([0-5]\d))?(?::([0-5]\d)(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)? ?(.*)$/;
/** Matches "", "z", "utc", "+05:30" or "gmt+1", and captures sign, hours and minutes. */
const OFFSET_PATTERN = /^(?:z|utc|gmt)?(?:([+-])(1[0-4]|0?\d)(?::?([0-5]\d))?)?$/;

function parseHours(hourText: string | undefined, meridiem: string | undefined): number | null {
  const hours = Number(hourText);
  if (!meridiem) return hours <= 23 ? hours : null;
  if (hours < 1 || hours > 12) return null;
  return (hours % 12) + (meridiem === "p" ? 12 : 0);
}

function parseTimeOfDay(text: string): TimeOfDay | null {
  const timeMatch = TIME_PATTERN.exec(text);
  if (!timeMatch) return null;
  const [, hourText, minuteText = "0", secondText = "0", meridiem, zoneText = ""] = timeMatch;
  const hours = parseHours(hourText, meridiem);
  const offsetMatch = OFFSET_PATTERN.exec(zoneText);
  if (hours === null || !offsetMatch) return null;

  const [, sign, offsetHourText = "0", offsetMinuteText = "0"] = offsetMatch;
  const offsetMinutes = (sign === "-" ? -1 : 1) * (Number(offsetHourText) * 60 + Number(offsetMinuteText));
  return {
    hours,
    minutes: Number(minuteText),
    seconds: Number(secondText),
    offsetMinutes: zoneText === "" ? null : offsetMinutes,
  };
}

function createInstant(
  { year, monthIndex, day }: CalendarDate,
  { hours, minutes, seconds, offsetMinutes }: TimeOfDay,
): Instant {
  if (offsetMinutes === null) return new Date(year, monthIndex, day, hours, minutes, seconds).toISOString();
  return new Date(Date.UTC(year, monthIndex, day, hours, minutes - offsetMinutes, seconds)).toISOString();
}

/** Local noon, or `now` on the morning of that day. */
function createDefaultInstant(date: CalendarDate, now: Instant): Instant {
  const noon = createInstant(date, { hours: 12, minutes: 0, seconds: 0, offsetMinutes: null });
  return noon > now && isSameDay(noon, now) ? now : noon;
}

/** Null if `cell` is not a valid date with an optional time. */
export function parseDateTime(cell: string, dateOrder: DateOrder, now: Instant): ParsedDateTime | null {
  const [dateText = "", timeText, ...rest] = collapseWhitespace(cell).toLowerCase().split(TIME_SEPARATOR);
  const date = parseCalendarDate(dateText, dateOrder);
  if (!date || rest.length > 0) return null;
  if (timeText === undefined) return { instant: createDefaultInstant(date, now), hasTime: false };
  const time = parseTimeOfDay(timeText);
  return time && { instant: createInstant(date, time), hasTime: true };
}
