export type SqlValue = string | number | null;

export type SqlReader = {
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
};

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export type SqlConnection = SqlReader & {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
};

/**
 * What a transaction changed. Subscribers filter by it, which prevents feedback loops.
 * - `edit`: journal or settings, by the user on this device.
 * - `merge`: journal or settings, by sync.
 * - `metadata`: sync state or scheduled reminders only.
 */
export type WriteKind = "edit" | "merge" | "metadata";

/**
 * One SQLite connection behind a queue. An operation must use the connection that it receives:
 * awaiting another `Database` method inside it deadlocks.
 */
export type Database = SqlReader & {
  /** Runs several queries with no write between them. */
  runRead<Result>(operation: (reader: SqlReader) => Promise<Result>): Promise<Result>;
  /** Commits all statements of `operation` or none, and notifies subscribers after a commit. */
  runTransaction<Result>(
    kind: WriteKind,
    operation: (transaction: SqlConnection) => Promise<Result>,
  ): Promise<Result>;
  /** Resolves when the operations that are queued now have finished. */
  waitForQueuedOperations(): Promise<void>;
  /** Removes deleted content from the database file and its write-ahead log. */
  purgeDeletedContent(): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToWrites(listener: (kind: WriteKind) => void): () => void;
};
