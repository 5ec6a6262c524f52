import { updateTrack } from "@/features/tracks/api/update-track";
import { MEDICAL_NOTICE } from "@/shared/constants/messages";
import { getCurrentInstant } from "@/shared/utils/instant";
import { createTestDatabase, getPastInstant, insertTestPlacement } from "@/test/test-database";

import { getReportHtml } from "./get-report-html";

let database;
beforeEach(() => {
  database = createTestDatabase();
});

function getThirtyDayReport() {
  return getReportHtml(database, { label: "30 days", dayCount: 30 }, getCurrentInstant());
}

it.each([
  [true, ["<h2>Pump</h2>", "<h2>CGM</h2>"]],
  [false, ["<h2>Pump</h2>"]],
])("summarizes the enabled tracks when CGM enabled is %s", async (enabled, expected) => {
  await updateTrack(database, "cgm", { enabled });

  expect((await getThirtyDayReport()).match(/<h2>.*?<\/h2>/g)).toEqual(expected);
});

it("includes the medical notice", async () => {
  expect(await getThirtyDayReport()).toContain(MEDICAL_NOTICE);
});

it("lists only the placements in the range", async () => {
  await insertTestPlacement(database, { placedAt: getPastInstant({ days: 31 }), note: "Note outside" });
  await insertTestPlacement(database, { placedAt: getPastInstant({ days: 30 }), note: "Note inside" });

  expect((await getThirtyDayReport()).match(/Note \w+/g)).toEqual(["Note inside"]);
});

describe("with two placements on one site", () => {
  beforeEach(async () => {
    await insertTestPlacement(database, { placedAt: getPastInstant({ days: 3 }) });
    await insertTestPlacement(database);
  });

  it.each(["2</strong>Placements", "3d</strong>Typical wear", "50%</strong>After full rest"])(
    "includes the metric %s",
    async (expected) => {
      expect(await getThirtyDayReport()).toContain(expected);
    },
  );

  it("draws the use count on one zone", async () => {
    expect((await getThirtyDayReport()).match(/\d+<\/text>/g)).toEqual(["2</text>"]);
  });
});

it("escapes markup in a note", async () => {
  await insertTestPlacement(database, { note: '<img src="x"> & more' });

  expect(await getThirtyDayReport()).toContain("&lt;img src=&quot;x&quot;&gt; &amp; more");
});
