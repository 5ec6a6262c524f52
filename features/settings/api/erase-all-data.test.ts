import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { FakeCloudAccount } from "@/dev/stand-ins/fake-cloud-account";
import { getPreferences } from "@/features/preferences/api/get-preferences";
import { setBodyFigure } from "@/features/preferences/api/set-body-figure";
import { getSitePauses } from "@/features/sites/api/get-site-pauses";
import { setSitePause } from "@/features/sites/api/set-site-pause";
import { isSyncEnabled } from "@/features/sync/api/is-sync-enabled";
import { setSyncEnabled } from "@/features/sync/api/set-sync-enabled";
import { createSyncController } from "@/features/sync/create-sync-controller";
import { getTrack } from "@/features/tracks/api/get-track";
import { updateTrack } from "@/features/tracks/api/update-track";
import { createDatabasePath, getTrackHistory, insertTestPlacement } from "@/test/test-database";
import { createSyncDevice, getRemoteContents, syncDevices } from "@/test/test-devices";

import { eraseAllData } from "./erase-all-data";
import { eraseJournal } from "./erase-journal";

const NOTE = "Confidential note text";

let account, filePath, device, secondDevice, fileExchange;
beforeEach(async () => {
  account = new FakeCloudAccount("first");
  filePath = createDatabasePath();
  device = createSyncDevice(account, filePath);
  secondDevice = createSyncDevice(account);
  fileExchange = { deleteCachedFiles: jest.fn() };
  await insertTestPlacement(device.database, { note: NOTE });
  await syncDevices(device, secondDevice);
});

async function eraseDevice() {
  const syncController = createSyncController(device.database, device.syncStore, jest.fn());
  await eraseAllData({ ...device, fileExchange }, syncController);
  await jest.advanceTimersByTimeAsync(0);
}

function findFilesWithNote() {
  const directory = path.dirname(filePath);
  const files = readdirSync(directory, { withFileTypes: true }).filter((entry) => entry.isFile());
  return files
    .map(({ name }) => name)
    .filter((name) => readFileSync(path.join(directory, name)).includes(NOTE));
}

it("removes the note text from every database file", async () => {
  expect(findFilesWithNote()).toContain("fallow.db");

  await eraseDevice();

  expect(findFilesWithNote()).toEqual([]);
});

it("removes the note text from the files of a device that merges the erase", async () => {
  await eraseJournal(secondDevice.database);

  await syncDevices(secondDevice, device);

  expect(findFilesWithNote()).toEqual([]);
});

it("uploads the tombstones without a delay", async () => {
  await eraseDevice();

  expect(getRemoteContents(account)).toMatchObject([{ deleted: true }]);
});

it("deletes the cached files", async () => {
  await eraseDevice();

  expect(fileExchange.deleteCachedFiles).toHaveBeenCalledTimes(1);
});

describe("on another device", () => {
  beforeEach(async () => {
    await updateTrack(secondDevice.database, "cgm", { restDays: 30 });
    await setBodyFigure(secondDevice.database, "full");
    await setSitePause(secondDevice.database, "lower_back_L", "2027-02-01T00:00:00.000Z");
    await syncDevices(secondDevice);

    await eraseDevice();
    await syncDevices(device, secondDevice);
  });

  it("resets the tracks", async () => {
    expect(await getTrack(secondDevice.database, "cgm")).toMatchObject({ restDays: 14 });
  });

  it("resets the body figure", async () => {
    expect(await getPreferences(secondDevice.database)).toMatchObject({ bodyFigureId: "medium" });
  });

  it("resumes paused sites", async () => {
    expect(await getSitePauses(secondDevice.database)).toMatchObject([{ pausedUntil: null }]);
  });
});

it("erases a remote placement that this device had not pulled", async () => {
  await insertTestPlacement(secondDevice.database);
  await syncDevices(secondDevice);

  await eraseDevice();
  await syncDevices(device);

  expect(getRemoteContents(account)).toMatchObject([{ deleted: true }, { deleted: true }]);
});

it("is not undone by a pull of the erased records", async () => {
  device.iCloudModule.requestFailure = { code: "networkUnavailable" };
  await eraseDevice();
  device.iCloudModule.requestFailure = null;
  account.expireChangeTokens();

  await syncDevices(device);

  expect(await getTrackHistory(device.database)).toEqual([]);
});

it("keeps a placement that another device logs afterwards", async () => {
  await eraseDevice();
  await insertTestPlacement(secondDevice.database, { note: "Later" });

  await syncDevices(secondDevice, device, secondDevice);

  expect(await getTrackHistory(secondDevice.database)).toMatchObject([{ note: "Later" }]);
});

it("erases after 5 seconds when the store hangs", async () => {
  device.iCloudModule.delayMs = 600_000;

  await Promise.all([eraseDevice(), jest.advanceTimersByTimeAsync(5000)]);

  expect(await getTrackHistory(device.database)).toEqual([]);
});

it("keeps syncEnabled off", async () => {
  await setSyncEnabled(device.database, false);

  await eraseDevice();

  expect(await isSyncEnabled(device.database)).toBe(false);
});
