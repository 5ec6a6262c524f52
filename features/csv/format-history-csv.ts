import { formatISO } from "date-fns/formatISO";
import { getUnixTime } from "date-fns/getUnixTime";
import { unparse } from "papaparse";

import type { PlacementEntry } from "@/features/placements/api/get-placements";
import { getRegion, getSite, SIDE_LABELS } from "@/features/sites/catalogue";
import { TRACK_LABELS } from "@/features/tracks/tracks.utils";

import { FORMULA_PATTERN } from "./formula-escape";

const HEADER = ["Device", "Site", "Side", "Region", "Placed", "Removed", "Wear hours", "Note"];

const SECONDS_PER_HOUR = 3600;

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";

function formatRow({ trackId, siteId, placedAt, removedAt, note }: PlacementEntry): string[] {
  const site = getSite(siteId);
  return [
    TRACK_LABELS[trackId],
    site.label,
    SIDE_LABELS[site.side],
    getRegion(site.regionId).label,
    formatISO(placedAt),
    removedAt ? formatISO(removedAt) : "",
    removedAt ? ((getUnixTime(removedAt) - getUnixTime(placedAt)) / SECONDS_PER_HOUR).toFixed(1) : "",
    note,
  ];
}

export function formatHistoryCsv(placements: PlacementEntry[]): string {
  const text = unparse([HEADER, ...placements.map(formatRow)], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
