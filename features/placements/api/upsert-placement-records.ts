import type { SqlConnection } from "@/shared/database/database.types";

import type { PlacementRecord } from "../placements.types";

/** One statement for any number of records. The fields that a tombstone lacks become NULL. */
export async function upsertPlacementRecords(
  transaction: SqlConnection,
  records: PlacementRecord[],
  { pending }: { pending: boolean },
): Promise<void> {
  await transaction.runAsync(
    `REPLACE INTO placements
       (id, trackId, siteId, placedAt, manualRemovedAt, note, createdAt, updatedAt, deleted, pending)
     SELECT value ->> 'id', value ->> 'trackId', value ->> 'siteId', value ->> 'placedAt',
       value ->> 'manualRemovedAt', value ->> 'note', value ->> 'createdAt', value ->> 'updatedAt',
       value ->> 'deleted', ?
     FROM json_each(?)`,
    [Number(pending), JSON.stringify(records)],
  );
}
