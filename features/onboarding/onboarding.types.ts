import type { BodyFigureId } from "@/features/sites/sites.types";
import type { TrackId, TrackSettings } from "@/features/tracks/tracks.types";
import type { Instant } from "@/shared/utils/instant";

export type TrackAnswers = Partial<Pick<TrackSettings, "enabled" | "wearHours">>;

/** Holds only the questions that the user answered; the others keep their stored values. */
export type OnboardingAnswers = Record<TrackId, TrackAnswers> & {
  disclaimerAcceptedAt: Instant | null;
  bodyFigureId?: BodyFigureId;
};
