import type { ComponentType } from "react";

import type { Database } from "@/shared/database/database.types";
import type { Instant } from "@/shared/utils/instant";

import type { FileExchange } from "./file-exchange.types";
import type { LinkOpener } from "./link-opener.types";
import type { NotificationScheduler } from "./notification-scheduler.types";
import type { SyncStore } from "./sync-store.types";

export type DateTimeFieldProps = { label: string; value: Instant; onChange: (value: Instant) => void };

/** The app's access to the device. Each entry point supplies its own implementations. */
export type Services = {
  database: Database;
  syncStore: SyncStore;
  fileExchange: FileExchange;
  notificationScheduler: NotificationScheduler;
  linkOpener: LinkOpener;
  DateTimeField: ComponentType<DateTimeFieldProps>;
};
