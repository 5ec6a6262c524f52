import type { SqlConnection } from "@/shared/database/database.types";

import type { SitePause } from "../sites.types";

export async function upsertSitePause(
  transaction: SqlConnection,
  { siteId, pausedUntil, updatedAt }: SitePause,
  { pending }: { pending: boolean },
): Promise<void> {
  await transaction.runAsync(
    "REPLACE INTO sitePauses (siteId, pausedUntil, updatedAt, pending) VALUES (?, ?, ?, ?)",
    [siteId, pausedUntil, updatedAt, Number(pending)],
  );
}
