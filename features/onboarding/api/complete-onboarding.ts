import { getPreferences } from "@/features/preferences/api/get-preferences";
import { writeBodyFigure } from "@/features/preferences/api/write-body-figure";
import { writeOnboardingState } from "@/features/preferences/api/write-onboarding-state";
import { getTrack } from "@/features/tracks/api/get-track";
import { upsertTrack } from "@/features/tracks/api/upsert-track";
import { TRACK_IDS } from "@/features/tracks/tracks.types";
import type { Database } from "@/shared/database/database.types";
import { hasChangedValues } from "@/shared/utils/has-changed-values";
import { addDuration } from "@/shared/utils/instant";

import type { OnboardingAnswers } from "../onboarding.types";

/**
 * Changed rows get `updatedAt` + 1 ms instead of the current time. After a reinstall, the settings
 * in iCloud are therefore newer and win the merge.
 */
export function completeOnboarding(database: Database, answers: OnboardingAnswers): Promise<void> {
  const { bodyFigureId, disclaimerAcceptedAt } = answers;
  return database.runTransaction("edit", async (transaction) => {
    for (const trackId of TRACK_IDS) {
      const track = await getTrack(transaction, trackId);
      if (!hasChangedValues(track, answers[trackId])) continue;
      const updatedAt = addDuration(track.updatedAt, 1);
      await upsertTrack(transaction, { ...track, ...answers[trackId], updatedAt }, { pending: true });
    }

    const preferences = await getPreferences(transaction);
    if (bodyFigureId && bodyFigureId !== preferences.bodyFigureId) {
      const updatedAt = addDuration(preferences.updatedAt, 1);
      await writeBodyFigure(transaction, { bodyFigureId, updatedAt }, { pending: true });
    }

    await writeOnboardingState(transaction, { onboardingDone: true, disclaimerAcceptedAt });
  });
}
