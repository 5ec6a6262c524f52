import { createTestDatabase, insertTestPlacement } from "@/test/test-database";

import { getHistoryCsv } from "./get-history-csv";

it("exports both tracks oldest first, in local time with its offset", async () => {
  const database = createTestDatabase();
  await insertTestPlacement(database, { placedAt: "2026-10-31T14:00:00.000Z", note: 'Said "ouch", café' });
  await insertTestPlacement(database, { placedAt: "2026-11-03T14:30:00.000Z", siteId: "lower_back_R" });
  await insertTestPlacement(database, {
    placedAt: "2026-11-02T12:00:00.000Z",
    siteId: "upper_arm_L_lower",
    trackId: "cgm",
  });

  expect((await getHistoryCsv(database)).split("\r\n")).toEqual([
    "\uFEFFDevice,Site,Side,Region,Placed,Removed,Wear hours,Note",
    'Pump,Left upper abdomen,Left,Abdomen,2026-10-31T10:00:00-04:00,2026-11-03T09:30:00-05:00,72.5,"Said ""ouch"", café"',
    'CGM,"Back of left arm, low",Left,Upper arm,2026-11-02T07:00:00-05:00,,,',
    "Pump,Right lower back,Right,Lower back,2026-11-03T09:30:00-05:00,,,",
    "",
  ]);
});

it.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "=1+1\nsecond line", "'quoted"])(
  "exports the note %j as text",
  async (note) => {
    const database = createTestDatabase();
    await insertTestPlacement(database, { note });

    expect(await getHistoryCsv(database)).toContain(`,"'${note}"\r\n`);
  },
);
