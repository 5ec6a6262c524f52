import type { CloudKitResult, ICloudSyncModule } from "@/modules/icloud-sync/icloud-sync.types";
import { raceWithTimeout } from "@/shared/utils/race-with-timeout";

/** Per request, so that a long first sync can finish while it makes progress. */
const REQUEST_TIMEOUT_MS = 30_000;

function addTimeout<Value>(request: Promise<CloudKitResult<Value>>): Promise<CloudKitResult<Value>> {
  return raceWithTimeout(request, REQUEST_TIMEOUT_MS, { error: { code: "networkFailure" } });
}

/** A timeout ends the sync, so a late reply never leads to a further request. */
export function addRequestTimeouts(cloudKit: ICloudSyncModule): ICloudSyncModule {
  return {
    getAccount: () => addTimeout(cloudKit.getAccount()),
    createZone: (...parameters) => addTimeout(cloudKit.createZone(...parameters)),
    deleteZone: (...parameters) => addTimeout(cloudKit.deleteZone(...parameters)),
    fetchChanges: (...parameters) => addTimeout(cloudKit.fetchChanges(...parameters)),
    fetchRecords: (...parameters) => addTimeout(cloudKit.fetchRecords(...parameters)),
    saveRecords: (...parameters) => addTimeout(cloudKit.saveRecords(...parameters)),
  };
}
