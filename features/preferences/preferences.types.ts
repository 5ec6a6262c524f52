import type { BodyFigureId } from "@/features/sites/sites.types";
import type { Instant } from "@/shared/utils/instant";

/** The synced part of the preferences. */
export type BodyFigurePreference = { bodyFigureId: BodyFigureId; updatedAt: Instant };

export type Preferences = BodyFigurePreference & {
  onboardingDone: boolean;
  disclaimerAcceptedAt: Instant | null;
};
