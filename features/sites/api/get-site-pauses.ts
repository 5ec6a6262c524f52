import type { SqlReader } from "@/shared/database/database.types";

import type { SitePause } from "../sites.types";

/** Includes expired and resumed pauses. */
export function getSitePauses(reader: SqlReader): Promise<SitePause[]> {
  return reader.getAllAsync<SitePause>("SELECT siteId, pausedUntil, updatedAt FROM sitePauses", []);
}
