import { getRegion, SITES } from "@/features/sites/catalogue";
import type { SqlValue } from "@/shared/database/database.types";

import type { HistoryFilter } from "./history.types";

type SqlCondition = { sql: string; parameters: SqlValue[] };

const GLOB_WILDCARDS = "*?[";
/** Keyboards differ in which one they type. */
const APOSTROPHES = "'‘’";

function createCharacterPattern(character: string): string {
  if (APOSTROPHES.includes(character)) return `[${APOSTROPHES}]`;
  // A case mapping that changes the length, such as "ß" to "SS", cannot be part of a character class.
  const cases = [character, character.toLowerCase(), character.toUpperCase()];
  const variants = new Set(cases.filter((variant) => variant.length === character.length));
  if (variants.size === 1 && !GLOB_WILDCARDS.includes(character)) return character;
  return `[${[...variants].join("")}]`;
}

/** LIKE ignores the case of ASCII letters only. A GLOB character class accepts any letter. */
function createSubstringPattern(word: string): string {
  return `*${Array.from(word, createCharacterPattern).join("")}*`;
}

function createWordCondition(word: string): SqlCondition {
  const matchingSites = SITES.filter(({ label, regionId }) =>
    `${label} ${getRegion(regionId).label}`.toLowerCase().includes(word.toLowerCase()),
  );
  // An accented letter is stored as one code point or as two, depending on its source.
  const notePatterns = [word.normalize("NFC"), word.normalize("NFD")].map(createSubstringPattern);
  return {
    sql: "(note GLOB ? OR note GLOB ? OR siteId IN (SELECT site.value FROM json_each(?) AS site))",
    parameters: [...notePatterns, JSON.stringify(matchingSites.map(({ id }) => id))],
  };
}

export function joinConditions(conditions: SqlCondition[]): SqlCondition {
  return {
    sql: conditions.map(({ sql }) => sql).join(" AND "),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** Each word of `searchText` must occur in the site's label, its region's label or the note. */
export function createFilterCondition({ trackId, siteId, searchText }: HistoryFilter): SqlCondition {
  const conditions: SqlCondition[] = [{ sql: "trackId = ?", parameters: [trackId] }];
  if (siteId !== null) conditions.push({ sql: "siteId = ?", parameters: [siteId] });
  const words = searchText.match(/\S+/g) ?? [];
  return joinConditions([...conditions, ...words.map(createWordCondition)]);
}
