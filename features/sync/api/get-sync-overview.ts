import type { SqlReader } from "@/shared/database/database.types";
import { getRequiredRow } from "@/shared/database/get-required-row";

import type { SyncOverview } from "../sync.types";

export async function getSyncOverview(reader: SqlReader): Promise<SyncOverview> {
  const row = await getRequiredRow<Omit<SyncOverview, "syncEnabled"> & { syncEnabled: number }>(
    reader,
    `SELECT syncEnabled, syncState, syncCause, lastSyncAt,
       (SELECT count(*) FROM syncedRows WHERE pending = 1) AS pendingCount
     FROM preferences`,
  );
  if (row.syncEnabled === 0) return { ...row, syncEnabled: false, syncState: "off", syncCause: "disabled" };
  return { ...row, syncEnabled: true };
}
