import { openDatabaseAsync } from "expo-sqlite";

import { createDatabase } from "@/shared/database/create-database";
import type { Services } from "@/shared/services/services.types";

import { expoLinkOpener } from "./expo-link-opener";
import { createExpoNotificationScheduler } from "./expo-notification-scheduler";
import { NativeDateTimeField } from "./NativeDateTimeField";

export function createDeviceServices(): Services {
  return {
    database: createDatabase(() => openDatabaseAsync("fallow.db")),
    notificationScheduler: createExpoNotificationScheduler(),
    linkOpener: expoLinkOpener,
    DateTimeField: NativeDateTimeField,
  };
}
