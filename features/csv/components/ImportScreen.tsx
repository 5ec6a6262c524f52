import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { ActionButton } from "@/shared/components/ActionButton";
import { MessageView } from "@/shared/components/MessageView";
import { QueryBoundary } from "@/shared/components/QueryBoundary";
import { ScreenFooter } from "@/shared/components/ScreenFooter";
import { StackScreen } from "@/shared/components/StackScreen";
import { useDatabaseQuery } from "@/shared/hooks/use-database-query";
import { useExclusiveAction } from "@/shared/hooks/use-exclusive-action";
import { useServices } from "@/shared/services/services-context";
import { createHistoryLink } from "@/shared/utils/history-link";
import { formatCount } from "@/shared/utils/text-format";

import { getStoredPlacementKeys } from "../api/get-stored-placement-keys";
import { type CsvPickResult, pickCsvFile } from "../api/pick-csv-file";

import { ImportInstructions } from "./ImportInstructions";
import { ImportPreview } from "./ImportPreview";

type ImportStep = CsvPickResult | { importedCount: number } | null;

export function ImportScreen(): ReactNode {
  return (
    <StackScreen title="Import history">
      <ImportFlow />
    </StackScreen>
  );
}

function ImportFlow(): ReactNode {
  const { fileExchange } = useServices();
  const [step, setStep] = useState<ImportStep>(null);
  const storedQuery = useDatabaseQuery(getStoredPlacementKeys, {
    isEnabled: step !== null && "file" in step,
  });

  const { isRunning, runAction: chooseFile } = useExclusiveAction(async () => {
    const result = await pickCsvFile(fileExchange);
    if (result) setStep(result);
  }, "Couldn't open that file. Please try again.");

  if (step === null) {
    return (
      <>
        <ImportInstructions />
        <ScreenFooter>
          <ActionButton
            icon="folder-open-outline"
            label="Choose a file"
            isBusy={isRunning}
            onPress={chooseFile}
          />
        </ScreenFooter>
      </>
    );
  }
  if ("refusal" in step) {
    return (
      <MessageView
        icon="document-outline"
        tone="danger"
        title="Can't import this file"
        message={step.refusal}
      >
        <ActionButton label="Choose another file" isBusy={isRunning} onPress={chooseFile} />
      </MessageView>
    );
  }
  if ("importedCount" in step) {
    return (
      <MessageView
        icon="checkmark"
        title={`${formatCount(step.importedCount, "placement")} imported`}
        message="Your map, suggestions and reminders are up to date."
      >
        <ActionButton label="View History" onPress={() => router.dismissTo(createHistoryLink())} />
      </MessageView>
    );
  }
  return (
    <QueryBoundary query={storedQuery}>
      {(storedKeys) => (
        <ImportPreview
          key={step.file.pickedAt}
          file={step.file}
          storedKeys={storedKeys}
          onChooseFile={chooseFile}
          onImported={(importedCount) => setStep({ importedCount })}
        />
      )}
    </QueryBoundary>
  );
}
