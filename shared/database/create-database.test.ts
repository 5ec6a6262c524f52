import { readFileSync, writeFileSync } from "node:fs";

import { openNodeConnection } from "@/test/node-connection";
import {
  createDatabasePath,
  createTestDatabase,
  getTableRows,
  insertTestPlacement,
} from "@/test/test-database";

import { createDatabase } from "./create-database";
import { UnsupportedSchemaError } from "./migrate-schema";

function insertPause(transaction, siteId) {
  return transaction.runAsync("INSERT INTO sitePauses VALUES (?, NULL, '', 0)", [siteId]);
}

async function insertPauseThenThrow(transaction) {
  await insertPause(transaction, "rolledBack");
  throw new Error("Operation failed");
}

it("rolls back only the failed one of two overlapping transactions", async () => {
  const database = createTestDatabase();

  await Promise.allSettled([
    database.runTransaction("edit", insertPauseThenThrow),
    database.runTransaction("edit", (transaction) => insertPause(transaction, "committed")),
  ]);

  expect(await getTableRows(database, "sitePauses")).toMatchObject([{ siteId: "committed" }]);
});

it("notifies subscribers of the kind of a committed write", async () => {
  const database = createTestDatabase();
  const listener = jest.fn();
  database.subscribeToWrites(listener);

  await database.runTransaction("merge", (transaction) => insertPause(transaction, "committed"));

  expect(listener.mock.calls).toEqual([["merge"]]);
});

it("does not notify subscribers after a rollback", async () => {
  const database = createTestDatabase();
  const listener = jest.fn();
  database.subscribeToWrites(listener);

  await expect(database.runTransaction("edit", insertPauseThenThrow)).rejects.toThrow("Operation failed");

  expect(listener).not.toHaveBeenCalled();
});

it("retries a connection that failed to open", async () => {
  const openConnection = jest
    .fn(async () => openNodeConnection())
    .mockRejectedValueOnce(new Error("Cannot open"));
  const database = createDatabase(openConnection);
  await expect(getTableRows(database, "preferences")).rejects.toThrow("Cannot open");

  expect(await getTableRows(database, "preferences")).toHaveLength(1);
});

it("retries a migration that failed to commit", async () => {
  const database = createTestDatabase();
  database.faults.failCommits();
  await expect(getTableRows(database, "preferences")).rejects.toThrow("disk is full");

  database.faults.clearFault();

  expect(await getTableRows(database, "preferences")).toHaveLength(1);
});

it("keeps the rows of a database with a newer schema", async () => {
  const database = createTestDatabase();
  await database.connection.execAsync("CREATE TABLE future AS SELECT 1 AS id; PRAGMA user_version = 99");

  await expect(getTableRows(database, "future")).rejects.toThrow(UnsupportedSchemaError);

  expect(await getTableRows(database.connection, "future")).toEqual([{ id: 1 }]);
});

it("does not overwrite a corrupt database file", async () => {
  const filePath = createDatabasePath();
  const content = "not a database ".repeat(100);
  writeFileSync(filePath, content);

  await expect(getTableRows(createTestDatabase(filePath), "preferences")).rejects.toThrow("not a database");

  expect(readFileSync(filePath, "utf8")).toBe(content);
});

it.each([
  ["a tombstone with content", "deleted = 1"],
  ["a placement without a site", "siteId = NULL"],
  ["a removal before placedAt", "manualRemovedAt = '2020-01-01T00:00:00.000Z'"],
  ["a note over 500 characters", "note = hex(zeroblob(251))"],
  ["an unknown trackId", "trackId = 'pen'"],
])("rejects %s by a constraint", async (_description, assignment) => {
  const database = createTestDatabase();
  await insertTestPlacement(database);

  await expect(database.connection.execAsync(`UPDATE placements SET ${assignment}`)).rejects.toThrow(
    "CHECK constraint",
  );
});
