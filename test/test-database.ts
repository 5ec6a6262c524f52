import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { SqlFaultInjector } from "@/dev/stand-ins/sql-fault-injector";
import { createPlacement } from "@/features/placements/api/create-placement";
import { createDatabase } from "@/shared/database/create-database";
import { addDuration, DAY_MS, getCurrentInstant, HOUR_MS } from "@/shared/utils/instant";

import { openNodeConnection } from "./node-connection";

const connections = [];
const temporaryDirectories = [];

export function closeTestDatabases() {
  for (const connection of connections.splice(0)) connection.close();
}

afterAll(() => {
  closeTestDatabases();
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true });
});

export function createDatabasePath() {
  const directory = mkdtempSync(path.join(tmpdir(), "fallow-"));
  temporaryDirectories.push(directory);
  return path.join(directory, "fallow.db");
}

/** The app's `Database`, with its raw `connection` and a `faults` injector attached. */
export function createTestDatabase(filePath?) {
  const connection = openNodeConnection(filePath);
  const faults = new SqlFaultInjector();
  connections.push(connection);
  return { ...createDatabase(async () => faults.wrapConnection(connection)), connection, faults };
}

export function insertTestPlacement(database, overrides = {}) {
  const defaults = { trackId: "pump", siteId: "abdomen_L_upper", placedAt: getCurrentInstant(), note: "" };
  return createPlacement(database, { ...defaults, ...overrides });
}

/** The non-deleted placements of a track, oldest first. */
export function getTrackHistory(database, trackId = "pump") {
  return database.getAllAsync(
    "SELECT * FROM placementHistory WHERE trackId = ? ORDER BY placedAt, createdAt, id",
    [trackId],
  );
}

export function getTableRows(database, tableName) {
  return database.getAllAsync(`SELECT * FROM ${tableName} ORDER BY 1`, []);
}

export function getPastInstant({ days = 0, hours = 0 }) {
  return addDuration(getCurrentInstant(), -(days * DAY_MS + hours * HOUR_MS));
}
