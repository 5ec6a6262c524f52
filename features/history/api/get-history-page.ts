import { startOfMonth } from "date-fns/startOfMonth";

import { ORDER_NEWEST_FIRST } from "@/features/placements/placements.sql";
import type { Placement } from "@/features/placements/placements.types";
import type { SqlReader } from "@/shared/database/database.types";
import type { Instant } from "@/shared/utils/instant";

import { createFilterCondition, joinConditions } from "../history-filter.sql";
import type { HistoryFilter, HistoryPage } from "../history.types";

import { getMonthSummaries } from "./get-month-summaries";

/** `cursor` is the last placement of the previous page. */
type PageRequest = { limit: number; cursor?: Placement };

function getMonthStart(placement: Placement): Instant {
  return startOfMonth(placement.placedAt).toISOString();
}

export async function getHistoryPage(
  reader: SqlReader,
  filter: HistoryFilter,
  { limit, cursor }: PageRequest,
): Promise<HistoryPage> {
  const conditions = [createFilterCondition(filter)];
  if (cursor) {
    conditions.push({
      sql: "(placedAt, createdAt, id) < (?, ?, ?)",
      parameters: [cursor.placedAt, cursor.createdAt, cursor.id],
    });
  }
  const { sql, parameters } = joinConditions(conditions);
  const rows = await reader.getAllAsync<Placement>(
    `SELECT * FROM placementHistory WHERE ${sql} ${ORDER_NEWEST_FIRST} LIMIT ?`,
    [...parameters, limit + 1],
  );

  const placements = rows.slice(0, limit);
  const monthStarts = placements.map(getMonthStart);
  const summaries = await getMonthSummaries(reader, filter, [...new Set(monthStarts)]);
  const items = placements.map((placement, index) => {
    const previousMonthStart = monthStarts[index - 1] ?? (cursor && getMonthStart(cursor));
    if (monthStarts[index] === previousMonthStart) return { placement, month: null };
    return {
      placement,
      month: summaries.find(({ monthStart }) => monthStart === monthStarts[index]) ?? null,
    };
  });
  return { filter, items, hasMore: rows.length > limit };
}
