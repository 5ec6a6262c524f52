import type { Database } from "@/shared/database/database.types";
import type { SyncRecord, SyncStore } from "@/shared/services/sync-store.types";

import { parseJournalRecords } from "../sync-record.schema";
import { createSyncFailure, getRecordName, isLocalNewer, SyncError } from "../sync.utils";

import { getPendingPlacements } from "./get-pending-placements";
import { getPendingSettings } from "./get-pending-settings";
import { isSyncEnabled } from "./is-sync-enabled";
import { mergeRemoteRecords } from "./merge-remote-records";

/** Why some records of a batch stay pending. */
type RefusalCause = "quotaExceeded" | "unknown";

/** The records that were refused, lost a save conflict to an older copy, or have an unreadable winner. */
function findUnresolvedRecords(records: SyncRecord[], winners: SyncRecord[]): SyncRecord[] {
  const winnersByName = new Map(
    parseJournalRecords(winners).map((winner) => [getRecordName(winner), winner]),
  );
  return records.filter((record) => {
    const winner = winnersByName.get(getRecordName(record));
    return !winner || isLocalNewer(record.content.updatedAt, winner.content.updatedAt);
  });
}

/** Makes one pass over the pending rows. A refused record stays pending and does not block the others. */
export async function pushPendingRecords(
  database: Database,
  store: SyncStore,
  accountId: string,
): Promise<void> {
  const refusalCauses: RefusalCause[] = [];

  async function pushAndMerge(records: SyncRecord[]): Promise<SyncRecord[]> {
    if (records.length === 0 || !(await isSyncEnabled(database))) return [];
    const winners = await store.pushRecords(accountId, records);
    await database.runTransaction("merge", (transaction) => mergeRemoteRecords(transaction, winners));
    return findUnresolvedRecords(records, winners);
  }

  async function pushWithOneRetry(records: SyncRecord[]): Promise<void> {
    try {
      const recordsToRetry = await pushAndMerge(records);
      const unresolvedRecords = await pushAndMerge(recordsToRetry);
      if (unresolvedRecords.length > 0) refusalCauses.push("unknown");
    } catch (error) {
      // A full iCloud refuses new records, but a later batch may hold tombstones that free space.
      if (!(error instanceof SyncError) || error.failure.cause !== "quotaExceeded") throw error;
      refusalCauses.push("quotaExceeded");
    }
  }

  await pushWithOneRetry(await database.runRead(getPendingSettings));
  let batch = await getPendingPlacements(database, 0);
  while (batch) {
    await pushWithOneRetry(batch.records);
    batch = await getPendingPlacements(database, batch.lastRowId);
  }

  const [refusalCause] = refusalCauses;
  if (refusalCause) throw new SyncError(createSyncFailure(refusalCause));
}
