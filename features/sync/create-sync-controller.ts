import type { Database } from "@/shared/database/database.types";
import type { SyncStore } from "@/shared/services/sync-store.types";
import { subscribeToForeground } from "@/shared/utils/app-state";
import { rejectAfterTimeout } from "@/shared/utils/reject-after-timeout";
import { createCoalescedTask, createTaskQueue } from "@/shared/utils/task-queue";

import { rebindAccount } from "./api/rebind-account";
import { runSync } from "./api/run-sync";
import { saveSyncResult } from "./api/save-sync-result";
import type { SyncController } from "./sync.types";

/** Per request, so that a long first sync can finish while it makes progress. */
const REQUEST_TIMEOUT_MS = 30_000;
const EDIT_DEBOUNCE_MS = 2000;

function addRequestTimeouts(store: SyncStore): SyncStore {
  return {
    getStatus: () => rejectAfterTimeout(store.getStatus(), REQUEST_TIMEOUT_MS),
    pullRecords: (request) => rejectAfterTimeout(store.pullRecords(request), REQUEST_TIMEOUT_MS),
    pushRecords: (accountId, records) =>
      rejectAfterTimeout(store.pushRecords(accountId, records), REQUEST_TIMEOUT_MS),
  };
}

/** Decides when `runSync` runs: one at a time, and never during a retry delay that the server has set. */
export function createSyncController(database: Database, syncStore: SyncStore): SyncController {
  const store = addRequestTimeouts(syncStore);
  const enqueueTask = createTaskQueue();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isThrottled = false;

  const requestSync = createCoalescedTask(async () => {
    if (isThrottled) return;
    const failure = await runSync(database, store);
    if (failure?.retryAfterMs) {
      isThrottled = true;
      scheduleSync(failure.retryAfterMs);
    }
    // The status is only informational. If the disk is full, the previous one stays.
    await saveSyncResult(database, failure).catch(() => undefined);
  }, enqueueTask);

  function scheduleSync(delayMs: number): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      isThrottled = false;
      void requestSync();
    }, delayMs);
  }

  return {
    requestSync,
    async rebindAccount() {
      await enqueueTask(() => rebindAccount(database, store));
      await requestSync();
    },
    startAutomaticSync() {
      void requestSync();
      const unsubscribeFromForeground = subscribeToForeground(requestSync);
      const unsubscribeFromWrites = database.subscribeToWrites((kind) => {
        if (kind === "edit" && !isThrottled) scheduleSync(EDIT_DEBOUNCE_MS);
      });
      return () => {
        clearTimeout(timeoutId);
        isThrottled = false;
        unsubscribeFromForeground();
        unsubscribeFromWrites();
      };
    },
  };
}
