import { createTaskQueue } from "@/shared/utils/task-queue";

import type { Database, SqlConnection, WriteKind } from "./database.types";
import { migrateSchema } from "./migrate-schema";
import { runAtomically } from "./run-atomically";

/** The last three make every commit remove deleted text from both the database file and its log. */
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -16384; -- Up to 16 MiB, which holds 16,000 placements with their indexes.
  PRAGMA secure_delete = ON;
  PRAGMA wal_autocheckpoint = 1;
  PRAGMA journal_size_limit = 0;`;

const PURGE_SQL = "VACUUM; PRAGMA wal_checkpoint(TRUNCATE);";

/** The first operation opens and migrates the database. If that fails, the next operation retries it. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueueTask = createTaskQueue();
  const listeners = new Set<(kind: WriteKind) => void>();
  let connection: SqlConnection | null = null;
  let isMigrated = false;

  function enqueueOperation<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => {
      connection ??= await openConnection();
      if (!isMigrated) {
        await connection.execAsync(CONNECTION_PRAGMAS);
        await migrateSchema(connection);
        isMigrated = true;
      }
      return operation(connection);
    });
  }

  return {
    getAllAsync: (sql, parameters) => enqueueOperation((reader) => reader.getAllAsync(sql, parameters)),
    runRead: enqueueOperation,
    async runTransaction(kind, operation) {
      const result = await enqueueOperation((writer) => runAtomically(writer, operation));
      listeners.forEach((listener) => listener(kind));
      return result;
    },
    waitForQueuedOperations: () => enqueueTask(() => Promise.resolve()),
    purgeDeletedContent: () => enqueueOperation((writer) => writer.execAsync(PURGE_SQL)),
    subscribeToWrites(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
