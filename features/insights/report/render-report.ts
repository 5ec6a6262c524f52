import type { PlacementEntry } from "@/features/placements/api/get-placements";
import type { BodyFigure } from "@/features/sites/sites.types";
import { MEDICAL_NOTICE, MEDICAL_NOTICE_TITLE } from "@/shared/constants/messages";
import { formatInstant } from "@/shared/utils/date-format";
import type { Instant } from "@/shared/utils/instant";

import type { Insights } from "../insights.types";

import { renderPlacementTable } from "./render-placement-table";
import { renderTrackSummary } from "./render-track-summary";
import { REPORT_STYLES } from "./report-styles";

export type TrackReport = { insights: Insights; placements: PlacementEntry[] };

type Report = { tracks: TrackReport[]; figure: BodyFigure; since: Instant | null; now: Instant };

/** A self-contained HTML document. Its content security policy forbids every request. */
export function renderReport({ tracks, figure, since, now }: Report): string {
  const today = formatInstant(now, "date");
  const period =
    since === null ? `All placements up to ${today}` : `${formatInstant(since, "date")} to ${today}`;
  const tables = tracks
    .map(({ insights, placements }) => renderPlacementTable(insights.track.id, placements, now))
    .join("");
  return `<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>Site rotation report</title>
        <style>${REPORT_STYLES}</style>
      </head>
      <body>
        <header class="spaced">
          <h1>Site rotation report</h1>
          <span class="secondary">Fallow · ${period}</span>
        </header>
        ${tracks.map(({ insights }) => renderTrackSummary(insights, figure)).join("")}
        <p class="secondary">The maps show times used. The wearer's left is on the left in both views.</p>
        <p class="secondary"><strong>${MEDICAL_NOTICE_TITLE}.</strong> ${MEDICAL_NOTICE}</p>
        ${tables === "" ? "" : `<section class="placements">${tables}</section>`}
      </body>
    </html>`;
}
