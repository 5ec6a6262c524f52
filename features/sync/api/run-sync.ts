import type { Database } from "@/shared/database/database.types";
import type { SyncFailure, SyncRecord, SyncStore } from "@/shared/services/sync-store.types";
import { TimeoutError } from "@/shared/utils/reject-after-timeout";

import { RECORD_FORMAT_VERSION } from "../sync-record.schema";
import { createSyncFailure, SyncError } from "../sync.utils";
import { getCheckpoint } from "./get-checkpoint";
import { getPendingPlacements } from "./get-pending-placements";
import { getPendingSettings } from "./get-pending-settings";
import { isSyncEnabled } from "./is-sync-enabled";
import { mergeRemoteRecords } from "./merge-remote-records";
import { resetCheckpoint } from "./reset-checkpoint";
import { writeCheckpoint } from "./write-checkpoint";

/** Each page commits together with its cursor, so an interrupted pull resumes without a gap. */
async function pullAllPages(database: Database, store: SyncStore, accountId: string): Promise<void> {
  let wasReset = false;
  while (await isSyncEnabled(database)) {
    const checkpoint = await getCheckpoint(database);
    const result = await store.pullRecords({
      accountId,
      cursor: checkpoint?.cursor ?? null,
      canCreateZone: !checkpoint?.hasSeenZone,
    });

    if (result.kind === "reset") {
      if (wasReset) throw new SyncError(createSyncFailure("unavailable"));
      wasReset = true;
      await resetCheckpoint(database, { accountId, hasSeenZone: !result.needsNewZone });
      continue;
    }

    await database.runTransaction(result.records.length > 0 ? "merge" : "metadata", async (transaction) => {
      await mergeRemoteRecords(transaction, result.records);
      await writeCheckpoint(transaction, { accountId, cursor: result.cursor, hasSeenZone: true });
    });
    if (!result.hasMore) return;
  }
}

/** Makes one pass over the pending rows. A refused record stays pending and does not block the others. */
async function pushPendingRecords(database: Database, store: SyncStore, accountId: string): Promise<void> {
  let refusedCount = 0;

  async function pushBatch(records: SyncRecord[]): Promise<void> {
    const winners = await store.pushRecords(accountId, records);
    await database.runTransaction("merge", (transaction) => mergeRemoteRecords(transaction, winners));
    refusedCount += records.length - winners.length;
  }

  const settings = await database.runRead(getPendingSettings);
  if (settings.length > 0 && (await isSyncEnabled(database))) await pushBatch(settings);

  let afterId = "";
  while (await isSyncEnabled(database)) {
    const placements = await getPendingPlacements(database, afterId);
    const lastPlacement = placements.at(-1);
    if (!lastPlacement) break;
    await pushBatch(placements);
    afterId = lastPlacement.id;
  }
  if (refusedCount > 0) throw new SyncError(createSyncFailure("unknown"));
}

/** Pulls every page, then pushes. Resolves to null on success, and never rejects. Calls must not overlap. */
export async function runSync(database: Database, store: SyncStore): Promise<SyncFailure | null> {
  try {
    if (!(await isSyncEnabled(database))) return null;
    const status = await store.getStatus();
    if (status.state !== "on") return status;

    const checkpoint = await getCheckpoint(database);
    if (checkpoint && checkpoint.accountId !== status.accountId) return createSyncFailure("accountChanged");
    if (checkpoint && checkpoint.formatVersion !== RECORD_FORMAT_VERSION) {
      await resetCheckpoint(database, checkpoint);
    }

    await pullAllPages(database, store, status.accountId);
    await pushPendingRecords(database, store, status.accountId);
    return null;
  } catch (error) {
    if (error instanceof SyncError) return error.failure;
    return createSyncFailure(error instanceof TimeoutError ? "offline" : "unknown");
  }
}
