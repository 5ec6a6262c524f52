import type { ReactNode } from "react";

import { LinkRow } from "@/shared/components/LinkRow";
import { useToast } from "@/shared/components/ToastHost";
import { useExclusiveAction } from "@/shared/hooks/use-exclusive-action";
import { useServices } from "@/shared/services/services-context";
import { createDatedFileName } from "@/shared/utils/file-name";

import { getHistoryCsv } from "../api/get-history-csv";

const FAILURE_MESSAGE = "Couldn't export. Check that your phone has free space, then try again.";

export function ExportRow(): ReactNode {
  const { database, fileExchange } = useServices();
  const showToast = useToast();

  async function exportHistory(): Promise<void> {
    const csvText = await database.runRead(getHistoryCsv);
    if (csvText === null) showToast({ kind: "info", message: "Nothing to export yet. Log a site first." });
    else await fileExchange.shareCsv(createDatedFileName("history", "csv"), csvText);
  }

  const { isRunning, runAction } = useExclusiveAction(exportHistory, FAILURE_MESSAGE);
  return <LinkRow icon="share-outline" label="Export history (CSV)" isBusy={isRunning} onPress={runAction} />;
}
