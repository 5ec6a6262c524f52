import type { Database } from "@/shared/database/database.types";
import type { SyncStore } from "@/shared/services/sync-store.types";

import { createSyncFailure, SyncError } from "../sync.utils";

import { getCheckpoint } from "./get-checkpoint";
import { isSyncEnabled } from "./is-sync-enabled";
import { mergeRemoteRecords } from "./merge-remote-records";
import { resetCheckpoint } from "./reset-checkpoint";
import { writeCheckpoint } from "./write-checkpoint";

/** Each page commits together with its cursor, so an interrupted pull resumes without a gap. */
export async function pullRemoteRecords(
  database: Database,
  store: SyncStore,
  accountId: string,
): Promise<void> {
  let wasReset = false;
  while (await isSyncEnabled(database)) {
    const { cursor = null, zoneState = "unseen" } = (await getCheckpoint(database)) ?? {};
    const result = await store.pullRecords({ accountId, cursor, canCreateZone: zoneState === "unseen" });

    if (result.kind === "reset") {
      if (wasReset) throw new SyncError(createSyncFailure("unknown"));
      wasReset = true;
      await resetCheckpoint(database, { accountId, zoneState: result.needsNewZone ? "unseen" : "seen" });
      continue;
    }

    await database.runTransaction(result.records.length > 0 ? "merge" : "metadata", async (transaction) => {
      await mergeRemoteRecords(transaction, result.records);
      await writeCheckpoint(transaction, { accountId, cursor: result.cursor, zoneState: "seen" });
    });
    if (!result.hasMore) return;
  }
}
