import { UnsupportedSchemaError } from "@/shared/database/migrate-schema";
import type { NotificationPermission } from "@/shared/services/notification-scheduler.types";

import { type ControlGroup, simulateForeground } from "./control-group";
import { devServices, sqlFaultInjector } from "./dev-services";
import { ICLOUD_CONTROLS } from "./icloud-controls";
import { loadSampleJournal, resetJournal } from "./sample-journal";
import { ThrowingField } from "./stand-ins/ThrowingField";

const { database, notificationScheduler, linkOpener } = devServices;

function setPermission(permission: NotificationPermission): void {
  notificationScheduler.permission = permission;
  simulateForeground();
}

function failStartupQuery(error?: Error): Promise<void> {
  sqlFaultInjector.failStatementsWith("FROM preferences", error);
  // An empty transaction makes every query run again.
  return database.runTransaction("merge", () => Promise.resolve());
}

export const CONTROL_GROUPS: ControlGroup[] = [
  {
    title: "Sample journals",
    describeState: () => "Each replaces the preview's journal.",
    controls: {
      "Fresh install": () => resetJournal(database),
      Empty: () => loadSampleJournal(database, { placementCount: 0 }),
      "Six months": () => loadSampleJournal(database, { placementCount: 80 }),
      "Due soon": () => loadSampleJournal(database, { placementCount: 80, hoursUntilDue: 4 }),
      Overdue: () => loadSampleJournal(database, { placementCount: 80, hoursUntilDue: -3 }),
      "100 placements": () => loadSampleJournal(database, { placementCount: 100 }),
      "1,600 placements": () => loadSampleJournal(database, { placementCount: 1600 }),
      "16,000 placements": () => loadSampleJournal(database, { placementCount: 16_000 }),
    },
  },
  {
    title: "Notifications",
    describeState: () =>
      [
        `Permission: ${notificationScheduler.permission}. Scheduled: ${notificationScheduler.notifications.length}.`,
        ...notificationScheduler.notifications.map(
          ({ fireAt, title }) => `${new Date(fireAt).toLocaleString()}: ${title}`,
        ),
      ].join("\n"),
    controls: {
      "Not asked": () => setPermission("undetermined"),
      Granted: () => setPermission("granted"),
      Denied: () => setPermission("denied"),
      "Tap a CGM reminder": () => notificationScheduler.simulateTap("cgm"),
    },
  },
  {
    title: "Looping app",
    describeState: () =>
      `Installed: ${linkOpener.isLoopingAppInstalled}. Last opened: ${linkOpener.openedUrls.at(-1) ?? "nothing"}`,
    controls: {
      Installed: () => (linkOpener.isLoopingAppInstalled = true),
      "Not installed": () => (linkOpener.isLoopingAppInstalled = false),
    },
  },
  ICLOUD_CONTROLS,
  {
    title: "Faults",
    describeState: () => "A reload clears them.",
    controls: {
      "Disk working": () => sqlFaultInjector.clearFault(),
      "Disk full": () => sqlFaultInjector.failCommits(),
      "Placements unreadable": () => sqlFaultInjector.failStatementsWith("FROM placement"),
      "Settings unreadable": () => failStartupQuery(),
      "Newer database": () => failStartupQuery(new UnsupportedSchemaError(99)),
      "Crash on Confirm": () => (devServices.DateTimeField = ThrowingField),
    },
  },
];

export async function runControl(label: string): Promise<void> {
  const control = CONTROL_GROUPS.find(({ controls }) => label in controls)?.controls[label];
  if (!control) throw new Error(`label must name a control, received "${label}"`);
  await control();
}
