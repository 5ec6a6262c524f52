import type { SqlConnection } from "@/shared/database/database.types";

import { RECORD_FORMAT_VERSION } from "../sync-record.schema";
import type { SyncCheckpoint } from "../sync.types";

export async function writeCheckpoint(
  transaction: SqlConnection,
  { accountId, cursor, zoneState }: Omit<SyncCheckpoint, "formatVersion">,
): Promise<void> {
  await transaction.runAsync(
    "REPLACE INTO syncCheckpoint (id, accountId, cursor, formatVersion, zoneState) VALUES (1, ?, ?, ?, ?)",
    [accountId, cursor, RECORD_FORMAT_VERSION, zoneState],
  );
}
