import type { Database } from "@/shared/database/database.types";
import type { SyncFailure } from "@/shared/services/sync-store.types";
import { getCurrentInstant } from "@/shared/utils/instant";

/** A null `failure` is a success. The result of a sync that the user has switched off is discarded. */
export function saveSyncResult(database: Database, failure: SyncFailure | null): Promise<void> {
  return database.runTransaction("metadata", async (transaction) => {
    if (failure?.cause === "zoneDeleted") {
      await transaction.execAsync("UPDATE syncCheckpoint SET zoneState = 'deleted'");
    }
    await transaction.runAsync(
      `UPDATE preferences SET syncState = ?, syncCause = ?, lastSyncAt = coalesce(?, lastSyncAt)
       WHERE syncEnabled = 1`,
      failure ? [failure.state, failure.cause, null] : ["on", null, getCurrentInstant()],
    );
  });
}
