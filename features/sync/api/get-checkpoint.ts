import type { SqlReader } from "@/shared/database/database.types";

import type { SyncCheckpoint } from "../sync.types";

/** Null until the journal is bound to an account. */
export async function getCheckpoint(reader: SqlReader): Promise<SyncCheckpoint | null> {
  const [row] = await reader.getAllAsync<Omit<SyncCheckpoint, "hasSeenZone"> & { hasSeenZone: number }>(
    "SELECT accountId, cursor, formatVersion, hasSeenZone FROM syncCheckpoint",
    [],
  );
  return row ? { ...row, hasSeenZone: row.hasSeenZone === 1 } : null;
}
