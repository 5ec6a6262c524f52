import { planCsvImport } from "@/test/import-csv";
import { createTestDatabase, insertTestPlacement } from "@/test/test-database";

let database;
beforeEach(() => {
  database = createTestDatabase();
});

function planRows(...rows) {
  return planCsvImport(database, ["Device,Site,Placed,Removed,Note,Side", ...rows].join("\n"));
}

it.each([
  [",Left upper thigh,2027-01-05", "Device is empty"],
  ["Pump,,2027-01-05", "Site is empty"],
  ["Pump,Left upper thigh,soon", "Placed “soon” isn't a date like 2026-12-31 or 31/12/2026"],
  ["Pump,Left upper thigh,2027-01-05,later", "Removed “later” isn't a date like 2026-12-31 or 31/12/2026"],
  ["Pump,Left upper thigh,2027-01-09", "Placed: Time can't be in the future"],
  ["Pump,Left upper thigh,2027-01-05,2027-01-04", "Removed: Removal can't be before the placement"],
  [`Pump,Left upper thigh,2027-01-05,,${"a".repeat(501)}`, "A note can have up to 500 characters"],
  ["Pump,Left upper thigh,2027-01-05,,,,surplus", expect.stringContaining("more values than the header")],
])("reports the row %j as unreadable", async (row, cause) => {
  expect((await planRows(row)).errors).toEqual([{ rowNumber: 2, cause }]);
});

it("leaves out a row with an unknown site name", async () => {
  expect(await planRows("Pump,Calf,2027-01-05")).toMatchObject({ newRows: [], unmappedRowCount: 1 });
});

it("treats a repeated row as present", async () => {
  const row = "Pump,Left upper thigh,2027-01-05 08:00";

  expect((await planRows(row, row)).presentRowNumbers).toEqual([3]);
});

it("accepts a date-only removal on the evening of the placement", async () => {
  const { newRows } = await planRows("Pump,Left upper thigh,2027-01-05 18:00,2027-01-05");

  expect(newRows).toMatchObject([{ manualRemovedAt: "2027-01-05T23:00:00.000Z" }]);
});

it("reads Sensor as the CGM track", async () => {
  expect((await planRows("SENSOR,Left upper thigh,2027-01-05")).newRows).toMatchObject([{ trackId: "cgm" }]);
});

it.each(["LEFT  UPPER THIGH", "upper left thigh", "Thigh (L) - upper"])(
  "matches the site name %j",
  async (name) => {
    expect((await planRows(`Pump,${name},2027-01-05`)).newRows).toMatchObject([{ siteId: "thigh_L_upper" }]);
  },
);

it("asks for one mapping per side of a name without a side", async () => {
  const { unknownSiteNames } = await planRows(
    "Pump,Thigh,2027-01-01,,,Left",
    "Pump,Thigh,2027-01-04,,,Right",
  );

  expect(unknownSiteNames.map(({ name }) => name)).toEqual(["Left Thigh", "Right Thigh"]);
});

it("treats only a row with the stored device, site and minute as present", async () => {
  await insertTestPlacement(database, { placedAt: "2027-01-05T13:00:41.123Z" });

  const plan = await planRows(
    "Pump,Left upper abdomen,2027-01-05 08:00",
    "Pump,Left upper abdomen,2027-01-05 08:01",
    "Pump,Left upper thigh,2027-01-05 08:00",
    "CGM,Left upper abdomen,2027-01-05 08:00",
  );

  expect(plan.presentRowNumbers).toEqual([2]);
});
