import type { PlacementRecord } from "@/features/placements/placements.types";
import { SITES } from "@/features/sites/catalogue";
import type { TrackId } from "@/features/tracks/tracks.types";
import { createDefaultTrack } from "@/features/tracks/tracks.utils";
import { createId } from "@/shared/utils/create-id";
import { addDuration, HOUR_MS, type Instant } from "@/shared/utils/instant";

export type SampleOptions = { placementCount: number; hoursUntilDue?: number };

/** A 3-day pump and a 10-day sensor over the same period. */
const PUMP_SHARE = 10 / 13;
const NOTE_PROBABILITY = 0.25;
const SHORT_WEAR_PROBABILITY = 0.08;

const NOTES = [
  "Extra tape for the pool, held fine",
  "Caught on a door frame",
  "Comfortable for sleeping",
  "Waistband rubbed a little",
  "Changed at the café before the train",
  "Itchy under the adhesive on the last day",
];

const SITE_IDS_BY_TRACK: Record<TrackId, string[]> = {
  pump: SITES.filter(({ regionId }) => regionId !== "upper_arm").map(({ id }) => id),
  cgm: SITES.filter(({ regionId }) => regionId === "upper_arm").map(({ id }) => id),
};

/** The newest sites, so that the front view shows every band. */
const NEWEST_SITE_IDS: Record<TrackId, string[]> = {
  pump: ["abdomen_L_upper", "thigh_R_upper", "flank_L_lower", "abdomen_R_lower", "lower_back_R"],
  cgm: ["upper_arm_R_outer", "upper_arm_L_upper"],
};

/** A Park–Miller generator, so that a sample journal is the same on every run. */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function createTrackPlacements(
  trackId: TrackId,
  count: number,
  dueAt: Instant,
  now: Instant,
): PlacementRecord[] {
  const getRandom = createRandomGenerator(20_270_108);
  const pickItem = (items: string[]): string => items[Math.floor(getRandom() * items.length)] ?? "";
  const wearMs = createDefaultTrack(trackId).wearHours * HOUR_MS;
  const records: PlacementRecord[] = [];
  let placedAt = addDuration(dueAt, -wearMs);

  for (let index = 0; index < count; index++) {
    const siteId = NEWEST_SITE_IDS[trackId][index] ?? pickItem(SITE_IDS_BY_TRACK[trackId]);
    const note = getRandom() < NOTE_PROBABILITY ? pickItem(NOTES) : "";
    records.push({
      id: createId(),
      trackId,
      siteId,
      placedAt,
      manualRemovedAt: null,
      note,
      createdAt: placedAt,
      updatedAt: now,
      deleted: false,
    });
    const wearFactor =
      getRandom() < SHORT_WEAR_PROBABILITY ? 0.3 + 0.3 * getRandom() : 0.94 + 0.12 * getRandom();
    placedAt = addDuration(placedAt, -Math.round(wearMs * wearFactor));
  }
  return records.reverse();
}

export function createSamplePlacements(
  { placementCount, hoursUntilDue = 19 }: SampleOptions,
  now: Instant,
): PlacementRecord[] {
  const pumpCount = Math.round(placementCount * PUMP_SHARE);
  const dueAt = addDuration(now, hoursUntilDue * HOUR_MS);
  return [
    ...createTrackPlacements("pump", pumpCount, dueAt, now),
    ...createTrackPlacements("cgm", placementCount - pumpCount, dueAt, now),
  ];
}
