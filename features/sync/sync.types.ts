import type { SyncFailureCause } from "@/shared/services/sync-store.types";
import type { Instant } from "@/shared/utils/instant";

/** Why `syncState` is not "on". */
export type SyncCause = SyncFailureCause | "disabled" | "notChecked";

export type SyncOverview = {
  syncEnabled: boolean;
  syncState: "on" | "off" | "error";
  syncCause: SyncCause | null;
  lastSyncAt: Instant | null;
  pendingCount: number;
};

/** The journal's position in the change feed of the account that it is bound to. */
export type SyncCheckpoint = {
  accountId: string;
  cursor: string | null;
  /** The RECORD_FORMAT_VERSION that read the records before `cursor`. */
  formatVersion: number;
  /** "deleted" pauses sync until a rebind, even if another device recreates the zone. */
  zoneState: "unseen" | "seen" | "deleted";
};

export type SyncController = {
  /** Resolves when a sync that started after the call has ended, or at once during a retry delay. */
  requestSync: () => Promise<void>;
  /** Binds the journal to the signed-in account and uploads all of it. */
  rebindAccount: () => Promise<void>;
  /** Syncs now, on foreground and after each edit. Returns the function that stops it. */
  startAutomaticSync: () => () => void;
};
