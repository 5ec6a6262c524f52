import type { SqlReader } from "@/shared/database/database.types";
import type { Instant } from "@/shared/utils/instant";

import { ORDER_OLDEST_FIRST } from "../placements.sql";
import type { Placement } from "../placements.types";

/** The `placedAt` of the placement that would follow this one, which may have an unsaved `placedAt`. */
export async function getNextPlacedAt(
  reader: SqlReader,
  { trackId, placedAt, createdAt, id }: Pick<Placement, "trackId" | "placedAt" | "createdAt" | "id">,
): Promise<Instant | null> {
  const [next] = await reader.getAllAsync<{ placedAt: Instant }>(
    `SELECT placedAt FROM placements
     WHERE trackId = ? AND id <> ? AND (placedAt, createdAt, id) > (?, ?, ?) ${ORDER_OLDEST_FIRST} LIMIT 1`,
    [trackId, id, placedAt, createdAt, id],
  );
  return next?.placedAt ?? null;
}
