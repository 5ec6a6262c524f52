import { loadSampleJournal } from "@/dev/sample-journal";
import { FakeCloudAccount } from "@/dev/stand-ins/fake-cloud-account";
import { eraseJournal } from "@/features/settings/api/erase-journal";
import { getTableRows, insertTestPlacement } from "@/test/test-database";
import { createSyncDevice, getRemoteContents, interceptNextCall, syncDevices } from "@/test/test-devices";

import { getSyncOverview } from "./get-sync-overview";
import { rebindAccount } from "./rebind-account";
import { setSyncEnabled } from "./set-sync-enabled";

let account, device;
beforeEach(() => {
  account = new FakeCloudAccount("first");
  device = createSyncDevice(account);
});

it("uploads no default rows", async () => {
  await syncDevices(device);
  account.expireChangeTokens();

  await syncDevices(device);

  expect(account.records.size).toBe(0);
});

it("makes no duplicate after the reply to a push is lost", async () => {
  await insertTestPlacement(device.database);
  interceptNextCall(device, "saveRecords", (callMethod) =>
    callMethod().then(() => ({ error: { code: "networkFailure" } })),
  );

  await syncDevices(device, device);

  expect(getRemoteContents(account)).toHaveLength(1);
  expect(await getTableRows(device.database, "placements")).toMatchObject([{ pending: 0 }]);
});

it("uploads later batches when the server refuses one record", async () => {
  await loadSampleJournal(device.database, { placementCount: 250 });
  const [{ id }] = await getTableRows(device.database, "placements");
  device.iCloudModule.getSaveFailure = ({ recordName }) =>
    recordName.endsWith(id) ? { code: "unknown" } : null;

  await syncDevices(device);

  expect(await getSyncOverview(device.database)).toMatchObject({ pendingCount: 1 });
});

it("stops after the current batch when sync is switched off", async () => {
  await loadSampleJournal(device.database, { placementCount: 250 });
  interceptNextCall(device, "saveRecords", (callMethod) =>
    setSyncEnabled(device.database, false).then(callMethod),
  );

  await syncDevices(device);

  expect(account.records.size).toBe(100);
});

it.each([
  ["networkUnavailable", "error", "offline"],
  ["quotaExceeded", "error", "quotaExceeded"],
  ["serviceUnavailable", "error", "unavailable"],
  ["notAuthenticated", "off", "noAccount"],
  ["unknown", "error", "unknown"],
])("reports a save that fails with %s as %s, %s", async (code, state, cause) => {
  await insertTestPlacement(device.database);
  device.iCloudModule.getSaveFailure = () => ({ code });

  expect(await syncDevices(device)).toMatchObject({ state, cause });
});

it.each([
  ["noAccount", "off", "noAccount"],
  ["restricted", "error", "restricted"],
  ["couldNotDetermine", "error", "accountNotReady"],
  ["temporarilyUnavailable", "error", "accountNotReady"],
])("reports the account status %s as %s, %s", async (statusWithoutAccount, state, cause) => {
  Object.assign(device.iCloudModule, { account: null, statusWithoutAccount });

  expect(await syncDevices(device)).toEqual({ state, cause });
});

it("does not save after a fetch that returns later than the timeout", async () => {
  await insertTestPlacement(device.database);
  interceptNextCall(device, "fetchRecords", (callMethod) =>
    new Promise((resolve) => setTimeout(resolve, 40_000)).then(callMethod),
  );

  await Promise.all([syncDevices(device), jest.advanceTimersByTimeAsync(60_000)]);

  expect(account.records.size).toBe(0);
});

it("commits a first sync of 16,000 records in 160 transactions", async () => {
  await loadSampleJournal(device.database, { placementCount: 16_000 });
  await syncDevices(device);
  const { database, syncStore } = createSyncDevice(account);
  const countQueries = [];
  database.subscribeToWrites((kind) => {
    if (kind === "merge") {
      countQueries.push(database.getAllAsync("SELECT count(*) AS rowCount FROM placements", []));
    }
  });

  await syncDevices({ database, syncStore });

  const rowCounts = (await Promise.all(countQueries)).map(([{ rowCount }]) => rowCount);
  expect(rowCounts).toEqual(Array.from({ length: 160 }, (_, index) => (index + 1) * 100));
});

describe("after one placement has synced", () => {
  beforeEach(async () => {
    await insertTestPlacement(device.database);
    await syncDevices(device, device);
  });

  it("makes one pull but no push when there is nothing to do", async () => {
    const pullRecords = jest.spyOn(device.syncStore, "pullRecords");
    const pushRecords = jest.spyOn(device.syncStore, "pushRecords");

    await syncDevices(device);

    expect(pullRecords).toHaveBeenCalledTimes(1);
    expect(pushRecords).not.toHaveBeenCalled();
  });

  it("pulls from the start after the record format version changes", async () => {
    await device.database.connection.execAsync("UPDATE syncCheckpoint SET formatVersion = 0");
    const pullRecords = jest.spyOn(device.syncStore, "pullRecords");

    await syncDevices(device);

    expect(pullRecords).toHaveBeenCalledWith({ accountId: "first", cursor: null, canCreateZone: false });
  });

  it("uploads it again when the cursor has expired", async () => {
    account.records.clear();
    account.expireChangeTokens();

    await syncDevices(device);

    expect(account.records.size).toBe(1);
  });

  it("uploads it again after an encryption key reset", async () => {
    account.deleteZone("encryptionKeyReset");

    await syncDevices(device);

    expect(account.records.size).toBe(1);
  });

  it.each(["userDeletedZone", "zoneNotFound"])("pauses on %s", async (code) => {
    account.deleteZone(code);

    expect(await syncDevices(device)).toEqual({ state: "error", cause: "zoneDeleted" });
  });

  it("stays paused after a fresh install recreates the deleted zone", async () => {
    account.deleteZone("userDeletedZone");

    await syncDevices(device, createSyncDevice(account), device);

    expect(account.records.size).toBe(0);
  });

  it("uploads its tombstone when a full iCloud refuses new records", async () => {
    device.iCloudModule.getSaveFailure = ({ systemFields }) =>
      systemFields ? null : { code: "quotaExceeded" };
    await eraseJournal(device.database);

    await syncDevices(device);

    expect(getRemoteContents(account)).toMatchObject([{ deleted: true }]);
  });

  it("uploads it to a deleted zone after a rebind", async () => {
    account.deleteZone("userDeletedZone");

    await rebindAccount(device.database, device.syncStore);
    await syncDevices(device);

    expect(account.records.size).toBe(1);
  });

  it.each(["getAccount", "fetchChanges", "saveRecords"])(
    "uploads nothing to an account that signs in before %s",
    async (methodName) => {
      await insertTestPlacement(device.database);
      const otherAccount = new FakeCloudAccount("other");
      otherAccount.createZone();
      interceptNextCall(device, methodName, (callMethod) => {
        device.iCloudModule.account = otherAccount;
        return callMethod();
      });

      expect(await syncDevices(device)).toEqual({ state: "error", cause: "accountChanged" });
      expect(otherAccount.records.size).toBe(0);
    },
  );
});
