import { useRef, useState } from "react";

import { useToast } from "@/shared/components/ToastHost";

type ExclusiveAction = { isRunning: boolean; runAction: () => Promise<void> };

/** For a repeatable action. Calls during a run are ignored, and a rejection shows `failureMessage`. */
export function useExclusiveAction(action: () => Promise<void>, failureMessage: string): ExclusiveAction {
  const showToast = useToast();
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    await action().catch(() => showToast({ kind: "error", message: failureMessage }));
    isLocked.current = false;
    setIsRunning(false);
  }

  return { isRunning, runAction };
}
