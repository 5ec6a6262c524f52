import { detectDateOrder } from "./detect-date-order";

it.each([
  ["01/02/2026", "13/02/2026", "dayFirst"],
  ["01/02/2026", "01/13/2026", "monthFirst"],
  ["01/02/2026", "01/05/2026", null],
  ["01.02.2026", "2026-02-13", null],
])("for Placed %s with Removed %s, detects %s", (placed, removed, expected) => {
  expect(detectDateOrder([{ placed, removed }], "2027-01-08T00:00:00.000Z").dateOrder).toBe(expected);
});

it("detects no order when rows contradict each other", () => {
  const rows = ["13/01/2026", "01/14/2026", "02/03/2026"].map((placed) => ({ placed, removed: "" }));

  expect(detectDateOrder(rows, "2027-01-08T00:00:00.000Z").ambiguousDate.text).toBe("02/03/2026");
});

it.each(["03/03/2026", "3 Feb 2026", "2026-02-03"])("does not treat %s as ambiguous", (placed) => {
  expect(detectDateOrder([{ placed, removed: "" }], "2027-01-08T00:00:00.000Z").ambiguousDate).toBeNull();
});
