import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";
import { getCalendars, getLocales } from "expo-localization";

import type { Instant } from "./instant";

const DATE_STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  date: { year: "numeric", month: "short", day: "numeric" },
  monthDay: { month: "short", day: "numeric" },
  monthYear: { year: "numeric", month: "long" },
  weekday: { weekday: "long" },
  weekdayDate: { weekday: "short", month: "short", day: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const formatterCache = new Map<DateStyle, Intl.DateTimeFormat>();

function createFormatter(style: DateStyle): Intl.DateTimeFormat {
  const [{ languageTag }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  const options: Intl.DateTimeFormatOptions = { ...DATE_STYLES[style] };
  if (uses24hourClock !== null) options.hourCycle = uses24hourClock ? "h23" : "h12";
  if (uses24hourClock && options.hour) options.hour = "2-digit";
  return new Intl.DateTimeFormat(languageTag, options);
}

/** A formatter keeps the zone, locale and hour cycle of its creation; these can change in the background. */
export function clearDateFormatterCache(): void {
  formatterCache.clear();
}

/** Formats in the device's zone, locale and hour cycle. */
export function formatInstant(instant: Instant, style: DateStyle): string {
  const formatter = formatterCache.get(style) ?? createFormatter(style);
  formatterCache.set(style, formatter);
  return formatter.format(new Date(instant));
}

/** "today", "tomorrow", "yesterday", a weekday within the next six days, or a date. */
export function formatRelativeDay(instant: Instant, now: Instant): string {
  const dayOffset = differenceInCalendarDays(instant, now);
  if (dayOffset === 0) return "today";
  if (dayOffset === 1) return "tomorrow";
  if (dayOffset === -1) return "yesterday";
  if (dayOffset > 1 && dayOffset < 7) return formatInstant(instant, "weekday");
  return formatInstant(instant, isSameYear(instant, now) ? "monthDay" : "date");
}

/** "tomorrow, 8:30 AM". */
export function formatRelativeDayAndTime(instant: Instant, now: Instant): string {
  return `${formatRelativeDay(instant, now)}, ${formatInstant(instant, "time")}`;
}
