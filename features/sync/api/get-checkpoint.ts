import type { SqlReader } from "@/shared/database/database.types";

import type { SyncCheckpoint } from "../sync.types";

/** Null until the journal is bound to an account. */
export async function getCheckpoint(reader: SqlReader): Promise<SyncCheckpoint | null> {
  const [checkpoint] = await reader.getAllAsync<SyncCheckpoint>(
    "SELECT accountId, cursor, formatVersion, zoneState FROM syncCheckpoint",
    [],
  );
  return checkpoint ?? null;
}
