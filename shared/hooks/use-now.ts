import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { subscribeToForeground } from "@/shared/utils/app-state";
import { getCurrentInstant, type Instant, MINUTE_MS } from "@/shared/utils/instant";

function getEpochMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS);
}

/** The time of the current render. A focused screen re-renders on focus, on foreground and each minute. */
export function useNow(): Instant {
  const [, setEpochMinute] = useState(getEpochMinute);

  useFocusEffect(
    useCallback(() => {
      const updateMinute = (): void => setEpochMinute(getEpochMinute());
      updateMinute();
      const intervalId = setInterval(updateMinute, MINUTE_MS);
      const unsubscribe = subscribeToForeground(updateMinute);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    }, []),
  );

  return getCurrentInstant();
}
