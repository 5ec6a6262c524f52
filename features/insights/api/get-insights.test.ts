import { updatePlacement } from "@/features/placements/api/update-placement";
import { DAY_MS } from "@/shared/utils/instant";
import { createTestDatabase, insertTestPlacement } from "@/test/test-database";

import { getMetrics } from "../insights-display";

import { getInsights } from "./get-insights";

let database;
beforeEach(() => {
  database = createTestDatabase();
});

function getDecemberInstant(day) {
  return new Date(Date.UTC(2026, 11, day, 12)).toISOString();
}

async function getMetricValues(since = null) {
  return getMetrics(await getInsights(database, "pump", since)).map(({ value }) => value);
}

it("has no median or share without placements", async () => {
  expect(await getMetricValues()).toEqual(["0", "–", "–"]);
});

it("has no median with only a current placement", async () => {
  await insertTestPlacement(database);

  expect(await getMetricValues()).toEqual(["1", "–", "100%"]);
});

describe("with five pump placements", () => {
  let insights;
  beforeEach(async () => {
    const insertOnDay = (day, siteId) =>
      insertTestPlacement(database, { siteId, placedAt: getDecemberInstant(day) });
    await insertOnDay(1, "abdomen_L_upper");
    await insertOnDay(4, "thigh_R_upper");
    const { id } = await insertOnDay(8, "thigh_L_upper");
    await updatePlacement(database, id, { manualRemovedAt: getDecemberInstant(9) });
    // 14 days after the site's previous removal: a full rest.
    await insertOnDay(18, "abdomen_L_upper");
    // 16 days after the site's previous placement, but 12 days after its removal: no full rest.
    await insertOnDay(20, "thigh_R_upper");
    await insertTestPlacement(database, { trackId: "cgm", placedAt: getDecemberInstant(17) });
    insights = await getInsights(database, "pump", null);
  });

  it("counts the placements of the track", () => {
    expect(insights.placementCount).toBe(5);
  });

  it("takes the median wear of the finished placements", () => {
    expect(insights.medianWearMs).toBe(2.5 * DAY_MS);
  });

  it("counts a full rest from the previous removal", () => {
    expect(insights.fullRestCount).toBe(4);
  });

  it("counts uses by site", () => {
    expect(Object.fromEntries(insights.useCountBySiteId)).toEqual({
      abdomen_L_upper: 2,
      thigh_R_upper: 2,
      thigh_L_upper: 1,
    });
  });

  it("counts uses by side", () => {
    expect(insights).toMatchObject({ leftCount: 3, rightCount: 2 });
  });

  it("sorts regions by use", () => {
    expect(insights.regionUsage.map(({ region, useCount }) => `${region.id} ${useCount}`)).toEqual([
      "thigh 3",
      "abdomen 2",
      "upper_arm 0",
      "buttock 0",
      "lower_back 0",
      "flank 0",
    ]);
  });

  it("lists finished wear oldest first", () => {
    expect(insights.recentWear.map(({ wearMs }) => wearMs / DAY_MS)).toEqual([3, 4, 1, 2]);
  });

  it("formats the metrics", async () => {
    expect(await getMetricValues()).toEqual(["5", "2d 12h", "80%"]);
  });

  it("considers a removal before the range for the full rest", async () => {
    expect(await getMetricValues(getDecemberInstant(18))).toEqual(["2", "2d", "50%"]);
  });
});
