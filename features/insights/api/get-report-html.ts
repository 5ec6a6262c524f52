import { getPlacements } from "@/features/placements/api/get-placements";
import { getPreferences } from "@/features/preferences/api/get-preferences";
import { BODY_FIGURES } from "@/features/sites/body-figures";
import { getTracks } from "@/features/tracks/api/get-tracks";
import { getEnabledTracks } from "@/features/tracks/tracks.utils";
import type { SqlReader } from "@/shared/database/database.types";
import type { Instant } from "@/shared/utils/instant";

import { getRangeStart } from "../insights-ranges";
import type { InsightsRange } from "../insights.types";
import { renderReport, type TrackReport } from "../report/render-report";

import { getInsights } from "./get-insights";

export async function getReportHtml(reader: SqlReader, range: InsightsRange, now: Instant): Promise<string> {
  const since = getRangeStart(range, now);
  const tracks: TrackReport[] = [];
  for (const { id } of getEnabledTracks(await getTracks(reader))) {
    tracks.push({
      insights: await getInsights(reader, id, since),
      placements: await getPlacements(reader, id, since),
    });
  }
  const { bodyFigureId } = await getPreferences(reader);
  return renderReport({ tracks, figure: BODY_FIGURES[bodyFigureId], since, now });
}
