import type { SyncController } from "@/features/sync/sync.types";
import type { Services } from "@/shared/services/services.types";
import { raceWithTimeout } from "@/shared/utils/race-with-timeout";

import { eraseJournal } from "./erase-journal";

const SYNC_TIMEOUT_MS = 5000;

export async function eraseAllData(
  { database, fileExchange }: Services,
  syncController: SyncController,
): Promise<void> {
  // Pulls the records that this device has not seen, so that they are erased too.
  await raceWithTimeout(syncController.requestSync(), SYNC_TIMEOUT_MS, undefined);
  await fileExchange.deleteCachedFiles();
  await eraseJournal(database);
  // The commit has already overwritten the text. VACUUM is a second safeguard, and needs free disk space.
  await database.purgeDeletedContent().catch(() => undefined);
  // Skips the usual delay, because the user may be about to delete the app.
  void syncController.requestSync();
}
