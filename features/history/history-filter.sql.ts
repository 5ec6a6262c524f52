import { SITES } from "@/features/sites/catalogue";
import type { SqlValue } from "@/shared/database/database.types";

import type { HistoryFilter } from "./history.types";

export type SqlCondition = { sql: string; parameters: SqlValue[] };

const GLOB_WILDCARDS = "*?[";

function createCharacterPattern(character: string): string {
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
  const siteIds = SITES.filter(({ label }) => label.toLowerCase().includes(word.toLowerCase())).map(
    ({ id }) => id,
  );
  return {
    sql: "(note GLOB ? OR siteId IN (SELECT site.value FROM json_each(?) AS site))",
    parameters: [createSubstringPattern(word), JSON.stringify(siteIds)],
  };
}

export function joinConditions(conditions: SqlCondition[]): SqlCondition {
  return {
    sql: conditions.map(({ sql }) => sql).join(" AND "),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** Each word of `searchText` must occur in the site's label or in the note. */
export function createFilterCondition({ trackId, siteId, searchText }: HistoryFilter): SqlCondition {
  const conditions: SqlCondition[] = [{ sql: "trackId = ?", parameters: [trackId] }];
  if (siteId !== null) conditions.push({ sql: "siteId = ?", parameters: [siteId] });
  const words = searchText.match(/\S+/g) ?? [];
  return joinConditions([...conditions, ...words.map(createWordCondition)]);
}
