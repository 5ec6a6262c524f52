import { useFocusEffect } from "expo-router";
import { createContext, type ReactNode, useCallback, useEffect, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { useRequiredContext } from "@/shared/hooks/use-required-context";

import { ToastBanner, type ToastContent } from "./ToastBanner";

type Props = { children: ReactNode };
type SetToast = (toast: ToastContent | null) => void;
type ShowToast = (toast: ToastContent) => void;

const TOAST_DURATION_MS = 5000;

const isScreenReaderEnabled = Platform.select({ native: () => AccessibilityInfo.isScreenReaderEnabled() });

const ToastContext = createContext<SetToast | null>(null);

/** Shows one toast at a time above `children`. A native modal covers it, so a modal needs its own host. */
export function ToastHost({ children }: Props): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(async () => {
      // A screen reader needs more time to reach the action, so the toast then stays until it is dismissed.
      if (toast.action && (await isScreenReaderEnabled?.())) return;
      setToast((current) => (current === toast ? null : current));
    }, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastBanner key={toast.message} toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastHost");
}

/** The previous screen's toast would cover Back, and its action would seem to apply to this screen. */
export function useDismissToastOnFocus(): void {
  const setToast = useRequiredContext(ToastContext, "ToastHost");
  useFocusEffect(useCallback(() => setToast(null), [setToast]));
}
