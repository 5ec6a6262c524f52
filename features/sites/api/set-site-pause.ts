import type { Database } from "@/shared/database/database.types";
import { EPOCH_INSTANT, getMonotonicInstant, type Instant } from "@/shared/utils/instant";

import { getSitePauses } from "./get-site-pauses";
import { upsertSitePause } from "./upsert-site-pause";

/** A null `pausedUntil` resumes the site. */
export function setSitePause(database: Database, siteId: string, pausedUntil: Instant | null): Promise<void> {
  return database.runTransaction("edit", async (transaction) => {
    const previous = (await getSitePauses(transaction)).find((pause) => pause.siteId === siteId);
    const updatedAt = getMonotonicInstant(previous?.updatedAt ?? EPOCH_INSTANT);
    await upsertSitePause(transaction, { siteId, pausedUntil, updatedAt }, { pending: true });
  });
}
