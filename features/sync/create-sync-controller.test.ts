import { FakeCloudAccount } from "@/dev/stand-ins/fake-cloud-account";
import { insertTestPlacement } from "@/test/test-database";
import { createSyncDevice, syncDevices } from "@/test/test-devices";

import { getSyncOverview } from "./api/get-sync-overview";
import { createSyncController } from "./create-sync-controller";

let account, device, controller, getStatus;
beforeEach(async () => {
  account = new FakeCloudAccount("first");
  device = createSyncDevice(account);
  controller = createSyncController(device.database, device.syncStore, jest.fn());
  controller.startAutomaticSync();
  await jest.advanceTimersByTimeAsync(0);
  // Each sync calls getStatus once.
  getStatus = jest.spyOn(device.syncStore, "getStatus");
});

it("syncs at launch", async () => {
  expect(await getSyncOverview(device.database)).toMatchObject({
    syncState: "on",
    lastSyncAt: "2027-01-08T18:30:00.000Z",
  });
});

it("uploads successive edits in one sync", async () => {
  await insertTestPlacement(device.database);
  await insertTestPlacement(device.database);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(account.records.size).toBe(2);
  expect(getStatus).toHaveBeenCalledTimes(1);
});

it("does not start another sync after a merge", async () => {
  const secondDevice = createSyncDevice(account);
  await insertTestPlacement(secondDevice.database);
  await syncDevices(secondDevice);

  await controller.requestSync();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getStatus).toHaveBeenCalledTimes(1);
});

it("does not start a sync while one is running", async () => {
  device.iCloudModule.delayMs = 10_000;
  controller.requestSync();
  await jest.advanceTimersByTimeAsync(1000);

  controller.requestSync();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getStatus).toHaveBeenCalledTimes(1);
});

it("reports an error when a request exceeds the timeout", async () => {
  device.iCloudModule.delayMs = 600_000;

  controller.requestSync();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await getSyncOverview(device.database)).toMatchObject({ syncState: "error", syncCause: "offline" });
});

describe("after the server sets a retry delay", () => {
  beforeEach(async () => {
    device.iCloudModule.requestFailure = { code: "requestRateLimited", retryAfterSeconds: 20 };
    await controller.requestSync();
    device.iCloudModule.requestFailure = null;
    await insertTestPlacement(device.database);
  });

  it("sends no request during the delay", async () => {
    await jest.advanceTimersByTimeAsync(19_000);
    await controller.requestSync();

    expect(getStatus).toHaveBeenCalledTimes(1);
  });

  it("retries when the delay ends", async () => {
    await jest.advanceTimersByTimeAsync(20_000);

    expect(account.records.size).toBe(1);
  });
});
