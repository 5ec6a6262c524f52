import { expoFileExchange } from "@/bootstrap/expo-file-exchange";
import { NativeDateTimeField } from "@/bootstrap/NativeDateTimeField";
import { createCloudKitSyncStore } from "@/features/sync/cloudkit/create-cloudkit-sync-store";
import { createDatabase } from "@/shared/database/create-database";
import type { Services } from "@/shared/services/services.types";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import { BrowserDateTimeField } from "./components/BrowserDateTimeField";
import { browserFileExchange } from "./stand-ins/browser-file-exchange";
import { FakeICloudModule } from "./stand-ins/fake-icloud-module";
import { FakeLinkOpener } from "./stand-ins/fake-link-opener";
import { InMemoryNotificationScheduler } from "./stand-ins/in-memory-notification-scheduler";
import { SqlFaultInjector } from "./stand-ins/sql-fault-injector";

const isBrowser = Platform.OS === "web";

export const sqlFaultInjector = new SqlFaultInjector();
export const iCloudModule = new FakeICloudModule(null);

export const devServices = {
  database: createDatabase(async () =>
    sqlFaultInjector.wrapConnection(await openDatabaseAsync("fallow-dev.db")),
  ),
  syncStore: createCloudKitSyncStore(iCloudModule),
  fileExchange: isBrowser ? browserFileExchange : expoFileExchange,
  notificationScheduler: new InMemoryNotificationScheduler(),
  linkOpener: new FakeLinkOpener(),
  DateTimeField: isBrowser ? BrowserDateTimeField : NativeDateTimeField,
} satisfies Services;
