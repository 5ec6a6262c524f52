import { formatRowNumbers } from "./format-row-numbers";

it("joins consecutive row numbers into ranges", () => {
  expect(formatRowNumbers([2, 3, 4, 9, 12, 13])).toBe("2–4, 9, 12–13");
});
