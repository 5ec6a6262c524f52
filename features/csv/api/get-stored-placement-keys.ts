import type { SqlReader } from "@/shared/database/database.types";

import type { StoredPlacementKey } from "../csv.types";

export function getStoredPlacementKeys(reader: SqlReader): Promise<StoredPlacementKey[]> {
  return reader.getAllAsync<StoredPlacementKey>("SELECT trackId, siteId, placedAt FROM placementHistory", []);
}
