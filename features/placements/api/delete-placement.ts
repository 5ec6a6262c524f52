import type { Database } from "@/shared/database/database.types";

import { createTombstone } from "../placements.utils";

import { getPlacement } from "./get-placement";
import { upsertPlacementRecords } from "./upsert-placement-records";

/** Replaces the placement with a tombstone. An unknown or deleted `placementId` is a no-op. */
export function deletePlacement(database: Database, placementId: string): Promise<void> {
  return database.runTransaction("edit", async (transaction) => {
    const stored = await getPlacement(transaction, placementId);
    if (!stored) return;
    await upsertPlacementRecords(transaction, [createTombstone(stored)], { pending: true });
  });
}
