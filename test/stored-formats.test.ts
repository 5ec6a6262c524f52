// Literal data as each release stored it. Add samples for a new format, and never change these.
import { createHash } from "node:crypto";

import { FakeCloudAccount } from "@/dev/stand-ins/fake-cloud-account";
import { getPreferences } from "@/features/preferences/api/get-preferences";
import { getSitePauses } from "@/features/sites/api/get-site-pauses";
import { getTrack } from "@/features/tracks/api/get-track";
import { MIGRATIONS } from "@/shared/database/migrations";

import { importCsvText } from "./import-csv";
import { createTestDatabase, getTrackHistory } from "./test-database";
import { createSyncDevice, syncDevices } from "./test-devices";

const TIME = "2027-01-03T13:30:00.000Z";

const EXPECTED_JOURNAL = {
  placements: [{ siteId: "lower_back_L", placedAt: TIME, removedAt: null, note: "=Note" }],
  track: { enabledSiteIds: ["lower_back_L"], wearHours: 48, restDays: 21, handoffUrl: "Loop://" },
  pauses: [{ siteId: "lower_back_R", pausedUntil: TIME }],
  preferences: { bodyFigureId: "curvy" },
};

async function readJournal(database) {
  return {
    placements: await getTrackHistory(database),
    track: await getTrack(database, "pump"),
    pauses: await getSitePauses(database),
    preferences: await getPreferences(database),
  };
}

it("keeps the released migration to schema version 1 unchanged", () => {
  const checksum = createHash("sha256").update(MIGRATIONS[0]).digest("hex");

  expect(checksum).toBe("fe2210610a12a005051cbca9120ae8c88b914ab4de153c9d1d848940d0939cf5");
});

it("opens a database of schema version 1", async () => {
  const database = createTestDatabase();

  await database.connection.execAsync(`
    ${MIGRATIONS[0]}
    PRAGMA user_version = 1;
    INSERT INTO placements VALUES ('a', 'pump', 'lower_back_L', '${TIME}', NULL, '=Note', '${TIME}', '${TIME}', 0, 0);
    INSERT INTO tracks VALUES ('pump', 1, '["lower_back_L"]', 48, 21, 1, 2, 0, 0, 1, 'Loop://', '${TIME}', 0);
    INSERT INTO sitePauses VALUES ('lower_back_R', '${TIME}', '${TIME}', 0);
    UPDATE preferences SET bodyFigureId = 'curvy';
  `);

  expect(await readJournal(database)).toMatchObject(EXPECTED_JOURNAL);
});

it("reads iCloud records of format version 1", async () => {
  const account = new FakeCloudAccount("first");
  const payloadFields = {
    Placement_a: `"id":"a","trackId":"pump","siteId":"lower_back_L","placedAt":"${TIME}",
      "manualRemovedAt":null,"note":"=Note","createdAt":"${TIME}","deleted":false`,
    Track_pump: `"id":"pump","enabled":true,"enabledSiteIds":["lower_back_L"],"wearHours":48,"restDays":21,
      "reminderOn":true,"reminderLeadHours":2,"eveningReminderOn":false,"overdueReminderOn":false,
      "handoffOn":true,"handoffUrl":"Loop://"`,
    SitePause_lower_back_R: `"siteId":"lower_back_R","pausedUntil":"${TIME}"`,
    Preferences_default: `"bodyFigureId":"curvy"`,
  };
  for (const [recordName, fields] of Object.entries(payloadFields)) {
    account.putRecord({
      recordType: recordName.split("_")[0],
      recordName,
      payload: `{${fields},"updatedAt":"${TIME}"}`,
    });
  }
  const device = createSyncDevice(account);

  await syncDevices(device);

  expect(await readJournal(device.database)).toMatchObject(EXPECTED_JOURNAL);
});

it("imports a CSV export of release 1.0.0", async () => {
  const database = createTestDatabase();

  await importCsvText(
    database,
    "\uFEFFDevice,Site,Side,Region,Placed,Removed,Wear hours,Note\r\n" +
      `Pump,Left lower back,Left,Lower back,2027-01-03T08:30:00-05:00,,,"'=Note"\r\n`,
  );

  expect(await getTrackHistory(database)).toMatchObject(EXPECTED_JOURNAL.placements);
});
