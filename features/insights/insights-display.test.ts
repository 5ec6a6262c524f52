import { getSiteUsage } from "./insights-display";

const INSIGHTS = {
  useCountBySiteId: new Map([
    ["rare", 2],
    ["common", 5],
    ["most", 8],
  ]),
};

it.each([
  ["unused", "light", undefined],
  ["rare", "light", "#DCE0FF"],
  ["common", "light", "#6558E8"],
  ["most", "light", "#432DD7"],
  ["most", "dark", "#DCE0FF"],
])("fills the %s site in the %s scheme with %s", (siteId, colorScheme, expected) => {
  expect(getSiteUsage(INSIGHTS, siteId, colorScheme).colors?.fill).toBe(expected);
});
