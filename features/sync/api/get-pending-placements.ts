import type { PlacementRecord, StoredPlacement } from "@/features/placements/placements.types";
import type { SqlReader } from "@/shared/database/database.types";

import type { JournalRecord } from "../sync-record.schema";
import { SYNC_BATCH_SIZE } from "../sync.utils";

type PlacementRow =
  (StoredPlacement & { deleted: 0 }) | (Pick<StoredPlacement, "id" | "updatedAt"> & { deleted: 1 });

type PendingBatch = { records: JournalRecord[]; lastRowId: number };

function convertRow(row: PlacementRow): PlacementRecord {
  return row.deleted === 1
    ? { id: row.id, updatedAt: row.updatedAt, deleted: true }
    : { ...row, deleted: false };
}

/**
 * The next batch after `afterRowId`, or null at the end. In storage order, a batch touches few
 * database pages, both here and on the devices that pull it.
 */
export async function getPendingPlacements(
  reader: SqlReader,
  afterRowId: number,
): Promise<PendingBatch | null> {
  const rows = await reader.getAllAsync<PlacementRow & { rowId: number }>(
    `SELECT rowid AS rowId, id, trackId, siteId, placedAt, manualRemovedAt, note, createdAt, updatedAt, deleted
     FROM placements WHERE pending = 1 AND rowid > ? ORDER BY rowid LIMIT ?`,
    [afterRowId, SYNC_BATCH_SIZE],
  );
  const lastRow = rows.at(-1);
  if (!lastRow) return null;
  return {
    records: rows.map(({ rowId: _rowId, ...row }) => ({
      type: "Placement",
      id: row.id,
      content: convertRow(row),
    })),
    lastRowId: lastRow.rowId,
  };
}
