import type { SyncController } from "@/features/sync/sync.types";
import type { Services } from "@/shared/services/services.types";
import { rejectAfterTimeout } from "@/shared/utils/reject-after-timeout";

import { eraseJournal } from "./erase-journal";

const SYNC_TIMEOUT_MS = 5000;

export async function eraseAllData(
  { database, fileExchange }: Services,
  syncController: SyncController,
): Promise<void> {
  // Pulls the records that this device has not seen, so that they are erased too. Erase also works offline.
  await rejectAfterTimeout(syncController.requestSync(), SYNC_TIMEOUT_MS).catch(() => undefined);
  await fileExchange.deleteCachedFiles();
  await eraseJournal(database);
  await database.purgeDeletedContent();
}
