import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { useEffect } from "react";

import { subscribeToForeground } from "@/shared/utils/app-state";
import { clearDateFormatterCache } from "@/shared/utils/date-format";

/** Applies a locale, hour cycle or time zone that changed while the app was in the background. */
export function useDateSettingsRefresh(): void {
  useEffect(() => {
    const launchTimeZone = getCalendars()[0].timeZone;
    return subscribeToForeground(() => {
      clearDateFormatterCache();
      // Hermes caches the zone of `Date` for the lifetime of the JavaScript runtime.
      if (getCalendars()[0].timeZone !== launchTimeZone) void reloadAppAsync("Time zone changed");
    });
  }, []);
}
