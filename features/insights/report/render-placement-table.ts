import escapeHtml from "escape-html";

import type { PlacementEntry } from "@/features/placements/api/get-placements";
import { getWearMs } from "@/features/placements/placements.utils";
import { getSite } from "@/features/sites/catalogue";
import type { TrackId } from "@/features/tracks/tracks.types";
import { TRACK_LABELS } from "@/features/tracks/tracks.utils";
import { formatInstant } from "@/shared/utils/date-format";
import type { Instant } from "@/shared/utils/instant";
import { formatShortDuration } from "@/shared/utils/text-format";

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
  const rows = placements.map((placement) => renderRow(placement, now)).reverse();
  return `
    <h2>${TRACK_LABELS[trackId]} placements</h2>
    <table>
      <thead><tr><th>Date</th><th>Time</th><th>Site</th><th>Worn for</th><th>Note</th></tr></thead>
      <tbody>${rows.join("")}</tbody>
    </table>`;
}
