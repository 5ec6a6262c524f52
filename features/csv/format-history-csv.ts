import { formatISO } from "date-fns/formatISO";
import { unparse } from "papaparse";

import type { PlacementEntry } from "@/features/placements/api/get-placements";
import { getRegion, getSite, SIDE_LABELS } from "@/features/sites/catalogue";
import { TRACK_LABELS } from "@/features/tracks/tracks.utils";
import { getElapsedMs, HOUR_MS } from "@/shared/utils/instant";

import { FORMULA_PATTERN } from "./formula-escape";

const HEADER = ["Device", "Site", "Side", "Region", "Placed", "Removed", "Wear hours", "Note"];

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
    removedAt ? (getElapsedMs(placedAt, removedAt) / HOUR_MS).toFixed(1) : "",
    note,
  ];
}

export function formatHistoryCsv(placements: PlacementEntry[]): string {
  const text = unparse([HEADER, ...placements.map(formatRow)], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
