import { deletePlacement } from "@/features/placements/api/delete-placement";
import { updatePlacement } from "@/features/placements/api/update-placement";
import { setBodyFigure } from "@/features/preferences/api/set-body-figure";
import { eraseJournal } from "@/features/settings/api/erase-journal";
import { setSitePause } from "@/features/sites/api/set-site-pause";
import { setSyncEnabled } from "@/features/sync/api/set-sync-enabled";
import { updateTrack } from "@/features/tracks/api/update-track";

import { importCsvText } from "../import-csv";
import { createTestDatabase, getTableRows, insertTestPlacement } from "../test-database";
import { completeTestOnboarding } from "../test-services";

const CSV_ROWS = Array.from({ length: 1200 }, (_, index) => `Pump,Left upper thigh,2027-01-05,${index}`);
const LARGE_CSV = ["Device,Site,Placed,Note", ...CSV_ROWS].join("\n");

const WRITES = {
  createPlacement: (database) => insertTestPlacement(database),
  updatePlacement: (database, id) => updatePlacement(database, id, { note: "Edited" }),
  deletePlacement,
  updateTrack: (database) => updateTrack(database, "pump", { restDays: 30 }),
  setBodyFigure: (database) => setBodyFigure(database, "slim"),
  setSitePause: (database) => setSitePause(database, "lower_back_L", null),
  setSyncEnabled: (database) => setSyncEnabled(database, false),
  completeOnboarding: (database) =>
    completeTestOnboarding(database, { cgm: { enabled: false }, bodyFigureId: "slim" }),
  importPlacements: (database) => importCsvText(database, LARGE_CSV),
  eraseJournal,
};

async function createJournal() {
  const database = createTestDatabase();
  const { id } = await insertTestPlacement(database, { note: "Original" });
  await setSitePause(database, "lower_back_L", "2027-02-01T00:00:00.000Z");
  return { database, id };
}

function dumpJournal(database) {
  return Promise.all(
    ["placements", "tracks", "sitePauses", "preferences"].map((name) => getTableRows(database, name)),
  );
}

async function countStatements(runWrite) {
  const { database, id } = await createJournal();
  database.faults.shouldFail = jest.fn(() => false);
  await runWrite(database, id);
  return database.faults.shouldFail.mock.calls.length;
}

it.each(Object.entries(WRITES))(
  "%s leaves the journal unchanged when any statement fails",
  async (_name, runWrite) => {
    const statementCount = await countStatements(runWrite);
    const { database, id } = await createJournal();
    const expected = await dumpJournal(database);
    expect(statementCount).toBeGreaterThanOrEqual(3);

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      let index = 0;
      database.faults.shouldFail = () => index++ === failingIndex;

      await expect(runWrite(database, id)).rejects.toThrow("disk is full");

      expect(await dumpJournal(database)).toEqual(expected);
    }
  },
);

it("leaves the journal unchanged when SQLite itself reports a full disk", async () => {
  const { database } = await createJournal();
  const expected = await dumpJournal(database);
  await database.connection.execAsync("PRAGMA max_page_count = 120");

  await expect(importCsvText(database, LARGE_CSV)).rejects.toThrow("disk is full");

  expect(await dumpJournal(database)).toEqual(expected);
});
