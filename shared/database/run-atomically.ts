import type { SqlConnection } from "./database.types";

export async function runAtomically<Result>(
  connection: SqlConnection,
  operation: (transaction: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await operation(connection);
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already; ROLLBACK then fails.
    await connection.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
