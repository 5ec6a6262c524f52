import { FakeICloudModule } from "@/dev/stand-ins/fake-icloud-module";
import { runSync } from "@/features/sync/api/run-sync";
import { createCloudKitSyncStore } from "@/features/sync/cloudkit/create-cloudkit-sync-store";

import { createTestDatabase } from "./test-database";

/** A real database and the real `SyncStore` on a fake native module. */
export function createSyncDevice(account, filePath?) {
  const iCloudModule = new FakeICloudModule(account);
  return {
    database: createTestDatabase(filePath),
    iCloudModule,
    syncStore: createCloudKitSyncStore(iCloudModule),
  };
}

/** Syncs the devices in order. Resolves to the failure of the last one, or null. */
export async function syncDevices(...devices) {
  let failure = null;
  for (const { database, syncStore } of devices) failure = await runSync(database, syncStore);
  return failure;
}

/** Replaces the next call of a native method. `handleCall` receives a function that makes the real call. */
export function interceptNextCall({ iCloudModule }, methodName, handleCall) {
  jest
    .spyOn(iCloudModule, methodName)
    .mockImplementationOnce((...parameters) =>
      handleCall(() => FakeICloudModule.prototype[methodName].apply(iCloudModule, parameters)),
    );
}

export function getRemoteContents(account, recordType = "Placement") {
  const records = [...account.records.values()].filter((record) => record.recordType === recordType);
  return records.map(({ payload }) => JSON.parse(payload));
}
