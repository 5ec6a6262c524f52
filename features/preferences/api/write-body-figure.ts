import type { SqlConnection } from "@/shared/database/database.types";

import type { BodyFigurePreference } from "../preferences.types";

export async function writeBodyFigure(
  transaction: SqlConnection,
  { bodyFigureId, updatedAt }: BodyFigurePreference,
  { pending }: { pending: boolean },
): Promise<void> {
  await transaction.runAsync("UPDATE preferences SET bodyFigureId = ?, updatedAt = ?, pending = ?", [
    bodyFigureId,
    updatedAt,
    Number(pending),
  ]);
}
