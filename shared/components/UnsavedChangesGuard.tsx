import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";

import { ActionButton } from "./ActionButton";
import { Dialog } from "./Dialog";

type Props = { hasUnsavedChanges: boolean };

/** Asks for confirmation before a button, a gesture or Android back removes the screen. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    // iOS cannot dismiss a modal route in the same frame as the dialog that the route presents.
    requestAnimationFrame(() => navigation.dispatch(action));
  }

  if (!blockedAction) return null;
  return (
    <Dialog
      isDestructive
      title="Discard changes?"
      message="What you entered here hasn't been saved."
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
    >
      <ActionButton variant="danger" label="Discard" onPress={() => discardChanges(blockedAction)} />
    </Dialog>
  );
}
