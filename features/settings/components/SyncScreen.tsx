import type { ReactNode } from "react";

import { setSyncEnabled } from "@/features/sync/api/set-sync-enabled";
import { useIsSyncing, useSyncController } from "@/features/sync/components/SyncProvider";
import { useSyncOverview } from "@/features/sync/hooks/use-sync-overview";
import type { SyncOverview } from "@/features/sync/sync.types";
import { ActionButton } from "@/shared/components/ActionButton";
import { MessageCard } from "@/shared/components/MessageCard";
import { QueryBoundary } from "@/shared/components/QueryBoundary";
import { RowGroup } from "@/shared/components/RowGroup";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { StackScreen } from "@/shared/components/StackScreen";
import { SwitchRow } from "@/shared/components/SwitchRow";
import { ValueRow } from "@/shared/components/ValueRow";
import { useAutoSave } from "@/shared/hooks/use-auto-save";
import { useNow } from "@/shared/hooks/use-now";
import { formatRelativeDayAndTime } from "@/shared/utils/date-format";
import { capitalizeText, formatNumber } from "@/shared/utils/text-format";

import { describeSyncStatus, isRebindRequired } from "../sync-text";

import { RebindButton } from "./RebindButton";

export function SyncScreen(): ReactNode {
  const query = useSyncOverview();
  return (
    <StackScreen title="iCloud sync">
      <QueryBoundary query={query}>
        {(overview) => (
          <ScreenContent>
            <MessageCard {...describeSyncStatus(overview)} />
            {overview.syncCause !== "unsupported" && <SyncControls overview={overview} />}
          </ScreenContent>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

function SyncControls({ overview }: { overview: SyncOverview }): ReactNode {
  const now = useNow();
  const saveChange = useAutoSave();
  const { requestSync } = useSyncController();
  const isSyncing = useIsSyncing();
  const { syncEnabled, lastSyncAt, pendingCount } = overview;
  return (
    <>
      <RowGroup>
        <SwitchRow
          label="Sync with iCloud"
          value={syncEnabled}
          onChange={(isEnabled) => saveChange((database) => setSyncEnabled(database, isEnabled))}
        />
        <ValueRow
          label="Last synced"
          value={lastSyncAt ? capitalizeText(formatRelativeDayAndTime(lastSyncAt, now)) : "Never"}
        />
        <ValueRow label="Changes waiting" value={pendingCount === 0 ? "None" : formatNumber(pendingCount)} />
      </RowGroup>
      {isRebindRequired(overview) && <RebindButton />}
      {syncEnabled && (
        <ActionButton
          variant="secondary"
          icon="sync"
          label={isSyncing ? "Syncing…" : "Sync now"}
          isBusy={isSyncing}
          onPress={requestSync}
        />
      )}
    </>
  );
}
