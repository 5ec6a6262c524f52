import type { Database } from "@/shared/database/database.types";
import { getCurrentInstant, getMonotonicInstant } from "@/shared/utils/instant";

import type { PlacementInput } from "../placements.types";
import { assertValidPlacement } from "../placements.validation";

import { getPlacement } from "./get-placement";
import { upsertPlacementRecords } from "./upsert-placement-records";

/** Applies `changes` to the stored row, so that fields changed by a concurrent merge are kept. */
export function updatePlacement(
  database: Database,
  placementId: string,
  changes: Partial<PlacementInput>,
): Promise<void> {
  return database.runTransaction("edit", async (transaction) => {
    const stored = await getPlacement(transaction, placementId);
    if (!stored) throw new Error(`placementId "${placementId}" is unknown or deleted`);
    const updated = { ...stored, ...changes, updatedAt: getMonotonicInstant(stored.updatedAt) };
    assertValidPlacement(updated, getCurrentInstant(), stored);
    await upsertPlacementRecords(transaction, [{ ...updated, deleted: false }], { pending: true });
  });
}
