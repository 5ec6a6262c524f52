import { useRef, useState } from "react";

type Submission = {
  /** True from the first call until `action` rejects. */
  isSubmitted: boolean;
  hasFailed: boolean;
  submitForm: () => Promise<void>;
};

/** Runs `action` at most once, so a double tap has one effect. A rejection allows another attempt. */
export function useSubmit(action: () => Promise<void>): Submission {
  const isLocked = useRef(false);
  const [status, setStatus] = useState<"idle" | "submitted" | "failed">("idle");

  async function submitForm(): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setStatus("submitted");
    try {
      await action();
    } catch {
      isLocked.current = false;
      setStatus("failed");
    }
  }

  return { isSubmitted: status === "submitted", hasFailed: status === "failed", submitForm };
}
