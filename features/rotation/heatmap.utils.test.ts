import { getCurrentInstant } from "@/shared/utils/instant";
import { getPastInstant } from "@/test/test-database";

import { getBandRanges, getElapsedDays, getHeatmapBand } from "./heatmap.utils";

it.each([
  [14, -1, "recent"],
  [14, 3.5, "recent"],
  [14, 4, "resting"],
  [14, 7.9, "resting"],
  [14, 8, "recovering"],
  [14, 14.5, "recovering"],
  [14, 15, "ready"],
  [5, 5.9, "resting"],
  [5, 6, "ready"],
  [1, 2, "ready"],
])("with restDays %i, a site placed %d days ago is %s", (restDays, days, expected) => {
  const elapsedDays = getElapsedDays(getPastInstant({ days }), getCurrentInstant());

  expect(getHeatmapBand(elapsedDays, restDays)).toBe(expected);
});

it("treats a never-used site as ready", () => {
  expect(getHeatmapBand(null, 14)).toBe("ready");
});

it.each([
  [14, ["recent 0 3", "resting 4 7", "recovering 8 14", "ready 15 null"]],
  [5, ["recent 0 3", "resting 4 5", "ready 6 null"]],
  [1, ["recent 0 1", "ready 2 null"]],
])("lists the reachable bands for restDays %i", (restDays, expected) => {
  const ranges = getBandRanges(restDays);

  expect(ranges.map(({ band, minDays, maxDays }) => `${band} ${minDays} ${maxDays}`)).toEqual(expected);
});
