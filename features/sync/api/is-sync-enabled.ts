import type { SqlReader } from "@/shared/database/database.types";
import { getRequiredRow } from "@/shared/database/get-required-row";

export async function isSyncEnabled(reader: SqlReader): Promise<boolean> {
  const row = await getRequiredRow<{ syncEnabled: number }>(reader, "SELECT syncEnabled FROM preferences");
  return row.syncEnabled === 1;
}
