import { useFocusEffect } from "expo-router";
import { useCallback, useReducer } from "react";

import { subscribeToForeground } from "@/shared/utils/app-state";
import { getCurrentInstant, type Instant, MINUTE_MS } from "@/shared/utils/instant";

/** The time of the current render. A focused screen re-renders on focus, on foreground and each minute. */
export function useNow(): Instant {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useFocusEffect(
    useCallback(() => {
      requestRender();
      const intervalId = setInterval(requestRender, MINUTE_MS);
      const unsubscribe = subscribeToForeground(requestRender);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    }, []),
  );

  return getCurrentInstant();
}
