import { Database } from "node-sqlite3-wasm";

/** Real SQLite behind the `SqlConnection` interface. */
export function openNodeConnection(filePath = ":memory:") {
  const sqlite = new Database(filePath);
  // This driver supports WAL only in exclusive locking mode.
  sqlite.exec("PRAGMA locking_mode = EXCLUSIVE");
  return {
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
    getAllAsync: async (sql, parameters) => sqlite.all(sql, parameters),
    close: () => sqlite.isOpen && sqlite.close(),
  };
}
