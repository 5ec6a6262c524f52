import type { Database } from "@/shared/database/database.types";
import type { SyncFailure, SyncStore } from "@/shared/services/sync-store.types";

import { RECORD_FORMAT_VERSION } from "../sync-record.schema";
import { createSyncFailure, SyncError } from "../sync.utils";

import { getCheckpoint } from "./get-checkpoint";
import { isSyncEnabled } from "./is-sync-enabled";
import { pullRemoteRecords } from "./pull-remote-records";
import { pushPendingRecords } from "./push-pending-records";
import { resetCheckpoint } from "./reset-checkpoint";
import { saveSyncResult } from "./save-sync-result";

async function exchangeRecords(database: Database, store: SyncStore): Promise<SyncFailure | null> {
  const checkpoint = await getCheckpoint(database);
  if (checkpoint?.zoneState === "deleted") return createSyncFailure("zoneDeleted");

  const status = await store.getStatus();
  if (status.state !== "on") return status;
  if (checkpoint) {
    if (checkpoint.accountId !== status.accountId) return createSyncFailure("accountChanged");
    if (checkpoint.formatVersion !== RECORD_FORMAT_VERSION) await resetCheckpoint(database, checkpoint);
  }

  await pullRemoteRecords(database, store, status.accountId);
  await pushPendingRecords(database, store, status.accountId);
  return null;
}

function convertError(error: unknown): SyncFailure {
  return error instanceof SyncError ? error.failure : createSyncFailure("unknown");
}

/** Runs one sync and stores its status. Resolves to the failure or null. Calls must not overlap. */
export async function runSync(database: Database, store: SyncStore): Promise<SyncFailure | null> {
  try {
    if (!(await isSyncEnabled(database))) return null;
    const failure = await exchangeRecords(database, store).catch(convertError);
    await saveSyncResult(database, failure);
    return failure;
  } catch (databaseError) {
    // The status cannot be stored either, so the previous one stays.
    return convertError(databaseError);
  }
}
