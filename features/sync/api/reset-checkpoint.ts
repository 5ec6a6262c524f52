import type { Database } from "@/shared/database/database.types";
import { EPOCH_INSTANT } from "@/shared/utils/instant";

import type { SyncCheckpoint } from "../sync.types";

import { writeCheckpoint } from "./write-checkpoint";

const SYNCED_TABLES = ["placements", "tracks", "sitePauses", "preferences"];

/** Clears the cursor and marks every non-default row pending, so that the next sync compares everything. */
export function resetCheckpoint(
  database: Database,
  binding: Pick<SyncCheckpoint, "accountId" | "zoneState">,
): Promise<void> {
  return database.runTransaction("metadata", async (transaction) => {
    await writeCheckpoint(transaction, { ...binding, cursor: null });
    await transaction.execAsync("UPDATE preferences SET syncState = 'off', syncCause = 'notChecked'");
    for (const tableName of SYNCED_TABLES) {
      await transaction.runAsync(`UPDATE ${tableName} SET pending = 1 WHERE updatedAt > ?`, [EPOCH_INSTANT]);
    }
  });
}
