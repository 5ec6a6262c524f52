import type { LinkOpener } from "@/shared/services/link-opener.types";

import { getHandoffUrlError } from "../handoff.utils";

/** Resolves to whether the link opened. It never rejects, because a failed hand-off is non-blocking. */
export async function openLoopingApp(linkOpener: LinkOpener, url: string | null): Promise<boolean> {
  if (url === null || getHandoffUrlError(url) !== null) return false;
  try {
    await linkOpener.openUrl(url);
    return true;
  } catch {
    return false;
  }
}
