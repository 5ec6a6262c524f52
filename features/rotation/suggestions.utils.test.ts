import * as fc from "fast-check";

import { SITE_IDS } from "@/features/sites/catalogue";
import { createDefaultTrack } from "@/features/tracks/tracks.utils";
import { addDuration, DAY_MS } from "@/shared/utils/instant";

import { suggestSites } from "./suggestions.utils";

const NOW = "2027-01-08T12:00:00.000Z";

function getSuggestedIds({
  enabledSiteIds = SITE_IDS,
  restDays = 14,
  daysSinceUse = {},
  currentSiteId,
  ...overrides
}) {
  const snapshot = {
    track: { ...createDefaultTrack("pump"), enabledSiteIds, restDays },
    latestPlacement: currentSiteId ? { siteId: currentSiteId, removedAt: null } : null,
    lastPlacedAtBySiteId: Object.fromEntries(
      Object.entries(daysSinceUse).map(([id, days]) => [id, addDuration(NOW, -days * DAY_MS)]),
    ),
    otherTrackSiteId: null,
    pauses: [],
    ...overrides,
  };
  return suggestSites(snapshot, NOW).map(({ site }) => site.id);
}

/** Takes the first suggestion every 3 days for a year, and returns the state before each pick. */
function simulateYear(settings) {
  const steps = [];
  let daysSinceUse = {};
  for (let day = 0; day < 365; day += 3) {
    const currentSiteId = steps.at(-1)?.pickedSiteId;
    const [pickedSiteId] = getSuggestedIds({ ...settings, daysSinceUse, currentSiteId });
    steps.push({ pickedSiteId, currentSiteId, daysSinceUse });
    const entries = Object.entries({ ...daysSinceUse, [pickedSiteId]: 0 });
    daysSinceUse = Object.fromEntries(entries.map(([id, days]) => [id, days + 3]));
  }
  return steps;
}

it("suggests the first site of three regions for an empty journal", () => {
  expect(getSuggestedIds({})).toEqual(["abdomen_L_upper", "upper_arm_L_outer", "thigh_L_upper"]);
});

it("prefers ready sites of the current region to an unrested site elsewhere", () => {
  const suggestedIds = getSuggestedIds({
    enabledSiteIds: [...SITE_IDS.slice(0, 4), "thigh_L_upper"],
    currentSiteId: "abdomen_L_upper",
    daysSinceUse: { thigh_L_upper: 10 },
  });

  expect(suggestedIds).toEqual(["abdomen_R_upper", "abdomen_L_lower", "abdomen_R_lower"]);
});

it("suggests unrested sites oldest first when none is ready", () => {
  const daysSinceUse = { abdomen_L_upper: 3, thigh_L_upper: 9, thigh_R_upper: 12, lower_back_L: 6 };

  const suggestedIds = getSuggestedIds({ enabledSiteIds: Object.keys(daysSinceUse), daysSinceUse });

  expect(suggestedIds).toEqual(["thigh_R_upper", "thigh_L_upper", "lower_back_L"]);
});

it("excludes the site of the other track", () => {
  expect(getSuggestedIds({ otherTrackSiteId: "abdomen_L_upper" })[0]).toBe("abdomen_R_upper");
});

it.each([
  ["2027-01-08T12:00:00.001Z", "abdomen_R_upper"],
  ["2027-01-08T12:00:00.000Z", "abdomen_L_upper"],
  [null, "abdomen_L_upper"],
])("with the first site paused until %s, suggests %s first", (pausedUntil, expected) => {
  expect(getSuggestedIds({ pauses: [{ siteId: "abdomen_L_upper", pausedUntil }] })[0]).toBe(expected);
});

it("uses regions of 8 and 2 sites evenly over a year of first suggestions", () => {
  const enabledSiteIds = SITE_IDS.filter((id) => /^(thigh|lower_back)/.test(id));

  const steps = simulateYear({ enabledSiteIds });

  const useCounts = enabledSiteIds.map(
    (id) => steps.filter(({ pickedSiteId }) => pickedSiteId === id).length,
  );
  expect(new Set(useCounts)).toEqual(new Set([12, 13]));
});

it("never picks an unrested site in a year while a ready candidate exists", () => {
  const settingsArbitrary = fc.record({
    enabledSiteIds: fc.subarray(SITE_IDS, { minLength: 2 }),
    restDays: fc.integer({ min: 1, max: 60 }),
  });

  fc.assert(
    fc.property(settingsArbitrary, ({ enabledSiteIds, restDays }) => {
      const violations = simulateYear({ enabledSiteIds, restDays }).filter(
        ({ pickedSiteId, currentSiteId, daysSinceUse }) => {
          const readyIds = enabledSiteIds.filter(
            (id) => id !== currentSiteId && (daysSinceUse[id] ?? Infinity) > restDays,
          );
          return readyIds.length > 0 && !readyIds.includes(pickedSiteId);
        },
      );
      expect(violations).toEqual([]);
    }),
    { seed: 2027, numRuns: 50 },
  );
});
