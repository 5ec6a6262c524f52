import { type ReactNode, useState } from "react";

import { useSyncController } from "@/features/sync/components/SyncProvider";
import { ActionButton } from "@/shared/components/ActionButton";
import { Dialog } from "@/shared/components/Dialog";
import { useExclusiveAction } from "@/shared/hooks/use-exclusive-action";

export function RebindButton(): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { isRunning, runAction } = useExclusiveAction(
    useSyncController().rebindAccount,
    "Couldn't reach iCloud. Please try again.",
  );

  function confirmRebind(): void {
    setIsDialogOpen(false);
    void runAction();
  }

  return (
    <>
      <ActionButton
        label="Sync this journal with this iCloud account"
        isBusy={isRunning}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title="Sync with this account?"
          message="Every placement and note on this phone will be uploaded to the iCloud account that's signed in now, and combined with any Fallow journal already there. The newer settings are kept."
          onCancel={() => setIsDialogOpen(false)}
        >
          <ActionButton label="Upload and sync" onPress={confirmRebind} />
        </Dialog>
      )}
    </>
  );
}
