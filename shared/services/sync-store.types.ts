import type { Instant } from "@/shared/utils/instant";

/** One table row. The store reads only `updatedAt`; the engine validates the rest of `content`. */
export type SyncRecord = { type: string; id: string; content: { updatedAt: Instant } };

export type SyncFailureCause =
  | "unsupported"
  | "noAccount"
  | "restricted"
  | "accountNotReady"
  | "offline"
  | "unavailable"
  | "quotaExceeded"
  | "accountChanged"
  | "zoneDeleted"
  | "unknown";

export type SyncFailure = { state: "off" | "error"; cause: SyncFailureCause; retryAfterMs?: number };

export type SyncStatus = { state: "on"; accountId: string } | SyncFailure;

/** With `canCreateZone`, a missing zone is created instead of being reported as deleted. */
export type PullRequest = { accountId: string; cursor: string | null; canCreateZone: boolean };

export type PullResult =
  | { kind: "page"; records: SyncRecord[]; cursor: string; hasMore: boolean }
  /** The remote history is lost: restart from a null cursor and upload every record. */
  | { kind: "reset"; needsNewZone: boolean };

/** `pullRecords` and `pushRecords` reject with a `SyncError`. Every method has a timeout. */
export type SyncStore = {
  getStatus(): Promise<SyncStatus>;
  pullRecords(request: PullRequest): Promise<PullResult>;
  /** Resolves to the winning version of each record, omitting those that the server refused individually. */
  pushRecords(accountId: string, records: SyncRecord[]): Promise<SyncRecord[]>;
};
