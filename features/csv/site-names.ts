import { SITES } from "@/features/sites/catalogue";

import type { CsvRow, SiteMappings } from "./csv.types";

const WORD_BY_ABBREVIATION = new Map([
  ["l", "left"],
  ["r", "right"],
]);

const SIDE_WORD_PATTERN = /(^|[^a-z])(l|r|left|right)([^a-z]|$)/i;

/** Ignores letter case, punctuation and word order. */
export function normalizeSiteName(name: string): string {
  const words = name.toLowerCase().match(/[^\s,._/()-]+/g) ?? [];
  return words
    .map((word) => WORD_BY_ABBREVIATION.get(word) ?? word)
    .sort()
    .join(" ");
}

export const CATALOGUE_MAPPINGS: SiteMappings = new Map(
  SITES.map(({ id, label }) => [normalizeSiteName(label), id]),
);

/** Adds the Side cell to a name without a side, so that "Thigh" is mapped once for each side. */
export function getSiteName({ site, side }: CsvRow): string {
  return side === "" || SIDE_WORD_PATTERN.test(site) ? site : `${side} ${site}`;
}
