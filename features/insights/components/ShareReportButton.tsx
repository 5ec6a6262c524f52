import type { ReactNode } from "react";

import { ActionButton } from "@/shared/components/ActionButton";
import { Footnote } from "@/shared/components/Footnote";
import { useExclusiveAction } from "@/shared/hooks/use-exclusive-action";
import { useServices } from "@/shared/services/services-context";
import { createDatedFileName } from "@/shared/utils/file-name";
import { getCurrentInstant } from "@/shared/utils/instant";

import { getReportHtml } from "../api/get-report-html";
import type { InsightsRange } from "../insights.types";

type Props = { range: InsightsRange };

const FAILURE_MESSAGE = "Couldn't create the report. Check that your phone has free space, then try again.";

export function ShareReportButton({ range }: Props): ReactNode {
  const { database, fileExchange } = useServices();

  async function shareReport(): Promise<void> {
    const html = await database.runRead((reader) => getReportHtml(reader, range, getCurrentInstant()));
    await fileExchange.sharePdf(createDatedFileName("report", "pdf"), html);
  }

  const { isRunning, runAction } = useExclusiveAction(shareReport, FAILURE_MESSAGE);
  return (
    <>
      <ActionButton
        variant="secondary"
        icon="document-text-outline"
        label="Share report (PDF)"
        isBusy={isRunning}
        onPress={runAction}
      />
      <Footnote text="For your care team: this period for every device you track, with your placements and notes." />
    </>
  );
}
