import type { Database } from "@/shared/database/database.types";

export function setSyncEnabled(database: Database, syncEnabled: boolean): Promise<void> {
  return database.runTransaction("edit", async (transaction) => {
    await transaction.runAsync(
      "UPDATE preferences SET syncEnabled = ?, syncState = 'off', syncCause = 'notChecked'",
      [Number(syncEnabled)],
    );
  });
}
