import { openDatabaseAsync } from "expo-sqlite";

import { createCloudKitSyncStore } from "@/features/sync/cloudkit/create-cloudkit-sync-store";
import { iCloudSyncModule } from "@/modules/icloud-sync";
import { createDatabase } from "@/shared/database/create-database";
import type { Services } from "@/shared/services/services.types";

import { expoFileExchange } from "./expo-file-exchange";
import { expoLinkOpener } from "./expo-link-opener";
import { createExpoNotificationScheduler } from "./expo-notification-scheduler";
import { NativeDateTimeField } from "./NativeDateTimeField";

export function createDeviceServices(): Services {
  return {
    database: createDatabase(() => openDatabaseAsync("fallow.db")),
    syncStore: createCloudKitSyncStore(iCloudSyncModule),
    fileExchange: expoFileExchange,
    notificationScheduler: createExpoNotificationScheduler(),
    linkOpener: expoLinkOpener,
    DateTimeField: NativeDateTimeField,
  };
}
