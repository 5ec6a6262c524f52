import { addMonths } from "date-fns/addMonths";

import type { SqlReader } from "@/shared/database/database.types";
import type { Instant } from "@/shared/utils/instant";

import { createFilterCondition } from "../history-filter.sql";
import type { HistoryFilter, MonthSummary } from "../history.types";

export function getMonthSummaries(
  reader: SqlReader,
  filter: HistoryFilter,
  monthStarts: Instant[],
): Promise<MonthSummary[]> {
  const condition = createFilterCondition(filter);
  const months = monthStarts.map((start) => ({ start, end: addMonths(start, 1).toISOString() }));
  return reader.getAllAsync<MonthSummary>(
    `SELECT month.value ->> 'start' AS monthStart, (
       SELECT count(*) FROM placements
       WHERE ${condition.sql} AND placedAt >= month.value ->> 'start' AND placedAt < month.value ->> 'end'
     ) AS placementCount
     FROM json_each(?) AS month`,
    [...condition.parameters, JSON.stringify(months)],
  );
}
