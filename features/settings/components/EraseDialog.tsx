import { type ReactNode, useState } from "react";

import { useSyncController } from "@/features/sync/components/SyncProvider";
import { useSyncOverview } from "@/features/sync/hooks/use-sync-overview";
import { ActionButton } from "@/shared/components/ActionButton";
import { Dialog } from "@/shared/components/Dialog";
import { InlineError } from "@/shared/components/InlineError";
import { TextField } from "@/shared/components/TextField";
import { useToast } from "@/shared/components/ToastHost";
import { useSubmit } from "@/shared/hooks/use-submit";
import { useServices } from "@/shared/services/services-context";

import { eraseAllData } from "../api/erase-all-data";
import { describeEraseScope } from "../sync-text";

type Props = { onCancel: () => void };

const CONFIRMATION_WORD = "DELETE";
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export function EraseDialog({ onCancel }: Props): ReactNode {
  const services = useServices();
  const syncController = useSyncController();
  const syncQuery = useSyncOverview();
  const [typedText, setTypedText] = useState("");
  const showToast = useToast();
  const { isSubmitted, hasFailed, submitForm } = useSubmit(async () => {
    await eraseAllData(services, syncController);
    showToast({ kind: "success", message: "Erased from this phone" });
  });
  const scope = syncQuery.status === "success" ? describeEraseScope(syncQuery.data) : "";

  return (
    <Dialog
      isDestructive
      isCancelDisabled={isSubmitted}
      title="Erase all data?"
      message={`This erases every placement, note and setting on this phone, and can't be undone.\n\n${scope}`}
      onCancel={onCancel}
    >
      <TextField
        isLabelVisible
        label={FIELD_LABEL}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
      {hasFailed && <InlineError message="Couldn't erase your data. Please try again." />}
      <ActionButton
        variant="danger"
        label="Erase everything"
        disabled={typedText.trim() !== CONFIRMATION_WORD}
        isBusy={isSubmitted}
        onPress={submitForm}
      />
    </Dialog>
  );
}
