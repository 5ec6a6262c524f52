import type { Instant } from "@/shared/utils/instant";

import type { CsvRow, DateOrder } from "./csv.types";
import { parseDateTime } from "./parse-date-time";

/** A cell that is valid in both orders, with its two readings. */
export type AmbiguousDate = { text: string } & Record<DateOrder, Instant>;

export type DateOrderDetection = { dateOrder: DateOrder | null; ambiguousDate: AmbiguousDate | null };

const YEAR_FIRST_PATTERN = /^\d{4}/;

/** A date that is valid in only one order decides the order of the file, unless another contradicts it. */
export function detectDateOrder(rows: CsvRow[], now: Instant): DateOrderDetection {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: AmbiguousDate | null = null;

  for (const text of rows.flatMap(({ placed, removed }) => [placed, removed])) {
    if (text === "" || YEAR_FIRST_PATTERN.test(text)) continue;
    const dayFirst = parseDateTime(text, "dayFirst", now)?.instant;
    const monthFirst = parseDateTime(text, "monthFirst", now)?.instant;
    if (dayFirst && !monthFirst) provenOrders.add("dayFirst");
    if (monthFirst && !dayFirst) provenOrders.add("monthFirst");
    if (dayFirst && monthFirst && dayFirst !== monthFirst) ambiguousDate ??= { text, dayFirst, monthFirst };
  }

  if (ambiguousDate && provenOrders.size !== 1) return { dateOrder: null, ambiguousDate };
  return { dateOrder: provenOrders.has("monthFirst") ? "monthFirst" : "dayFirst", ambiguousDate };
}
