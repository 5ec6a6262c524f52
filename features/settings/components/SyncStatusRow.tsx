import { router } from "expo-router";
import type { ReactNode } from "react";

import { useSyncOverview } from "@/features/sync/hooks/use-sync-overview";
import { LinkRow } from "@/shared/components/LinkRow";
import { useNow } from "@/shared/hooks/use-now";

import { describeSyncStatus, formatSyncSummary } from "../sync-text";

export function SyncStatusRow(): ReactNode {
  const query = useSyncOverview();
  const now = useNow();
  const overview = query.status === "success" ? query.data : undefined;
  return (
    <LinkRow
      icon={overview ? describeSyncStatus(overview).icon : "cloud-outline"}
      label="iCloud sync"
      value={overview && formatSyncSummary(overview, now)}
      onPress={() => router.navigate("/settings/sync")}
    />
  );
}
