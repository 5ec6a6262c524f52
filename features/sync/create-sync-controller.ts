import type { Database } from "@/shared/database/database.types";
import type { SyncStore } from "@/shared/services/sync-store.types";
import { subscribeToForeground } from "@/shared/utils/app-state";
import { createCoalescedTask, createTaskQueue } from "@/shared/utils/task-queue";

import { rebindAccount } from "./api/rebind-account";
import { runSync } from "./api/run-sync";
import type { SyncController } from "./sync.types";

const EDIT_DEBOUNCE_MS = 2000;

/** Decides when `runSync` runs: one at a time, and never during a retry delay that the server has set. */
export function createSyncController(
  database: Database,
  store: SyncStore,
  onSyncingChange: (isSyncing: boolean) => void,
): SyncController {
  const enqueueTask = createTaskQueue();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isThrottled = false;

  const requestSync = createCoalescedTask(async () => {
    if (isThrottled) return;
    onSyncingChange(true);
    const failure = await runSync(database, store);
    onSyncingChange(false);
    if (failure?.retryAfterMs) {
      isThrottled = true;
      scheduleSync(failure.retryAfterMs);
    }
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
