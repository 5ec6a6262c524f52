import { getPlacements } from "@/features/placements/api/get-placements";
import type { SqlReader } from "@/shared/database/database.types";
import { compareInstants } from "@/shared/utils/instant";

import { formatHistoryCsv } from "../format-history-csv";

/** Both tracks, enabled or not, oldest first. Null for an empty journal. */
export async function getHistoryCsv(reader: SqlReader): Promise<string | null> {
  const placements = [...(await getPlacements(reader, "pump")), ...(await getPlacements(reader, "cgm"))];
  if (placements.length === 0) return null;
  return formatHistoryCsv(
    placements.sort((first, second) => compareInstants(first.placedAt, second.placedAt)),
  );
}
