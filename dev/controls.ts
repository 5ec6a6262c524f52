import type { NotificationPermission } from "@/shared/services/notification-scheduler.types";

import { type ControlGroup, simulateForeground } from "./control-group";
import { devServices, sqlFaultInjector } from "./dev-services";
import { ICLOUD_CONTROLS } from "./icloud-controls";
import { loadSampleJournal, resetJournal } from "./sample-journal";

const { database, notificationScheduler, linkOpener } = devServices;

function setPermission(permission: NotificationPermission): void {
  notificationScheduler.permission = permission;
  simulateForeground();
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
    title: "Storage",
    describeState: () => `Writes fail: ${sqlFaultInjector.shouldFail("COMMIT")}.`,
    controls: {
      "Disk working": () => sqlFaultInjector.clearFault(),
      "Disk full": () => sqlFaultInjector.failCommits(),
      "Placements unreadable": () => (sqlFaultInjector.shouldFail = (sql) => sql.includes("FROM placement")),
      "Settings unreadable": () => (sqlFaultInjector.shouldFail = (sql) => sql.includes("FROM preferences")),
    },
  },
];

export async function runControl(label: string): Promise<void> {
  const control = CONTROL_GROUPS.find(({ controls }) => label in controls)?.controls[label];
  if (!control) throw new Error(`label must name a control, received "${label}"`);
  await control();
}
