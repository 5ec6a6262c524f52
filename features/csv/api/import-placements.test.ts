import * as fc from "fast-check";

import { updatePlacement } from "@/features/placements/api/update-placement";
import { eraseJournal } from "@/features/settings/api/erase-journal";
import { SITE_IDS } from "@/features/sites/catalogue";
import { importCsvText, planCsvImport } from "@/test/import-csv";
import {
  closeTestDatabases,
  createTestDatabase,
  getPastInstant,
  getTrackHistory,
  insertTestPlacement,
} from "@/test/test-database";

import { getHistoryCsv } from "./get-history-csv";
import { importPlacements } from "./import-placements";

let database;
beforeEach(() => {
  database = createTestDatabase();
});

function createCsv(...rows) {
  return ["Device,Site,Placed,Removed,Note", ...rows].join("\n");
}

it.each(["2027-01-05 08:00", "2027-01-09"])(
  "adds nothing on a second import of a row placed %s",
  async (placed) => {
    const text = createCsv(`Pump,Left upper thigh,${placed}`);
    jest.setSystemTime(new Date("2027-01-09T08:00"));
    await importCsvText(database, text);

    jest.setSystemTime(new Date("2027-01-09T09:00"));
    await importCsvText(database, text);

    expect(await getTrackHistory(database)).toHaveLength(1);
  },
);

it("skips a row that was stored after the preview", async () => {
  const { newRows } = await planCsvImport(database, createCsv("Pump,Left upper abdomen,2027-01-08 13:30"));
  await insertTestPlacement(database);

  expect(await importPlacements(database, newRows, jest.fn())).toBe(0);
});

it("keeps the file order of rows with equal times", async () => {
  const notes = ["c", "a", "d", "b"];

  await importCsvText(
    database,
    createCsv(...notes.map((note) => `Pump,Left upper thigh,2027-01-05,,${note}`)),
  );

  expect((await getTrackHistory(database)).map(({ note }) => note)).toEqual(notes);
});

it.each([
  ["2027-01-05 08:00", null],
  ["2027-01-05", null],
  ["2027-01-05 07:00", "2027-01-05T12:00:00.000Z"],
])("with the next row at 08:00, stores Removed %s as manualRemovedAt %s", async (removed, expected) => {
  await importCsvText(
    database,
    createCsv("Pump,Left lower back,2027-01-05 08:00", `Pump,Left upper thigh,2027-01-02 08:00,${removed}`),
  );

  expect((await getTrackHistory(database))[0].manualRemovedAt).toBe(expected);
});

it("derives a Removed time that is in the minute of the next stored placement", async () => {
  await insertTestPlacement(database, { placedAt: "2027-01-05T13:00:41.123Z" });

  await importCsvText(database, createCsv("Pump,Left upper thigh,2027-01-02 08:00,2027-01-05 08:00"));

  expect((await getTrackHistory(database))[0].manualRemovedAt).toBeNull();
});

it("reports progress after each batch", async () => {
  const onProgress = jest.fn();

  await importCsvText(
    database,
    createCsv(...Array.from({ length: 1000 }, (_, index) => `Pump,Left upper thigh,2027-01-05,,${index}`)),
    onProgress,
  );

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

describe("export, erase, import", () => {
  const characterArbitrary = fc.oneof(
    fc.constantFrom(..."=+-@'\",;\t\r\n \uFEFF"),
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }).filter((character) => character !== "\0"),
  );
  const placementArbitrary = fc.record({
    trackId: fc.constantFrom("pump", "cgm"),
    siteId: fc.constantFrom(...SITE_IDS),
    days: fc.oneof(fc.integer({ min: 5, max: 8 }), fc.integer({ min: 5, max: 400 })),
    wearDays: fc.option(fc.nat(5), { freq: 2 }),
    note: fc.oneof(
      fc.string({ unit: characterArbitrary }),
      fc.string({ unit: characterArbitrary, maxLength: 500, size: "max" }),
    ),
  });

  async function getVisibleHistory() {
    const placements = [
      ...(await getTrackHistory(database, "pump")),
      ...(await getTrackHistory(database, "cgm")),
    ];
    return placements.map(({ trackId, siteId, placedAt, removedAt, note }) => ({
      trackId,
      siteId,
      placedAt,
      removedAt,
      note,
    }));
  }

  it("restores the same history for arbitrary notes", async () => {
    const property = fc.asyncProperty(fc.array(placementArbitrary, { minLength: 1 }), async (placements) => {
      database = createTestDatabase();
      for (const { days, wearDays, ...fields } of placements) {
        const { id } = await insertTestPlacement(database, { ...fields, placedAt: getPastInstant({ days }) });
        if (wearDays !== null) {
          await updatePlacement(database, id, { manualRemovedAt: getPastInstant({ days: days - wearDays }) });
        }
      }
      const expected = await getVisibleHistory();

      const text = await getHistoryCsv(database);
      await eraseJournal(database);
      await importCsvText(database, text);

      expect(await getVisibleHistory()).toEqual(expected);
    });
    await fc.assert(property.afterEach(closeTestDatabases), { seed: 2027, numRuns: 200 });
  });
});
