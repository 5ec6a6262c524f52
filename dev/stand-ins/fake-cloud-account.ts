import type {
  ChangePage,
  CloudKitErrorCode,
  CloudKitRecord,
  CloudKitResult,
} from "@/modules/icloud-sync/icloud-sync.types";
import { createId } from "@/shared/utils/create-id";

type ZoneErrorCode = Extract<CloudKitErrorCode, "zoneNotFound" | "userDeletedZone" | "encryptionKeyReset">;

/** The server side of one iCloud account. A record's `systemFields` is the sequence number of its last save. */
export class FakeCloudAccount {
  /** Null while the zone exists. */
  zoneError: ZoneErrorCode | null = "zoneNotFound";
  /** CloudKit may return fewer records than requested. */
  maxPageSize = Infinity;
  /** By record name, in the order of their last save. */
  readonly records = new Map<string, CloudKitRecord>();
  private sequenceNumber = 0;
  private tokenPrefix = createId();

  constructor(readonly accountId: string) {}

  /** After a key reset, the zone must be deleted first. */
  createZone(): void {
    if (this.zoneError !== "encryptionKeyReset") this.zoneError = null;
  }

  deleteZone(zoneError: ZoneErrorCode): void {
    this.zoneError = zoneError;
    this.records.clear();
    this.expireChangeTokens();
  }

  expireChangeTokens(): void {
    this.tokenPrefix = createId();
  }

  getChanges(changeToken: string | null, limit: number): CloudKitResult<ChangePage> {
    const [prefix, position] = changeToken?.split(":") ?? [this.tokenPrefix, "0"];
    if (prefix !== this.tokenPrefix) return { error: { code: "changeTokenExpired" } };
    const changed = [...this.records.values()].filter(
      ({ systemFields }) => Number(systemFields) > Number(position),
    );
    const records = changed.slice(0, Math.min(limit, this.maxPageSize));
    const nextToken = `${prefix}:${records.at(-1)?.systemFields ?? position}`;
    return { value: { records, changeToken: nextToken, moreComing: changed.length > records.length } };
  }

  getRecord(recordName: string): CloudKitResult<CloudKitRecord> {
    const record = this.records.get(recordName);
    return record ? { value: record } : { error: { code: "unknownItem" } };
  }

  saveRecordIfUnchanged(record: CloudKitRecord): CloudKitResult<CloudKitRecord> {
    const serverRecord = this.records.get(record.recordName);
    if (serverRecord?.systemFields === record.systemFields) return { value: this.putRecord(record) };
    return { error: serverRecord ? { code: "serverRecordChanged", serverRecord } : { code: "unknownItem" } };
  }

  /** An unconditional save, as the result of another device's push. */
  putRecord(record: CloudKitRecord): CloudKitRecord {
    const saved = { ...record, systemFields: String(++this.sequenceNumber) };
    this.records.delete(record.recordName);
    this.records.set(record.recordName, saved);
    return saved;
  }
}
