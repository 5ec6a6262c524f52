import { parse, unparse } from "papaparse";

import { importCsvText } from "@/test/import-csv";
import { createTestDatabase, insertTestPlacement } from "@/test/test-database";

import { getHistoryCsv } from "./api/get-history-csv";

function formatDates(rows, locale) {
  return rows.map((cells) =>
    cells.map((cell) => (/^\d{4}-/.test(cell) ? new Date(cell).toLocaleString(locale) : cell)),
  );
}

const VARIANTS = {
  "semicolons and German dates": (rows) => unparse(formatDates(rows, "de-DE"), { delimiter: ";" }),
  "tabs and US dates": (rows) => unparse(formatDates(rows, "en-US"), { delimiter: "\t" }),
  "every cell quoted": (rows) => unparse(rows, { quotes: true }),
  "reversed columns": (rows) => unparse(rows.map((cells) => cells.toReversed())),
  "the newest row first": ([header, ...rows]) => unparse([header, ...rows.toReversed()]),
  "a title row": (rows) => unparse([["My sites"], [], ...rows]),
  "mixed line ends": (rows) =>
    rows.map((cells, index) => unparse([cells]) + (index % 2 ? "\r\n" : "\n")).join(""),
};

it.each(Object.entries(VARIANTS))("imports an export re-saved with %s", async (_description, resaveRows) => {
  const source = createTestDatabase();
  await insertTestPlacement(source, { placedAt: "2026-10-31T14:00:00.000Z", note: 'Said "ouch"; café' });
  await insertTestPlacement(source, {
    placedAt: "2026-11-03T23:30:00.000Z",
    siteId: "upper_arm_L_lower",
    note: "=two\nlines",
  });
  await insertTestPlacement(source, { placedAt: "2026-11-04T12:00:00.000Z", trackId: "cgm" });
  const expected = await getHistoryCsv(source);
  const target = createTestDatabase();

  await importCsvText(target, resaveRows(parse(expected, { skipEmptyLines: true }).data));

  expect(await getHistoryCsv(target)).toBe(expected);
});
