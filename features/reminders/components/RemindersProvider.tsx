import { createContext, type ReactNode, useEffect, useMemo, useState } from "react";

import { useRequiredContext } from "@/shared/hooks/use-required-context";
import type { NotificationPermission } from "@/shared/services/notification-scheduler.types";
import { useServices } from "@/shared/services/services-context";
import { subscribeToForeground } from "@/shared/utils/app-state";
import { createCoalescedTask } from "@/shared/utils/task-queue";

import { reconcileReminders } from "../api/reconcile-reminders";

type Props = { children: ReactNode };

type ReminderPermission = {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  requestPermission: () => Promise<void>;
};

const RemindersContext = createContext<ReminderPermission | null>(null);

/** Reconciles reminders at launch, on foreground, and after a permission request, an edit or a merge. */
export function RemindersProvider({ children }: Props): ReactNode {
  const { database, notificationScheduler } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  const [refreshReminders] = useState(() =>
    createCoalescedTask(async () => {
      try {
        setPermission(await notificationScheduler.getPermission());
        await reconcileReminders(database, notificationScheduler);
      } catch {
        // The write that triggered this has been committed. The next trigger retries.
      }
    }),
  );

  useEffect(() => subscribeToForeground(refreshReminders), [refreshReminders]);
  useEffect(() => {
    void refreshReminders();
    return database.subscribeToWrites((kind) => {
      if (kind !== "metadata") void refreshReminders();
    });
  }, [database, refreshReminders]);

  const value = useMemo(() => {
    async function requestPermission(): Promise<void> {
      setPermission(await notificationScheduler.requestPermission());
      void refreshReminders();
    }
    return { permission, requestPermission };
  }, [permission, notificationScheduler, refreshReminders]);

  return <RemindersContext value={value}>{children}</RemindersContext>;
}

export function useReminderPermission(): ReminderPermission {
  return useRequiredContext(RemindersContext, "RemindersProvider");
}
