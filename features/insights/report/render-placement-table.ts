import escapeHtml from "escape-html";

import type { PlacementEntry } from "@/features/placements/api/get-placements";
import { getWearMs } from "@/features/placements/placements.utils";
import { getSite } from "@/features/sites/catalogue";
import type { TrackId } from "@/features/tracks/tracks.types";
import { TRACK_LABELS } from "@/features/tracks/tracks.utils";
import { formatInstant } from "@/shared/utils/date-format";
import type { Instant } from "@/shared/utils/instant";
import { formatNumber, formatShortDuration } from "@/shared/utils/text-format";

/** Bounds the time and memory of printing. It is 16 years of 3-day wear. */
const MAX_ROW_COUNT = 2000;

const TRUNCATION_NOTICE = `<p class="secondary">The latest ${formatNumber(MAX_ROW_COUNT)} are listed. The CSV export has them all.</p>`;

/** The note is the only text in the report that the user wrote. */
function renderRow(placement: PlacementEntry, now: Instant): string {
  const wearDuration = formatShortDuration(getWearMs(placement, now));
  return `
    <tr>
      <td>${formatInstant(placement.placedAt, "date")}</td>
      <td>${formatInstant(placement.placedAt, "time")}</td>
      <td>${getSite(placement.siteId).label}</td>
      <td>${placement.removedAt === null ? `${wearDuration}, on now` : wearDuration}</td>
      <td class="note">${escapeHtml(placement.note)}</td>
    </tr>`;
}

/** `placements` are oldest first; the table is newest first. */
export function renderPlacementTable(trackId: TrackId, placements: PlacementEntry[], now: Instant): string {
  if (placements.length === 0) return "";
  const rows = placements
    .slice(-MAX_ROW_COUNT)
    .map((placement) => renderRow(placement, now))
    .reverse();
  return `
    <h2>${TRACK_LABELS[trackId]} placements</h2>
    ${placements.length > MAX_ROW_COUNT ? TRUNCATION_NOTICE : ""}
    <table>
      <thead><tr><th>Date</th><th>Time</th><th>Site</th><th>Worn for</th><th>Note</th></tr></thead>
      <tbody>${rows.join("")}</tbody>
    </table>`;
}
