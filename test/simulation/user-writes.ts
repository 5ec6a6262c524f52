import { deletePlacement } from "@/features/placements/api/delete-placement";
import { updatePlacement } from "@/features/placements/api/update-placement";
import { setBodyFigure } from "@/features/preferences/api/set-body-figure";
import { eraseJournal } from "@/features/settings/api/erase-journal";
import { setSitePause } from "@/features/sites/api/set-site-pause";
import { SITE_IDS } from "@/features/sites/catalogue";
import { BODY_FIGURE_IDS } from "@/features/sites/sites.types";
import { updateTrack } from "@/features/tracks/api/update-track";
import { TRACK_IDS } from "@/features/tracks/tracks.types";

import { getPastInstant, insertTestPlacement } from "../test-database";
import { completeTestOnboarding } from "../test-services";

export function pickItem(items, choice) {
  return items[choice % items.length];
}

async function withPlacement(database, choice, writePlacement) {
  const placements = await database.getAllAsync(
    "SELECT * FROM placementHistory ORDER BY createdAt, note",
    [],
  );
  if (placements.length > 0) await writePlacement(pickItem(placements, choice));
}

/** The app's real write operations. `choice` is a random integer that selects their arguments. */
export const USER_WRITES = {
  logPlacement: (database, choice) =>
    insertTestPlacement(database, {
      trackId: pickItem(TRACK_IDS, choice),
      siteId: pickItem(SITE_IDS, choice),
      placedAt: getPastInstant({ hours: choice % 3 }),
      note: `Logged ${choice}`,
    }),
  editNote: (database, choice) =>
    withPlacement(database, choice, ({ id }) => updatePlacement(database, id, { note: `Edited ${choice}` })),
  setRemovalTime: (database, choice) =>
    withPlacement(database, choice, ({ id }) =>
      updatePlacement(database, id, {
        placedAt: getPastInstant({ hours: 2 }),
        manualRemovedAt: getPastInstant({ hours: 1 }),
      }),
    ),
  deletePlacement: (database, choice) =>
    withPlacement(database, choice, ({ id }) => deletePlacement(database, id)),
  changeTrack: (database, choice) =>
    updateTrack(database, pickItem(TRACK_IDS, choice), { restDays: 1 + (choice % 60) }),
  changeFigure: (database, choice) => setBodyFigure(database, pickItem(BODY_FIGURE_IDS, choice)),
  pauseSite: (database, choice) => setSitePause(database, SITE_IDS[choice % 2], getPastInstant({ days: -7 })),
  completeOnboarding: (database, choice) =>
    completeTestOnboarding(database, { pump: { wearHours: 12 + (choice % 100) } }),
  eraseJournal,
};
