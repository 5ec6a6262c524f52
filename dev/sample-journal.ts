import { upsertPlacementRecords } from "@/features/placements/api/upsert-placement-records";
import { writeOnboardingState } from "@/features/preferences/api/write-onboarding-state";
import type { Database, SqlConnection } from "@/shared/database/database.types";
import { getCurrentInstant } from "@/shared/utils/instant";

import { createSamplePlacements, type SampleOptions } from "./sample-placements";

/** Unlike "Erase all data", this leaves no tombstones, as after a reinstall. */
function deleteAllRows(transaction: SqlConnection): Promise<void> {
  return transaction.execAsync(`
    DELETE FROM placements;
    DELETE FROM tracks;
    DELETE FROM sitePauses;
    DELETE FROM syncCheckpoint;
    REPLACE INTO preferences DEFAULT VALUES;
  `);
}

export function resetJournal(database: Database): Promise<void> {
  return database.runTransaction("edit", deleteAllRows);
}

export function loadSampleJournal(database: Database, options: SampleOptions): Promise<void> {
  const now = getCurrentInstant();
  return database.runTransaction("edit", async (transaction) => {
    await deleteAllRows(transaction);
    await writeOnboardingState(transaction, { onboardingDone: true, disclaimerAcceptedAt: now });
    await upsertPlacementRecords(transaction, createSamplePlacements(options, now), { pending: true });
  });
}
