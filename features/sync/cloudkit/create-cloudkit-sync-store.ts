import type {
  CloudKitRecord,
  CloudKitResult,
  ICloudSyncModule,
  RecordResults,
} from "@/modules/icloud-sync/icloud-sync.types";
import type {
  PullRequest,
  PullResult,
  SyncRecord,
  SyncStatus,
  SyncStore,
} from "@/shared/services/sync-store.types";

import { createSyncFailure, getRecordName, isLocalNewer, SYNC_BATCH_SIZE, SyncError } from "../sync.utils";

import { addRequestTimeouts } from "./add-request-timeouts";
import { CAUSE_BY_ACCOUNT_STATUS, convertFailure, hasErrorCode, unwrapResult } from "./cloudkit-failures";
import { decodeRecord, decodeRecords, encodeRecord } from "./cloudkit-records";

async function getStatus(cloudKit: ICloudSyncModule): Promise<SyncStatus> {
  const result = await cloudKit.getAccount();
  if ("error" in result) return convertFailure(result.error);
  const account = result.value;
  if (account.status === "available") return { state: "on", accountId: account.accountId };
  return createSyncFailure(CAUSE_BY_ACCOUNT_STATUS[account.status]);
}

async function pullRecords(
  cloudKit: ICloudSyncModule,
  { accountId, cursor, canCreateZone }: PullRequest,
): Promise<PullResult> {
  let result = await cloudKit.fetchChanges(accountId, cursor, SYNC_BATCH_SIZE);

  if (canCreateZone && hasErrorCode(result, "zoneNotFound", "userDeletedZone", "encryptionKeyReset")) {
    // After a key reset, the zone exists but none of its records can be decrypted.
    if (hasErrorCode(result, "encryptionKeyReset")) unwrapResult(await cloudKit.deleteZone(accountId));
    unwrapResult(await cloudKit.createZone(accountId));
    result = await cloudKit.fetchChanges(accountId, null, SYNC_BATCH_SIZE);
  }
  if (hasErrorCode(result, "changeTokenExpired")) return { kind: "reset", needsNewZone: false };
  if (hasErrorCode(result, "encryptionKeyReset")) return { kind: "reset", needsNewZone: true };

  const { records, changeToken, moreComing } = unwrapResult(result);
  return { kind: "page", records: decodeRecords(records), cursor: changeToken, hasMore: moreComing };
}

/** The server's copy of each record. A failure that concerns only one record omits that record. */
function collectServerRecords(results: CloudKitResult<RecordResults>): CloudKitRecord[] {
  return unwrapResult(results).flatMap((result) => {
    if ("error" in result && result.error.serverRecord) return result.error.serverRecord;
    return hasErrorCode(result, "unknownItem", "unknown") ? [] : unwrapResult(result);
  });
}

/** CloudKit's save policies let the last uploader win, so this fetches, compares and saves conditionally. */
async function pushRecords(
  cloudKit: ICloudSyncModule,
  accountId: string,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  const fetched = collectServerRecords(await cloudKit.fetchRecords(accountId, records.map(getRecordName)));
  const fetchedByName = new Map(fetched.map((record) => [record.recordName, record]));
  const remoteWinners: SyncRecord[] = [];
  const uploads: CloudKitRecord[] = [];

  for (const record of records) {
    const serverRecord = fetchedByName.get(getRecordName(record));
    const remote = serverRecord && decodeRecord(serverRecord);
    if (remote && !isLocalNewer(record.content.updatedAt, remote.content.updatedAt)) {
      remoteWinners.push(remote);
    } else uploads.push(encodeRecord(record, serverRecord?.systemFields));
  }

  if (uploads.length === 0) return remoteWinners;
  const saved = collectServerRecords(await cloudKit.saveRecords(accountId, uploads));
  return [...remoteWinners, ...decodeRecords(saved)];
}

/** `nativeModule` is null on a platform without iCloud. */
export function createCloudKitSyncStore(nativeModule: ICloudSyncModule | null): SyncStore {
  if (!nativeModule) {
    const failure = createSyncFailure("unsupported");
    const rejectRequest = (): Promise<never> => Promise.reject(new SyncError(failure));
    return { getStatus: async () => failure, pullRecords: rejectRequest, pushRecords: rejectRequest };
  }
  const cloudKit = addRequestTimeouts(nativeModule);
  return {
    getStatus: () => getStatus(cloudKit),
    pullRecords: (request) => pullRecords(cloudKit, request),
    pushRecords: (accountId, records) => pushRecords(cloudKit, accountId, records),
  };
}
