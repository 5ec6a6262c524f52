import type { PlacementRecord, StoredPlacement } from "@/features/placements/placements.types";
import type { SqlReader } from "@/shared/database/database.types";

import type { JournalRecord } from "../sync-record.schema";
import { SYNC_BATCH_SIZE } from "../sync.utils";

type PlacementRow =
  (StoredPlacement & { deleted: 0 }) | (Pick<StoredPlacement, "id" | "updatedAt"> & { deleted: 1 });

function convertRow(row: PlacementRow): PlacementRecord {
  return row.deleted === 1
    ? { id: row.id, updatedAt: row.updatedAt, deleted: true }
    : { ...row, deleted: false };
}

/** One batch in id order, starting after `afterId`. */
export async function getPendingPlacements(reader: SqlReader, afterId: string): Promise<JournalRecord[]> {
  const rows = await reader.getAllAsync<PlacementRow>(
    `SELECT id, trackId, siteId, placedAt, manualRemovedAt, note, createdAt, updatedAt, deleted
     FROM placements WHERE pending = 1 AND id > ? ORDER BY id LIMIT ?`,
    [afterId, SYNC_BATCH_SIZE],
  );
  return rows.map((row) => ({ type: "Placement", id: row.id, content: convertRow(row) }));
}
