import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { subscribeToForeground } from "@/shared/utils/app-state";
import { getCurrentInstant, type Instant, MINUTE_MS } from "@/shared/utils/instant";

/** Changes with the minute and with the time zone. */
function getClockKey(): string {
  return `${Math.floor(Date.now() / MINUTE_MS)} ${new Date().getTimezoneOffset()}`;
}

/** The time of the current render. A focused screen re-renders on focus, on foreground and each minute. */
export function useNow(): Instant {
  const [, setClockKey] = useState(getClockKey);

  useFocusEffect(
    useCallback(() => {
      const updateClockKey = (): void => setClockKey(getClockKey());
      updateClockKey();
      const intervalId = setInterval(updateClockKey, MINUTE_MS);
      const unsubscribe = subscribeToForeground(updateClockKey);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    }, []),
  );

  return getCurrentInstant();
}
