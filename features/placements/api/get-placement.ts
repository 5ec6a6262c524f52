import type { SqlReader } from "@/shared/database/database.types";

import type { Placement } from "../placements.types";

/** Null for an unknown or deleted `placementId`. */
export async function getPlacement(reader: SqlReader, placementId: string): Promise<Placement | null> {
  const [placement] = await reader.getAllAsync<Placement>("SELECT * FROM placementHistory WHERE id = ?", [
    placementId,
  ]);
  return placement ?? null;
}
