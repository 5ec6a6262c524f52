import * as fc from "fast-check";

import { getRotationData } from "@/features/rotation/api/get-rotation-data";
import { createRotationSnapshot } from "@/features/rotation/create-rotation-snapshot";
import { getSiteStatus } from "@/features/rotation/heatmap.utils";
import { SITE_IDS, SITES } from "@/features/sites/catalogue";
import { getTracks } from "@/features/tracks/api/get-tracks";
import { getCurrentInstant } from "@/shared/utils/instant";
import {
  closeTestDatabases,
  createTestDatabase,
  getPastInstant,
  getTrackHistory,
  insertTestPlacement,
} from "@/test/test-database";

import { deletePlacement } from "./delete-placement";
import { updatePlacement } from "./update-placement";

const operationArbitrary = fc.record({
  type: fc.constantFrom("log", "backdate", "edit", "remove", "delete"),
  trackId: fc.constantFrom("pump", "cgm"),
  siteId: fc.constantFrom(...SITE_IDS),
  days: fc.nat(20),
  targetIndex: fc.nat(),
});

async function applyOperation(database, { type, trackId, siteId, days, targetIndex }) {
  const instant = getPastInstant({ days });
  if (type === "log") return insertTestPlacement(database, { trackId, siteId });
  if (type === "backdate") return insertTestPlacement(database, { trackId, siteId, placedAt: instant });

  const history = await getTrackHistory(database, trackId);
  const target = history[targetIndex % history.length];
  if (!target) return;
  if (type === "delete") return deletePlacement(database, target.id);
  const changes = type === "edit" ? { siteId, placedAt: instant } : { manualRemovedAt: instant };
  await updatePlacement(database, target.id, changes).catch((error) =>
    expect(error.message).toContain("manualRemovedAt"),
  );
}

async function getTrackState(database, trackId) {
  const snapshot = createRotationSnapshot(
    await getRotationData(database),
    await getTracks(database),
    trackId,
  );
  const bands = SITES.map((site) => getSiteStatus(snapshot, site, getCurrentInstant()).band);
  return { bands, history: await getTrackHistory(database, trackId) };
}

function assertForEachOperation(checkOperation) {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { maxLength: 40, size: "max" }),
    async (operations) => {
      const database = createTestDatabase();
      for (const operation of operations) await checkOperation(database, operation);
    },
  );
  return fc.assert(property.afterEach(closeTestDatabases), { seed: 2027, numRuns: 100 });
}

it("leaves at most one open placement per track", () =>
  assertForEachOperation(async (database, operation) => {
    await applyOperation(database, operation);

    const history = await getTrackHistory(database, operation.trackId);
    expect(history.filter(({ removedAt }) => removedAt === null).length).toBeLessThanOrEqual(1);
  }));

it("never derives a negative wear duration", () =>
  assertForEachOperation(async (database, operation) => {
    await applyOperation(database, operation);

    const history = await getTrackHistory(database, operation.trackId);
    expect(history.filter(({ placedAt, removedAt }) => removedAt !== null && removedAt < placedAt)).toEqual(
      [],
    );
  }));

it("never changes the state of the other track", () =>
  assertForEachOperation(async (database, operation) => {
    const otherTrackId = operation.trackId === "pump" ? "cgm" : "pump";
    const expected = await getTrackState(database, otherTrackId);

    await applyOperation(database, operation);

    expect(await getTrackState(database, otherTrackId)).toEqual(expected);
  }));
