import type { SqlReader } from "@/shared/database/database.types";
import { getRequiredRow } from "@/shared/database/get-required-row";

import type { Preferences } from "../preferences.types";

type PreferencesRow = Omit<Preferences, "onboardingDone"> & { onboardingDone: number };

export async function getPreferences(reader: SqlReader): Promise<Preferences> {
  const row = await getRequiredRow<PreferencesRow>(
    reader,
    "SELECT bodyFigureId, updatedAt, onboardingDone, disclaimerAcceptedAt FROM preferences",
  );
  return { ...row, onboardingDone: row.onboardingDone === 1 };
}
