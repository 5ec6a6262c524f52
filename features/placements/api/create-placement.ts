import type { Database } from "@/shared/database/database.types";
import { getRequiredRow } from "@/shared/database/get-required-row";
import { createId } from "@/shared/utils/create-id";
import { EPOCH_INSTANT, getCurrentInstant, getMonotonicInstant, type Instant } from "@/shared/utils/instant";

import type { StoredPlacement } from "../placements.types";
import { assertValidPlacement } from "../placements.validation";

import { upsertPlacementRecords } from "./upsert-placement-records";

type NewPlacement = Pick<StoredPlacement, "trackId" | "siteId" | "placedAt" | "note">;

export function createPlacement(database: Database, input: NewPlacement): Promise<StoredPlacement> {
  return database.runTransaction("edit", async (transaction) => {
    // `createdAt` orders placements with equal `placedAt`, so it must exceed theirs.
    const { maxCreatedAt } = await getRequiredRow<{ maxCreatedAt: Instant | null }>(
      transaction,
      "SELECT max(createdAt) AS maxCreatedAt FROM placements WHERE trackId = ? AND placedAt = ?",
      [input.trackId, input.placedAt],
    );
    const createdAt = getMonotonicInstant(maxCreatedAt ?? EPOCH_INSTANT);
    const placement = { ...input, id: createId(), manualRemovedAt: null, createdAt, updatedAt: createdAt };
    assertValidPlacement(placement, getCurrentInstant());
    await upsertPlacementRecords(transaction, [{ ...placement, deleted: false }], { pending: true });
    return placement;
  });
}
