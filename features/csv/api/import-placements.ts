import { upsertPlacementRecords } from "@/features/placements/api/upsert-placement-records";
import type { PlacementRecord } from "@/features/placements/placements.types";
import type { Database } from "@/shared/database/database.types";
import { createId } from "@/shared/utils/create-id";
import { addDuration, getCurrentInstant, type Instant } from "@/shared/utils/instant";

import { clearDerivedRemovals } from "../clear-derived-removals";
import type { ImportRow } from "../csv.types";
import { createStoredPlacementMatcher } from "../stored-placement-matcher";

import { getStoredPlacementKeys } from "./get-stored-placement-keys";

const BATCH_SIZE = 500;

function createRecord(
  { trackId, siteId, placedAt, manualRemovedAt, note }: ImportRow,
  index: number,
  now: Instant,
): PlacementRecord {
  // `createdAt` orders placements with equal `placedAt`.
  const createdAt = addDuration(now, index);
  return {
    id: createId(),
    trackId,
    siteId,
    placedAt,
    manualRemovedAt,
    note,
    createdAt,
    updatedAt: now,
    deleted: false,
  };
}

/**
 * Inserts `rows` in one transaction, except those that a merge has stored since the preview.
 * `onProgress` receives a fraction from 0 to 1. Resolves to the number of inserted placements.
 */
export function importPlacements(
  database: Database,
  rows: ImportRow[],
  onProgress: (fraction: number) => void,
): Promise<number> {
  return database.runTransaction("edit", async (transaction) => {
    const now = getCurrentInstant();
    const storedKeys = await getStoredPlacementKeys(transaction);
    const isStored = createStoredPlacementMatcher(storedKeys);
    const unstoredRows = rows.filter((row) => !isStored(row));
    const newRows = clearDerivedRemovals(unstoredRows, storedKeys);

    for (let offset = 0; offset < newRows.length; offset += BATCH_SIZE) {
      const batch = newRows.slice(offset, offset + BATCH_SIZE);
      const records = batch.map((row, index) => createRecord(row, offset + index, now));
      await upsertPlacementRecords(transaction, records, { pending: true });
      onProgress((offset + batch.length) / newRows.length);
    }
    return newRows.length;
  });
}
