import { formatInstant } from "@/shared/utils/date-format";
import type { Instant } from "@/shared/utils/instant";

import type { SitePause } from "./sites.types";

/** The end of the site's pause, or null if the site is not paused at `now`. */
export function getPauseEnd(pauses: SitePause[], siteId: string, now: Instant): Instant | null {
  const pausedUntil = pauses.find((pause) => pause.siteId === siteId)?.pausedUntil;
  return pausedUntil && pausedUntil > now ? pausedUntil : null;
}

export function formatPauseEnd(pausedUntil: Instant): string {
  return `paused until ${formatInstant(pausedUntil, "monthDay")}`;
}
