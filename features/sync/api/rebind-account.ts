import type { Database } from "@/shared/database/database.types";
import type { SyncStore } from "@/shared/services/sync-store.types";

import { SyncError } from "../sync.utils";

import { resetCheckpoint } from "./reset-checkpoint";

/** Binds the journal to the signed-in account. The next sync creates the zone if needed and uploads all rows. */
export async function rebindAccount(database: Database, store: SyncStore): Promise<void> {
  const status = await store.getStatus();
  if (status.state !== "on") throw new SyncError(status);
  await resetCheckpoint(database, { accountId: status.accountId, zoneState: "unseen" });
}
