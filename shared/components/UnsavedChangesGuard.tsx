import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";

import { ActionButton } from "./ActionButton";
import { Dialog } from "./Dialog";

type Props = { hasUnsavedChanges: boolean };

/** iOS cannot dismiss a modal route while its dialog is closing, so the dialog also has no animation. */
const DIALOG_DISMISS_DELAY_MS = 80;

/** Asks for confirmation before a button, a gesture or Android back removes the screen. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    setTimeout(() => navigation.dispatch(action), DIALOG_DISMISS_DELAY_MS);
  }

  if (!blockedAction) return null;
  return (
    <Dialog
      isDestructive
      isAnimated={false}
      title="Discard changes?"
      message="What you entered isn't saved yet."
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
    >
      <ActionButton variant="danger" label="Discard" onPress={() => discardChanges(blockedAction)} />
    </Dialog>
  );
}
