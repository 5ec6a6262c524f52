import { useIsFocused } from "expo-router";

import { type QueryState, useDatabaseQuery } from "@/shared/hooks/use-database-query";

import { getSyncOverview } from "../api/get-sync-overview";
import type { SyncOverview } from "../sync.types";

export function useSyncOverview(): QueryState<SyncOverview> {
  return useDatabaseQuery(getSyncOverview, { isEnabled: useIsFocused(), readsMetadata: true });
}
