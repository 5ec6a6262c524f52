import { getPreferences } from "@/features/preferences/api/get-preferences";
import { getSitePauses } from "@/features/sites/api/get-site-pauses";
import { getTracks } from "@/features/tracks/api/get-tracks";
import type { SqlReader } from "@/shared/database/database.types";

import { type JournalRecord, PREFERENCES_RECORD_ID } from "../sync-record.schema";
import { getRecordName } from "../sync.utils";

/** The pending records other than placements. The catalogue bounds their number, so they fit one batch. */
export async function getPendingSettings(reader: SqlReader): Promise<JournalRecord[]> {
  const pendingRows = await reader.getAllAsync<{ type: string; id: string }>(
    "SELECT type, id FROM syncedRows WHERE pending = 1 AND type <> 'Placement'",
    [],
  );
  const pendingNames = new Set(pendingRows.map(getRecordName));

  const { bodyFigureId, updatedAt } = await getPreferences(reader);
  const records: JournalRecord[] = [
    { type: "Preferences", id: PREFERENCES_RECORD_ID, content: { bodyFigureId, updatedAt } },
  ];
  for (const track of Object.values(await getTracks(reader))) {
    records.push({ type: "Track", id: track.id, content: track });
  }
  for (const pause of await getSitePauses(reader)) {
    records.push({ type: "SitePause", id: pause.siteId, content: pause });
  }
  return records.filter((record) => pendingNames.has(getRecordName(record)));
}
