import type { Href } from "expo-router";

import { createId } from "./create-id";

/** Each link has its own `linkId`, which makes History clear an earlier search. */
export function createHistoryLink(siteId?: string): Href {
  return { pathname: "/history", params: { siteId, linkId: createId() } };
}
