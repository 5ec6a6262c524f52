import { FakeCloudAccount } from "@/dev/stand-ins/fake-cloud-account";
import { getCheckpoint } from "@/features/sync/api/get-checkpoint";
import { rebindAccount } from "@/features/sync/api/rebind-account";
import { createCloudKitSyncStore } from "@/features/sync/cloudkit/create-cloudkit-sync-store";

import { createSyncDevice, syncDevices } from "../test-devices";

import { pickItem, USER_WRITES } from "./user-writes";
import { getSyncedRows, WriteHistory } from "./write-history";

const NATIVE_METHODS = [
  "getAccount",
  "createZone",
  "deleteZone",
  "fetchChanges",
  "fetchRecords",
  "saveRecords",
];
const NETWORK_FAILURE = { error: { code: "networkFailure" } };

class DeletionTrackingAccount extends FakeCloudAccount {
  deletedNames = new Set();

  deleteZone(zoneError) {
    for (const recordName of this.records.keys()) this.deletedNames.add(recordName);
    super.deleteZone(zoneError);
  }
}

/** Several devices with real databases and the real sync engine, on one fake iCloud account. */
export class SyncSimulation {
  account = new DeletionTrackingAccount("owner");
  foreignAccount = new FakeCloudAccount("foreign");
  history = new WriteHistory();
  /** The controller runs one sync at a time on a device, and so does the simulation. */
  syncingDevices = new Set();
  timeMs = Date.parse("2027-01-08T00:00:00Z");

  constructor({ clockSkewsMs, pageSize }) {
    this.account.maxPageSize = pageSize;
    this.foreignAccount.createZone();
    this.devices = clockSkewsMs.map((clockSkewMs) => ({ ...createSyncDevice(this.account), clockSkewMs }));
  }

  async runStep(step) {
    const device = pickItem(this.devices, step.deviceChoice);
    this.timeMs += 1000;
    jest.setSystemTime(this.timeMs + device.clockSkewMs);
    if (step.type in USER_WRITES) await this.runUserWrite(device, step);
    else await this[step.type](device, step);
  }

  async runUserWrite({ database }, { type, choice }) {
    const rowsBefore = await getSyncedRows(database);
    await USER_WRITES[type](database, choice);
    this.history.recordWrite(rowsBefore, await getSyncedRows(database));
  }

  /** `concurrentSteps` run before the native call at `callIndex`, and `fault` applies to that call. */
  async syncDevice(device, { callIndex, fault, concurrentSteps = [] }) {
    if (this.syncingDevices.has(device)) return;
    let callCount = 0;
    const callMethod = async (methodName, parameters) => {
      if (callCount++ !== callIndex) return device.iCloudModule[methodName](...parameters);
      for (const step of concurrentSteps) await this.runStep(step);
      if (fault === "lostRequest") return NETWORK_FAILURE;
      const result = await device.iCloudModule[methodName](...parameters);
      return fault === "lostReply" ? NETWORK_FAILURE : result;
    };
    const methods = NATIVE_METHODS.map((name) => [name, (...parameters) => callMethod(name, parameters)]);

    let saveCount = 0;
    if (fault === "partialSave") {
      device.iCloudModule.getSaveFailure = () => (saveCount++ % 2 ? { code: "quotaExceeded" } : null);
    }
    this.syncingDevices.add(device);
    await syncDevices({ ...device, syncStore: createCloudKitSyncStore(Object.fromEntries(methods)) });
    this.syncingDevices.delete(device);
    device.iCloudModule.getSaveFailure = () => null;
  }

  async syncWithDiskFault(device, { choice }) {
    if (this.syncingDevices.has(device)) return;
    let statementCount = 0;
    device.database.faults.shouldFail = () => statementCount++ === choice % 40;
    await syncDevices(device);
    device.database.faults.clearFault();
  }

  async reinstallApp(device) {
    if (this.syncingDevices.has(device)) return;
    this.history.recordUninstall(await getSyncedRows(device.database));
    Object.assign(device, createSyncDevice(this.account));
  }

  /** An unbound journal belongs to whichever account it syncs with first, so only a bound device switches. */
  async switchAccount({ database, iCloudModule }, { choice }) {
    if (await getCheckpoint(database)) {
      iCloudModule.account = pickItem([this.account, this.foreignAccount, null], choice);
    }
  }

  expireCursors() {
    this.account.expireChangeTokens();
  }

  deleteZone(_device, { choice }) {
    this.account.deleteZone(pickItem(["userDeletedZone", "encryptionKeyReset"], choice));
  }

  /** Restores the account and syncs every device twice without faults. */
  async convergeDevices() {
    for (const device of [...this.devices, ...this.devices]) {
      device.iCloudModule.account = this.account;
      const failure = await syncDevices(device);
      if (failure?.cause !== "zoneDeleted") continue;
      await rebindAccount(device.database, device.syncStore);
      await syncDevices(device);
    }
  }
}
