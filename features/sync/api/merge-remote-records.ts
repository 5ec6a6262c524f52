import { upsertPlacementRecords } from "@/features/placements/api/upsert-placement-records";
import type { PlacementRecord } from "@/features/placements/placements.types";
import { writeBodyFigure } from "@/features/preferences/api/write-body-figure";
import { upsertSitePause } from "@/features/sites/api/upsert-site-pause";
import { upsertTrack } from "@/features/tracks/api/upsert-track";
import type { SqlConnection } from "@/shared/database/database.types";
import type { SyncRecord } from "@/shared/services/sync-store.types";
import type { Instant } from "@/shared/utils/instant";

import { parseJournalRecords } from "../sync-record.schema";
import { getRecordName, isLocalNewer } from "../sync.utils";

const NOT_PENDING = { pending: false };

/**
 * Handles pulled records and push results alike. A row stays pending only while the local copy is
 * newer, which keeps an edit that was made during a push.
 */
export async function mergeRemoteRecords(
  transaction: SqlConnection,
  remoteRecords: SyncRecord[],
): Promise<void> {
  const records = parseJournalRecords(remoteRecords);
  const localRows = await transaction.getAllAsync<{ type: string; id: string; updatedAt: Instant }>(
    `SELECT type, id, updatedAt FROM syncedRows WHERE id IN (${records.map(() => "?").join(", ")})`,
    records.map(({ id }) => id),
  );
  const localUpdatedAtByName = new Map(localRows.map((row) => [getRecordName(row), row.updatedAt]));

  const placements: PlacementRecord[] = [];
  for (const record of records) {
    const localUpdatedAt = localUpdatedAtByName.get(getRecordName(record));
    if (localUpdatedAt && isLocalNewer(localUpdatedAt, record.content.updatedAt)) continue;
    if (record.type === "Placement") placements.push(record.content);
    if (record.type === "Track") await upsertTrack(transaction, record.content, NOT_PENDING);
    if (record.type === "SitePause") await upsertSitePause(transaction, record.content, NOT_PENDING);
    if (record.type === "Preferences") await writeBodyFigure(transaction, record.content, NOT_PENDING);
  }
  await upsertPlacementRecords(transaction, placements, NOT_PENDING);
}
