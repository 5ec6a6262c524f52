import type {
  AccountStatus,
  ChangePage,
  CloudKitAccount,
  CloudKitFailure,
  CloudKitRecord,
  CloudKitResult,
  ICloudSyncModule,
  RecordResults,
} from "@/modules/icloud-sync/icloud-sync.types";

import type { FakeCloudAccount } from "./fake-cloud-account";

const MAX_ITEMS_PER_REQUEST = 400;

/** One device's connection to iCloud, with the native module's interface. */
export class FakeICloudModule implements ICloudSyncModule {
  delayMs = 0;
  statusWithoutAccount: Exclude<AccountStatus, "available"> = "noAccount";
  /** Fails every request. */
  requestFailure: CloudKitFailure | null = null;
  /** Fails the save of single records. */
  getSaveFailure: (record: CloudKitRecord) => CloudKitFailure | null = () => null;

  /** A null `account` is a device that is signed out. */
  constructor(public account: FakeCloudAccount | null) {}

  getAccount(): Promise<CloudKitResult<CloudKitAccount>> {
    if (!this.account) return Promise.resolve({ value: { status: this.statusWithoutAccount } });
    const { accountId } = this.account;
    return this.sendRequest(accountId, () => ({ value: { status: "available", accountId } }));
  }

  createZone(accountId: string): Promise<CloudKitResult<true>> {
    return this.sendRequest(accountId, (account) => {
      account.createZone();
      return { value: true };
    });
  }

  deleteZone(accountId: string): Promise<CloudKitResult<true>> {
    return this.sendRequest(accountId, (account) => {
      account.deleteZone("zoneNotFound");
      return { value: true };
    });
  }

  fetchChanges(
    accountId: string,
    changeToken: string | null,
    limit: number,
  ): Promise<CloudKitResult<ChangePage>> {
    return this.sendRequest(accountId, (account) =>
      account.zoneError ? { error: { code: account.zoneError } } : account.getChanges(changeToken, limit),
    );
  }

  fetchRecords(accountId: string, recordNames: string[]): Promise<CloudKitResult<RecordResults>> {
    return this.sendBatch(accountId, recordNames, (account, recordName) => account.getRecord(recordName));
  }

  saveRecords(accountId: string, records: CloudKitRecord[]): Promise<CloudKitResult<RecordResults>> {
    return this.sendBatch(accountId, records, (account, record) => {
      const error = this.getSaveFailure(record);
      return error ? { error } : account.saveRecordIfUnchanged(record);
    });
  }

  private sendBatch<Item>(
    accountId: string,
    items: Item[],
    handleItem: (account: FakeCloudAccount, item: Item) => CloudKitResult<CloudKitRecord>,
  ): Promise<CloudKitResult<RecordResults>> {
    return this.sendRequest<RecordResults>(accountId, (account) => {
      if (items.length > MAX_ITEMS_PER_REQUEST) return { error: { code: "limitExceeded" } };
      const { zoneError } = account;
      const results = items.map((item) =>
        zoneError ? { error: { code: zoneError } } : handleItem(account, item),
      );
      // The native module's results are unordered, so callers must not rely on their position.
      return { value: results.reverse() };
    });
  }

  private async sendRequest<Value>(
    accountId: string,
    handleRequest: (account: FakeCloudAccount) => CloudKitResult<Value>,
  ): Promise<CloudKitResult<Value>> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (!this.account) return { error: { code: "notAuthenticated" } };
    if (this.requestFailure) return { error: this.requestFailure };
    if (this.account.accountId !== accountId) return { error: { code: "accountChanged" } };
    return handleRequest(this.account);
  }
}
