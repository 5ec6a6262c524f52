import { screen } from "@testing-library/react-native";

import { FakeCloudAccount } from "@/dev/stand-ins/fake-cloud-account";
import { createCloudKitSyncStore } from "@/features/sync/cloudkit/create-cloudkit-sync-store";

import { getFireTimes } from "../fake-notification-scheduler";
import {
  advanceTime,
  getButton,
  logSite,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  returnToForeground,
} from "../render-app";
import { createDatabasePath, createTestDatabase, insertTestPlacement } from "../test-database";
import { createSyncDevice, syncDevices } from "../test-devices";
import { createFreshInstallServices, createTestServices } from "../test-services";

describe("acceptance check 11: no iCloud account", () => {
  beforeEach(async () => {
    const filePath = createDatabasePath();
    const database = createTestDatabase(filePath);
    await renderApp(await createTestServices({ database }));
    await logSite("Left upper abdomen");
    screen.unmount();
    database.connection.close();
    await renderApp(createFreshInstallServices({ database: createTestDatabase(filePath) }));
  });

  it("keeps the placement after a relaunch", () => {
    expect(getButton("Left upper abdomen, on now")).toBeVisible();
  });

  it("shows the status Off", async () => {
    await pressTab("Settings");

    expect(getButton("iCloud sync, Off – no iCloud account")).toBeVisible();
  });
});

it("says that the journal stays on the phone without the native module", async () => {
  await renderApp(await createTestServices({ syncStore: createCloudKitSyncStore(null) }), "/settings/sync");

  expect(
    screen.getByText(/^iCloud isn't available on Android, so your journal stays on this phone/),
  ).toBeVisible();
});

describe("with an iCloud account", () => {
  let services, account;
  beforeEach(async () => {
    services = await createTestServices();
    account = new FakeCloudAccount("first");
    services.iCloudModule.account = account;
  });

  describe("after a foreground sync merges a placement", () => {
    beforeEach(async () => {
      await renderApp(services);
      const secondDevice = createSyncDevice(account);
      await insertTestPlacement(secondDevice.database);
      await syncDevices(secondDevice);
      await returnToForeground();
    });

    it("refreshes Home", () => {
      expect(getButton("Left upper abdomen, on now")).toBeVisible();
    });

    it("schedules its reminder", () => {
      expect(getFireTimes(services.notificationScheduler)).toEqual(["2027-01-11T16:30:00.000Z"]);
    });
  });

  it("logs a placement while the store hangs", async () => {
    jest.spyOn(services.iCloudModule, "fetchChanges").mockReturnValue(new Promise(() => undefined));
    await renderApp(services);

    await logSite("Left upper abdomen");

    expect(getButton("Left upper abdomen, on now")).toBeVisible();
  });

  it("shows the last sync time in Settings", async () => {
    await renderApp(services, "/settings");

    expect(getButton("iCloud sync, On · today, 1:30 PM")).toBeVisible();
  });

  describe("while offline with one placement", () => {
    beforeEach(async () => {
      await insertTestPlacement(services.database);
      services.iCloudModule.requestFailure = { code: "networkUnavailable" };
      await renderApp(services, "/settings");
      await pressButton("iCloud sync, Error");
    });

    it("shows the cause", () => {
      expect(screen.getByText("Can't reach iCloud")).toBeVisible();
    });

    it("counts the pending change", () => {
      expect(screen.getByLabelText("Changes waiting, 1")).toBeVisible();
    });

    it("uploads on Sync now once online", async () => {
      services.iCloudModule.requestFailure = null;

      await pressButton("Sync now");

      expect(screen.getByLabelText("Changes waiting, None")).toBeVisible();
    });

    it("uploads nothing after sync is switched off", async () => {
      await pressControl("switch", "Sync with iCloud");

      services.iCloudModule.requestFailure = null;
      await returnToForeground();
      await advanceTime(10_000);

      expect(account.records.size).toBe(0);
    });
  });

  it("uploads to another account after the user confirms the rebind", async () => {
    await insertTestPlacement(services.database);
    await syncDevices(services);
    const secondAccount = new FakeCloudAccount("second");
    services.iCloudModule.account = secondAccount;
    await renderApp(services, "/settings/sync");

    await pressButton("Sync this journal with this iCloud account");
    await pressButton("Upload and sync");

    expect(secondAccount.records.size).toBe(1);
  });
});
