import { upsertPlacementRecords } from "@/features/placements/api/upsert-placement-records";
import type { Placement } from "@/features/placements/placements.types";
import { createTombstone } from "@/features/placements/placements.utils";
import { getPreferences } from "@/features/preferences/api/get-preferences";
import { writeBodyFigure } from "@/features/preferences/api/write-body-figure";
import { writeOnboardingState } from "@/features/preferences/api/write-onboarding-state";
import { getSitePauses } from "@/features/sites/api/get-site-pauses";
import { upsertSitePause } from "@/features/sites/api/upsert-site-pause";
import { DEFAULT_BODY_FIGURE_ID } from "@/features/sites/body-figures";
import { getTracks } from "@/features/tracks/api/get-tracks";
import { upsertTrack } from "@/features/tracks/api/upsert-track";
import { createDefaultTrack } from "@/features/tracks/tracks.utils";
import type { Database } from "@/shared/database/database.types";
import { getMonotonicInstant } from "@/shared/utils/instant";

const PENDING = { pending: true };

/**
 * Erases through ordinary pending writes, which sync like any others. Deleting the CloudKit zone
 * instead would lose placements that another device logs afterwards.
 */
export function eraseJournal(database: Database): Promise<void> {
  return database.runTransaction("edit", async (transaction) => {
    const placements = await transaction.getAllAsync<Pick<Placement, "id" | "updatedAt">>(
      "SELECT id, updatedAt FROM placementHistory",
      [],
    );
    await upsertPlacementRecords(transaction, placements.map(createTombstone), PENDING);

    for (const { id, updatedAt } of Object.values(await getTracks(transaction))) {
      const track = { ...createDefaultTrack(id), updatedAt: getMonotonicInstant(updatedAt) };
      await upsertTrack(transaction, track, PENDING);
    }
    for (const { siteId, updatedAt } of await getSitePauses(transaction)) {
      const pause = { siteId, pausedUntil: null, updatedAt: getMonotonicInstant(updatedAt) };
      await upsertSitePause(transaction, pause, PENDING);
    }

    const { updatedAt } = await getPreferences(transaction);
    const figure = { bodyFigureId: DEFAULT_BODY_FIGURE_ID, updatedAt: getMonotonicInstant(updatedAt) };
    await writeBodyFigure(transaction, figure, PENDING);
    await writeOnboardingState(transaction, { onboardingDone: false, disclaimerAcceptedAt: null });
  });
}
