import type { SqlConnection } from "@/shared/database/database.types";

import type { Preferences } from "../preferences.types";

export async function writeOnboardingState(
  transaction: SqlConnection,
  { onboardingDone, disclaimerAcceptedAt }: Pick<Preferences, "onboardingDone" | "disclaimerAcceptedAt">,
): Promise<void> {
  await transaction.runAsync("UPDATE preferences SET onboardingDone = ?, disclaimerAcceptedAt = ?", [
    Number(onboardingDone),
    disclaimerAcceptedAt,
  ]);
}
