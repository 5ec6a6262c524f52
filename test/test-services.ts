import { NativeDateTimeField } from "@/bootstrap/NativeDateTimeField";
import { FakeICloudModule } from "@/dev/stand-ins/fake-icloud-module";
import { FakeLinkOpener } from "@/dev/stand-ins/fake-link-opener";
import { completeOnboarding } from "@/features/onboarding/api/complete-onboarding";
import { createCloudKitSyncStore } from "@/features/sync/cloudkit/create-cloudkit-sync-store";
import { getCurrentInstant } from "@/shared/utils/instant";

import { createFakeNotificationScheduler } from "./fake-notification-scheduler";
import { createTestDatabase } from "./test-database";

function createFakeFileExchange() {
  return {
    shareCsv: jest.fn(async () => undefined),
    sharePdf: jest.fn(async () => undefined),
    pickFile: jest.fn(async () => ({ status: "canceled" })),
    deleteCachedFiles: jest.fn(async () => undefined),
  };
}

/** `iCloudModule` is the fake behind `syncStore`. It starts signed out. */
export function createFreshInstallServices(overrides = {}) {
  const iCloudModule = new FakeICloudModule(null);
  return {
    iCloudModule,
    syncStore: createCloudKitSyncStore(iCloudModule),
    fileExchange: createFakeFileExchange(),
    database: createTestDatabase(),
    notificationScheduler: createFakeNotificationScheduler(),
    linkOpener: new FakeLinkOpener(),
    DateTimeField: NativeDateTimeField,
    ...overrides,
  };
}

export function completeTestOnboarding(database, answers = {}) {
  return completeOnboarding(database, {
    disclaimerAcceptedAt: getCurrentInstant(),
    pump: {},
    cgm: {},
    ...answers,
  });
}

/** Services of an onboarded app with an empty journal. */
export async function createTestServices(overrides = {}) {
  const services = createFreshInstallServices(overrides);
  await completeTestOnboarding(services.database);
  return services;
}
