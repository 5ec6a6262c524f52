import type { BodyFigureId } from "@/features/sites/sites.types";
import type { Database } from "@/shared/database/database.types";
import { getMonotonicInstant } from "@/shared/utils/instant";

import { getPreferences } from "./get-preferences";
import { writeBodyFigure } from "./write-body-figure";

export function setBodyFigure(database: Database, bodyFigureId: BodyFigureId): Promise<void> {
  return database.runTransaction("edit", async (transaction) => {
    const previous = await getPreferences(transaction);
    const updatedAt = getMonotonicInstant(previous.updatedAt);
    await writeBodyFigure(transaction, { bodyFigureId, updatedAt }, { pending: true });
  });
}
