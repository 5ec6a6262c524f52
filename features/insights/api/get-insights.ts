import { ORDER_NEWEST_FIRST, ORDER_OLDEST_FIRST } from "@/features/placements/placements.sql";
import { SITE_IDS } from "@/features/sites/catalogue";
import { getTrack } from "@/features/tracks/api/get-track";
import type { TrackId } from "@/features/tracks/tracks.types";
import type { SqlReader } from "@/shared/database/database.types";
import { getRequiredRow } from "@/shared/database/get-required-row";
import type { Instant } from "@/shared/utils/instant";

import type { Insights, WearInterval } from "../insights.types";
import { computeInsights, type EarlierRemovals } from "../insights.utils";

/** One JSON value, because converting each row separately takes longer than the query. */
const INTERVALS_SQL = `
  SELECT json_group_array(json_object('siteId', siteId, 'placedAt', placedAt, 'removedAt', removedAt)) AS json
  FROM (
    SELECT siteId, placedAt, removedAt FROM placementHistory
    WHERE trackId = ? AND placedAt >= ? ${ORDER_OLDEST_FIRST}
  )`;

const EARLIER_REMOVALS_SQL = `
  SELECT value AS siteId, (
    SELECT removedAt FROM placementHistory
    WHERE trackId = ? AND siteId = value AND placedAt < ? ${ORDER_NEWEST_FIRST} LIMIT 1
  ) AS removedAt
  FROM json_each(?)`;

/** A null `since` covers all time. */
export async function getInsights(
  reader: SqlReader,
  trackId: TrackId,
  since: Instant | null,
): Promise<Insights> {
  const parameters = [trackId, since ?? ""];
  const { json } = await getRequiredRow<{ json: string }>(reader, INTERVALS_SQL, parameters);
  const intervals: WearInterval[] = JSON.parse(json);
  const earlierRemovals = await reader.getAllAsync<EarlierRemovals[number]>(EARLIER_REMOVALS_SQL, [
    ...parameters,
    JSON.stringify(SITE_IDS),
  ]);
  return computeInsights(await getTrack(reader, trackId), intervals, earlierRemovals);
}
