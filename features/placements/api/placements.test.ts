import { createTestDatabase, getTableRows, getTrackHistory, insertTestPlacement } from "@/test/test-database";

import { deletePlacement } from "./delete-placement";
import { getCurrentPlacement } from "./get-current-placement";
import { getPlacement } from "./get-placement";
import { updatePlacement } from "./update-placement";

let database, previous, latest;
beforeEach(async () => {
  database = createTestDatabase();
  previous = await insertTestPlacement(database, { placedAt: "2027-01-08T09:00:00.000Z" });
  latest = await insertTestPlacement(database, { placedAt: "2027-01-08T12:00:00.000Z", note: "Private" });
});

describe("createPlacement", () => {
  it("inserts a backdated placement between its neighbors", async () => {
    await insertTestPlacement(database, { placedAt: "2027-01-08T10:00:00.000Z" });

    expect(await getTrackHistory(database)).toMatchObject([
      { removedAt: "2027-01-08T10:00:00.000Z" },
      { removedAt: "2027-01-08T12:00:00.000Z" },
      { removedAt: null, id: latest.id },
    ]);
  });

  it("orders placements with equal placedAt by insertion", async () => {
    for (const note of ["a", "b", "c", "d"]) {
      await insertTestPlacement(database, { placedAt: latest.placedAt, note });
    }

    const history = await getTrackHistory(database);
    expect(history.map(({ note }) => note)).toEqual(["", "Private", "a", "b", "c", "d"]);
  });

  it("accepts a placedAt 5 minutes ahead", async () => {
    await insertTestPlacement(database, { placedAt: "2027-01-08T18:35:00.000Z" });

    expect(await getTrackHistory(database)).toHaveLength(3);
  });

  it.each([
    ["placedAt", "2027-01-08T18:35:00.001Z"],
    ["placedAt", "0026-01-08T12:00:00.000Z"],
    ["siteId", "forehead"],
    ["note", "a".repeat(501)],
  ])("rejects an invalid %s", async (field, value) => {
    await expect(insertTestPlacement(database, { [field]: value })).rejects.toThrow(field);
  });

  it.each([
    ["SQL syntax", `'); DROP TABLE placements; -- "\\`],
    ["500 emoji", "🙂".repeat(500)],
    ["only digits", "007"],
  ])("stores a note with %s unchanged", async (_description, note) => {
    const { id } = await insertTestPlacement(database, { note });

    expect(await getPlacement(database, id)).toMatchObject({ note });
  });
});

describe("updatePlacement", () => {
  it("reorders the history when placedAt changes", async () => {
    await updatePlacement(database, previous.id, { placedAt: "2027-01-08T13:00:00.000Z" });

    expect(await getCurrentPlacement(database, "pump")).toMatchObject({ id: previous.id });
  });

  it("accepts a manualRemovedAt later than the next placedAt", async () => {
    await updatePlacement(database, previous.id, { manualRemovedAt: "2027-01-08T14:00:00.000Z" });

    expect(await getPlacement(database, previous.id)).toMatchObject({
      removedAt: "2027-01-08T14:00:00.000Z",
    });
  });

  it("increases updatedAt after the clock is set back", async () => {
    jest.setSystemTime(new Date("2026-01-01T00:00:00.000Z"));

    await updatePlacement(database, latest.id, { note: "Edited" });

    expect(await getPlacement(database, latest.id)).toMatchObject({ updatedAt: "2027-01-08T18:30:00.001Z" });
  });

  it("rejects a deleted placement", async () => {
    await deletePlacement(database, latest.id);

    await expect(updatePlacement(database, latest.id, { note: "Edited" })).rejects.toThrow("deleted");
  });
});

describe("deletePlacement", () => {
  it("reopens the previous placement", async () => {
    await deletePlacement(database, latest.id);

    expect(await getCurrentPlacement(database, "pump")).toMatchObject({ id: previous.id });
  });

  it("does not reopen a previous placement that has a manualRemovedAt", async () => {
    await updatePlacement(database, previous.id, { manualRemovedAt: "2027-01-08T11:00:00.000Z" });

    await deletePlacement(database, latest.id);

    expect(await getCurrentPlacement(database, "pump")).toBeNull();
  });

  it("leaves a pending tombstone without content", async () => {
    await deletePlacement(database, latest.id);

    expect(await getTableRows(database, "placements")).toContainEqual({
      id: latest.id,
      trackId: null,
      siteId: null,
      placedAt: null,
      manualRemovedAt: null,
      note: null,
      createdAt: null,
      updatedAt: "2027-01-08T18:30:00.001Z",
      deleted: 1,
      pending: 1,
    });
  });
});
