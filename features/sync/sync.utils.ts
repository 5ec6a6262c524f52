import type { SyncFailure, SyncFailureCause } from "@/shared/services/sync-store.types";
import type { Instant } from "@/shared/utils/instant";

/** Records per page and per push. CloudKit's limit is 400. */
export const SYNC_BATCH_SIZE = 100;

export class SyncError extends Error {
  constructor(readonly failure: SyncFailure) {
    super(`Sync failed with cause "${failure.cause}"`);
  }
}

export function createSyncFailure(cause: SyncFailureCause, retryAfterMs?: number): SyncFailure {
  const state = cause === "unsupported" || cause === "noAccount" ? "off" : "error";
  return { state, cause, retryAfterMs };
}

/** The merge rule: the greater `updatedAt` wins, and the remote copy wins a tie. */
export function isLocalNewer(localUpdatedAt: Instant, remoteUpdatedAt: Instant): boolean {
  return localUpdatedAt > remoteUpdatedAt;
}

/** Unique across record types, as CloudKit requires of a record name. */
export function getRecordName({ type, id }: { type: string; id: string }): string {
  return `${type}_${id}`;
}
