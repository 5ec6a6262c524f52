import type { CloudKitResult, ICloudSyncModule } from "@/modules/icloud-sync/icloud-sync.types";
import { raceWithTimeout } from "@/shared/utils/race-with-timeout";

/** Per request, so that a long first sync can finish while it makes progress. */
const REQUEST_TIMEOUT_MS = 30_000;

function limitDuration<Value>(request: Promise<CloudKitResult<Value>>): Promise<CloudKitResult<Value>> {
  return raceWithTimeout(request, REQUEST_TIMEOUT_MS, { error: { code: "networkFailure" } });
}

/** A timeout ends the sync, so a late reply never leads to a further request. */
export function addRequestTimeouts(cloudKit: ICloudSyncModule): ICloudSyncModule {
  return {
    getAccount: () => limitDuration(cloudKit.getAccount()),
    createZone: (...parameters) => limitDuration(cloudKit.createZone(...parameters)),
    deleteZone: (...parameters) => limitDuration(cloudKit.deleteZone(...parameters)),
    fetchChanges: (...parameters) => limitDuration(cloudKit.fetchChanges(...parameters)),
    fetchRecords: (...parameters) => limitDuration(cloudKit.fetchRecords(...parameters)),
    saveRecords: (...parameters) => limitDuration(cloudKit.saveRecords(...parameters)),
  };
}
