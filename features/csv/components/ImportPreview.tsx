import { type ReactNode, useDeferredValue, useState } from "react";

import { useTrackSelection } from "@/features/tracks/components/TrackSelectionProvider";
import { ActionButton } from "@/shared/components/ActionButton";
import { InlineError } from "@/shared/components/InlineError";
import { MessageCard } from "@/shared/components/MessageCard";
import { MessageView } from "@/shared/components/MessageView";
import { ProgressBar } from "@/shared/components/ProgressBar";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { ScreenFooter } from "@/shared/components/ScreenFooter";
import { useSubmit } from "@/shared/hooks/use-submit";
import { useServices } from "@/shared/services/services-context";
import { formatCount } from "@/shared/utils/text-format";

import { importPlacements } from "../api/import-placements";
import type { CsvFile } from "../api/pick-csv-file";
import type { StoredPlacementKey } from "../csv.types";
import { type ImportAnswers, useImportPlan } from "../hooks/use-import-plan";

import { DateOrderQuestion } from "./DateOrderQuestion";
import { ImportRowDetails } from "./ImportRowDetails";
import { ImportSummary } from "./ImportSummary";
import { SiteMappingList } from "./SiteMappingList";

type Props = {
  file: CsvFile;
  storedKeys: StoredPlacementKey[];
  onChooseFile: () => void;
  onImported: (importedCount: number) => void;
};

const FAILURE_MESSAGE =
  "Couldn't import, so nothing was added. Check that your phone has free space, then try again.";

export function ImportPreview({ file, storedKeys, onChooseFile, onImported }: Props): ReactNode {
  const { database } = useServices();
  const { selectTrack } = useTrackSelection();
  const [answers, setAnswers] = useState<ImportAnswers>({
    dateOrder: file.dateOrder,
    siteMappings: new Map(),
  });
  const [progress, setProgress] = useState(0);
  // Deferred, so that an answer is displayed before a large file is planned again.
  const plannedAnswers = useDeferredValue(answers);
  const plan = useImportPlan(file, storedKeys, plannedAnswers);
  const newRows = plan?.newRows ?? [];
  const { isSubmitted, hasFailed, submitForm } = useSubmit(async () => {
    onImported(await importPlacements(database, newRows, setProgress));
    if (newRows[0]) selectTrack(newRows[0].trackId);
  });

  if (isSubmitted) {
    return (
      <MessageView
        icon="download-outline"
        title="Importing…"
        message={`Adding ${formatCount(newRows.length, "placement")} to your journal.`}
      >
        <ProgressBar label="Import progress" fraction={progress} />
      </MessageView>
    );
  }
  return (
    <>
      <ScreenContent>
        {!plan && (
          <MessageCard
            icon="calendar-outline"
            title="One question first"
            message={`Fallow found ${formatCount(file.rows.length, "row")}, and needs to know how you write dates.`}
          />
        )}
        {file.ambiguousDate && (
          <DateOrderQuestion
            ambiguousDate={file.ambiguousDate}
            value={answers.dateOrder}
            onChange={(dateOrder) => setAnswers({ ...answers, dateOrder })}
          />
        )}
        {plan && (
          <>
            <ImportSummary plan={plan} ignoredTitles={file.ignoredTitles} />
            <SiteMappingList
              names={plan.unknownSiteNames}
              value={answers.siteMappings}
              onChange={(siteMappings) => setAnswers({ ...answers, siteMappings })}
            />
            <ImportRowDetails plan={plan} />
          </>
        )}
      </ScreenContent>
      <ScreenFooter>
        {hasFailed && <InlineError message={FAILURE_MESSAGE} />}
        {newRows.length > 0 && (
          <ActionButton
            label={`Import ${formatCount(newRows.length, "placement")}`}
            disabled={answers !== plannedAnswers}
            onPress={submitForm}
          />
        )}
        <ActionButton variant="secondary" label="Choose another file" onPress={onChooseFile} />
      </ScreenFooter>
    </>
  );
}
