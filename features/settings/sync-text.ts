import type { SyncCause, SyncOverview } from "@/features/sync/sync.types";
import type { IconName } from "@/shared/components/Icon";
import type { MessageHeaderProps } from "@/shared/components/MessageHeader";
import { formatRelativeDayAndTime } from "@/shared/utils/date-format";
import type { Instant } from "@/shared/utils/instant";

type StatusText = { title: string; message: string };

const TEXT_BY_CAUSE: Record<SyncCause, StatusText> = {
  notChecked: { title: "Waiting for iCloud", message: "You can keep logging in the meantime." },
  disabled: {
    title: "Off",
    message: "Your journal stays on this phone. Anything already in iCloud stays there too.",
  },
  unsupported: {
    title: "Off – stays on this phone",
    message:
      "iCloud isn't available on Android, so your journal stays on this phone. To move to a new phone, export your history and import it there.",
  },
  noAccount: {
    title: "Off – no iCloud account",
    message:
      "Your journal stays on this phone. To sync it, sign in to iCloud in your phone's settings and allow Fallow to use it.",
  },
  restricted: {
    title: "iCloud is restricted",
    message: "Screen Time or a work profile blocks iCloud on this phone. Sync resumes when it's allowed.",
  },
  accountNotReady: {
    title: "iCloud isn't ready",
    message:
      "Your changes are saved on this phone. Check your Apple Account in your phone's settings, then sync again.",
  },
  offline: {
    title: "Can't reach iCloud",
    message:
      "You seem to be offline. Your changes are saved on this phone, and will sync when you open Fallow online.",
  },
  unavailable: {
    title: "iCloud is busy",
    message: "Your changes are saved on this phone. Fallow will try again by itself.",
  },
  quotaExceeded: {
    title: "Your iCloud is full",
    message: "Your changes are saved on this phone. Free up some iCloud storage, then sync again.",
  },
  accountChanged: {
    title: "Different iCloud account",
    message:
      "This journal syncs with another account, so nothing is being uploaded. Sign back in to that account, or sync with this one.",
  },
  zoneDeleted: {
    title: "Removed from iCloud",
    message:
      "Fallow's data was deleted from iCloud, so sync is paused. Your journal is still on this phone, and you can upload it again.",
  },
  unknown: {
    title: "Sync didn't finish",
    message: "Your changes are saved on this phone. Try again in a moment.",
  },
};

const SYNC_ON_TEXT: StatusText = {
  title: "Sync is on",
  message: "Your journal syncs between your iPhones through your own private iCloud.",
};

const SYNC_ICONS: Record<SyncOverview["syncState"], IconName> = {
  on: "cloud-done-outline",
  off: "cloud-offline-outline",
  error: "alert-circle-outline",
};

export function describeSyncStatus({ syncState, syncCause }: SyncOverview): MessageHeaderProps {
  const text = syncCause === null ? SYNC_ON_TEXT : TEXT_BY_CAUSE[syncCause];
  const icon = syncCause === "notChecked" ? "sync" : SYNC_ICONS[syncState];
  return { ...text, icon, tone: syncState === "error" ? "danger" : "accent" };
}

export function formatSyncSummary(overview: SyncOverview, now: Instant): string {
  if (overview.syncState === "error") return "Error";
  if (overview.syncState === "on" && overview.lastSyncAt) {
    return `On · ${formatRelativeDayAndTime(overview.lastSyncAt, now)}`;
  }
  return describeSyncStatus(overview).title;
}

/** Sync stays paused in these states until the user rebinds the journal. */
export function isRebindRequired({ syncCause }: SyncOverview): boolean {
  return syncCause === "accountChanged" || syncCause === "zoneDeleted";
}

export function describeEraseScope(overview: SyncOverview): string {
  const unseenEntries = "Entries that haven't reached this phone will remain.";
  if (overview.syncCause === "unsupported") return "Files you exported are not affected.";
  if (overview.syncState === "on") {
    return `They are erased from iCloud and your other devices too, so keep Fallow open and online for a moment. ${unseenEntries}`;
  }
  return `Any copies in iCloud or on other devices are erased only once this phone syncs. ${unseenEntries}`;
}
