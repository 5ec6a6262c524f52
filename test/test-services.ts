import { NativeDateTimeField } from "@/bootstrap/NativeDateTimeField";
import { FakeLinkOpener } from "@/dev/stand-ins/fake-link-opener";
import { completeOnboarding } from "@/features/onboarding/api/complete-onboarding";
import { getCurrentInstant } from "@/shared/utils/instant";

import { createFakeNotificationScheduler } from "./fake-notification-scheduler";
import { createTestDatabase } from "./test-database";

export function createFreshInstallServices(overrides = {}) {
  return {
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
