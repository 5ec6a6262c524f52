import type { SqlConnection } from "./database.types";
import { getRequiredRow } from "./get-required-row";
import { MIGRATIONS } from "./migrations";
import { runAtomically } from "./run-atomically";

export class UnsupportedSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`user_version must be at most ${MIGRATIONS.length}, received ${schemaVersion}`);
  }
}

export async function migrateSchema(connection: SqlConnection): Promise<void> {
  const { user_version: schemaVersion } = await getRequiredRow<{ user_version: number }>(
    connection,
    "PRAGMA user_version",
  );
  if (schemaVersion > MIGRATIONS.length) throw new UnsupportedSchemaError(schemaVersion);
  if (schemaVersion === MIGRATIONS.length) return;

  await runAtomically(connection, async (transaction) => {
    for (const migration of MIGRATIONS.slice(schemaVersion)) await transaction.execAsync(migration);
    await transaction.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
