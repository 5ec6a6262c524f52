import type {
  AccountStatus,
  CloudKitErrorCode,
  CloudKitFailure,
  CloudKitResult,
} from "@/modules/icloud-sync/icloud-sync.types";
import type { SyncFailure, SyncFailureCause } from "@/shared/services/sync-store.types";

import { createSyncFailure, SyncError } from "../sync.utils";

const DEFAULT_RETRY_SECONDS = 30;

export const CAUSE_BY_ACCOUNT_STATUS: Record<Exclude<AccountStatus, "available">, SyncFailureCause> = {
  noAccount: "noAccount",
  restricted: "restricted",
  couldNotDetermine: "accountNotReady",
  temporarilyUnavailable: "accountNotReady",
};

const CAUSE_BY_ERROR_CODE: Partial<Record<CloudKitErrorCode, SyncFailureCause>> = {
  accountChanged: "accountChanged",
  accountTemporarilyUnavailable: "accountNotReady",
  networkFailure: "offline",
  networkUnavailable: "offline",
  notAuthenticated: "noAccount",
  quotaExceeded: "quotaExceeded",
  requestRateLimited: "unavailable",
  serviceUnavailable: "unavailable",
  userDeletedZone: "zoneDeleted",
  zoneBusy: "unavailable",
  zoneNotFound: "zoneDeleted",
};

export function convertFailure({
  code,
  retryAfterSeconds = DEFAULT_RETRY_SECONDS,
}: CloudKitFailure): SyncFailure {
  const cause = CAUSE_BY_ERROR_CODE[code] ?? "unknown";
  // Other causes can carry a delay too, but the user resolves those and then expects "Sync now" to run.
  const retryAfterMs = cause === "unavailable" ? retryAfterSeconds * 1000 : undefined;
  return createSyncFailure(cause, retryAfterMs);
}

export function unwrapResult<Value>(result: CloudKitResult<Value>): Value {
  if ("error" in result) throw new SyncError(convertFailure(result.error));
  return result.value;
}

export function hasErrorCode(result: CloudKitResult<unknown>, ...codes: CloudKitErrorCode[]): boolean {
  return "error" in result && codes.includes(result.error.code);
}
