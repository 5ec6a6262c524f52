import type { SqlReader } from "@/shared/database/database.types";
import { getRequiredRow } from "@/shared/database/get-required-row";

import type { SyncOverview } from "../sync.types";

/** Placements are counted from their index. Through the view, SQLite reads every pending row. */
const PENDING_COUNT_SQL = `
  (SELECT count(*) FROM placements WHERE pending = 1) +
  (SELECT count(*) FROM syncedRows WHERE pending = 1 AND type <> 'Placement')`;

export async function getSyncOverview(reader: SqlReader): Promise<SyncOverview> {
  const row = await getRequiredRow<Omit<SyncOverview, "syncEnabled"> & { syncEnabled: number }>(
    reader,
    `SELECT syncEnabled, syncState, syncCause, lastSyncAt, ${PENDING_COUNT_SQL} AS pendingCount
     FROM preferences`,
  );
  if (row.syncEnabled === 0) return { ...row, syncEnabled: false, syncState: "off", syncCause: "disabled" };
  return { ...row, syncEnabled: true };
}
