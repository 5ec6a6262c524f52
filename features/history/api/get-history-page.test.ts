import { createTestDatabase, insertTestPlacement } from "@/test/test-database";

import { getHistoryPage } from "./get-history-page";

const NO_FILTER = { trackId: "pump", siteId: null, searchText: "" };

let database;
beforeEach(() => {
  database = createTestDatabase();
});

describe("paging over placements with equal placedAt", () => {
  let firstPage, secondPage;
  beforeEach(async () => {
    for (const note of ["a", "b", "c"]) await insertTestPlacement(database, { note });
    firstPage = await getHistoryPage(database, NO_FILTER, { limit: 2 });
    secondPage = await getHistoryPage(database, NO_FILTER, {
      limit: 2,
      cursor: firstPage.items[1].placement,
    });
  });

  it("returns each placement once", () => {
    expect([...firstPage.items, ...secondPage.items].map(({ placement }) => placement.note)).toEqual([
      "c",
      "b",
      "a",
    ]);
  });

  it("clears hasMore on the last page", () => {
    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  });

  it("summarizes the whole month on its first item only", () => {
    expect([...firstPage.items, ...secondPage.items].map(({ month }) => month)).toEqual([
      { monthStart: "2027-01-01T05:00:00.000Z", placementCount: 3 },
      null,
      null,
    ]);
  });
});

it("assigns a placement to its month in the local zone", async () => {
  await insertTestPlacement(database, { placedAt: "2027-01-01T04:59:00.000Z" });

  const { items } = await getHistoryPage(database, NO_FILTER, { limit: 1 });

  expect(items[0].month).toEqual({ monthStart: "2026-12-01T05:00:00.000Z", placementCount: 1 });
});

it.each([
  ["LEFT abdomen", "", true],
  ["right", "", false],
  ["abdomen tape", "Extra Tape", true],
  ["CAFÉ", "at the café", true],
  ["café", "cafe\u0301", true],
  ["didn't", "Didn’t stick", true],
  ["übung", "ÜBUNG", true],
  ["БАССЕЙН", "бассейн", true],
  ["straße", "Straße", true],
  ["%", "100% fine", true],
  ["%", "fine", false],
  ["_", "a_b", true],
  ["_", "ab", false],
  ["*", "ab", false],
  ["?", "ab", false],
  ["[a-z]", "ab", false],
  ["[^x]*?", "odd [^x]*? text", true],
  ["' OR 1=1 --", "ab", false],
])("search %j on the left upper abdomen with note %j matches: %s", async (searchText, note, expected) => {
  await insertTestPlacement(database, { note });

  const { items } = await getHistoryPage(database, { ...NO_FILTER, searchText }, { limit: 1 });

  expect(items.length > 0).toBe(expected);
});
