import type { TrackId } from "@/features/tracks/tracks.types";
import type { Instant } from "@/shared/utils/instant";
import { collapseWhitespace } from "@/shared/utils/text-format";

import type { CsvRow, DateOrder, ParsedRow, RowError } from "./csv.types";
import { parseDateTime } from "./parse-date-time";
import { getSiteName } from "./site-names";

const TRACK_ID_BY_DEVICE = new Map<string, TrackId>([
  ["pump", "pump"],
  ["insulin pump", "pump"],
  ["pod", "pump"],
  ["cgm", "cgm"],
  ["sensor", "cgm"],
]);

const SURPLUS_CELLS_CAUSE =
  "It has more values than the header. Put text that contains the separator in quotation marks.";

function describeInvalidCell(columnTitle: string, cell: string, expectation: string): string {
  return cell === "" ? `${columnTitle} is empty` : `${columnTitle} “${cell}” isn't ${expectation}`;
}

export function parseRow(row: CsvRow, dateOrder: DateOrder, now: Instant): ParsedRow | RowError {
  const { rowNumber, note } = row;
  if (row.hasSurplusCells) return { rowNumber, cause: SURPLUS_CELLS_CAUSE };

  const trackId = TRACK_ID_BY_DEVICE.get(collapseWhitespace(row.device).toLowerCase());
  if (!trackId) return { rowNumber, cause: describeInvalidCell("Device", row.device, "Pump or CGM") };
  if (row.site === "") return { rowNumber, cause: "Site is empty" };

  const placed = parseDateTime(row.placed, dateOrder, now);
  if (!placed) return { rowNumber, cause: describeInvalidCell("Placed", row.placed, "a readable date") };
  const removed = parseDateTime(row.removed, dateOrder, now);
  if (!removed && row.removed !== "") {
    return { rowNumber, cause: describeInvalidCell("Removed", row.removed, "a readable date") };
  }

  return {
    rowNumber,
    trackId,
    siteName: getSiteName(row),
    placedAt: placed.instant,
    hasTime: placed.hasTime,
    manualRemovedAt: removed?.instant ?? null,
    note,
  };
}
