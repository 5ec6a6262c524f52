import type { Database } from "@/shared/database/database.types";
import { getMonotonicInstant } from "@/shared/utils/instant";

import { getPlacement } from "./get-placement";
import { upsertPlacementRecords } from "./upsert-placement-records";

/** Replaces the placement with a tombstone. An unknown or deleted `placementId` is a no-op. */
export function deletePlacement(database: Database, placementId: string): Promise<void> {
  return database.runTransaction("edit", async (transaction) => {
    const stored = await getPlacement(transaction, placementId);
    if (!stored) return;
    const updatedAt = getMonotonicInstant(stored.updatedAt);
    await upsertPlacementRecords(transaction, [{ id: placementId, updatedAt, deleted: true }], {
      pending: true,
    });
  });
}
