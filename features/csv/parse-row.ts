import { isSameDay } from "date-fns/isSameDay";

import { validatePlacement } from "@/features/placements/placements.validation";
import type { TrackId } from "@/features/tracks/tracks.types";
import type { Instant } from "@/shared/utils/instant";
import { collapseWhitespace } from "@/shared/utils/text-format";

import type { CsvRow, DateOrder, ParsedRow, RowError } from "./csv.types";
import { type ParsedDateTime, parseDateTime } from "./parse-date-time";
import { getSiteName, normalizeSiteName } from "./site-names";

const TRACK_ID_BY_DEVICE = new Map<string, TrackId>([
  ["pump", "pump"],
  ["insulin pump", "pump"],
  ["pod", "pump"],
  ["cgm", "cgm"],
  ["sensor", "cgm"],
]);

const EXPECTED_DATE: Record<DateOrder, string> = {
  dayFirst: "a date like 2026-12-31 or 31/12/2026",
  monthFirst: "a date like 2026-12-31 or 12/31/2026",
};

const SURPLUS_CELLS_CAUSE =
  "It has more values than the header. Put text that contains the separator in quotation marks.";

function describeInvalidCell(columnTitle: string, cell: string, expectation: string): string {
  return cell === "" ? `${columnTitle} is empty` : `${columnTitle} “${cell}” isn't ${expectation}`;
}

/** The default time of a removal on the day of the placement is never before the placement. */
function getRemovalTime({ instant, hasTime }: ParsedDateTime, placedAt: Instant): Instant {
  return !hasTime && instant < placedAt && isSameDay(instant, placedAt) ? placedAt : instant;
}

function validateRow(row: ParsedRow, now: Instant): ParsedRow | RowError {
  const { rowNumber } = row;
  const errors = validatePlacement(row, now);
  if (errors.placedAt) return { rowNumber, cause: `Placed: ${errors.placedAt}` };
  if (errors.manualRemovedAt) return { rowNumber, cause: `Removed: ${errors.manualRemovedAt}` };
  if (errors.note) return { rowNumber, cause: errors.note };
  return row;
}

export function parseRow(row: CsvRow, dateOrder: DateOrder, now: Instant): ParsedRow | RowError {
  const { rowNumber, note } = row;
  if (row.hasSurplusCells) return { rowNumber, cause: SURPLUS_CELLS_CAUSE };

  const trackId = TRACK_ID_BY_DEVICE.get(collapseWhitespace(row.device).toLowerCase());
  if (!trackId) return { rowNumber, cause: describeInvalidCell("Device", row.device, "Pump or CGM") };
  if (row.site === "") return { rowNumber, cause: "Site is empty" };

  const placed = parseDateTime(row.placed, dateOrder, now);
  if (!placed) {
    return { rowNumber, cause: describeInvalidCell("Placed", row.placed, EXPECTED_DATE[dateOrder]) };
  }
  const removed = parseDateTime(row.removed, dateOrder, now);
  if (!removed && row.removed !== "") {
    return { rowNumber, cause: describeInvalidCell("Removed", row.removed, EXPECTED_DATE[dateOrder]) };
  }

  const siteName = getSiteName(row);
  const parsedRow = {
    rowNumber,
    trackId,
    siteName,
    normalizedSiteName: normalizeSiteName(siteName),
    placedAt: placed.instant,
    hasPlacedTime: placed.hasTime,
    manualRemovedAt: removed && getRemovalTime(removed, placed.instant),
    hasRemovedTime: removed?.hasTime ?? false,
    note,
  };
  return validateRow(parsedRow, now);
}
