import type { ImportPlan, ImportRow, ParsedRow, RowError, SiteMappings, UnknownSiteName } from "./csv.types";
import { CATALOGUE_MAPPINGS } from "./site-names";

type PlanOptions = { siteMappings: SiteMappings; isStored: (row: ImportRow) => boolean };

function findUnknownSiteNames(rows: ParsedRow[]): UnknownSiteName[] {
  const entries = new Map<string, UnknownSiteName>();
  for (const { siteName, normalizedSiteName: normalizedName } of rows) {
    if (CATALOGUE_MAPPINGS.has(normalizedName)) continue;
    const entry = entries.get(normalizedName) ?? { name: siteName, normalizedName, rowCount: 0 };
    entries.set(normalizedName, { ...entry, rowCount: entry.rowCount + 1 });
  }
  return [...entries.values()];
}

/** Equal for rows that repeat each other. Placements logged at one instant export as equal rows of zero wear. */
function getRepetitionKey({
  rowNumber,
  trackId,
  siteId,
  placedAt,
  manualRemovedAt,
  note,
}: ImportRow): string {
  if (manualRemovedAt === placedAt) return String(rowNumber);
  return [trackId, siteId, placedAt, manualRemovedAt, note].join(" ");
}

/** Classifies each row as new, already present, unmapped or unreadable. It writes nothing. */
export function createImportPlan(
  results: (ParsedRow | RowError)[],
  { siteMappings, isStored }: PlanOptions,
): ImportPlan {
  const parsedRows = results.filter((result) => "siteName" in result);
  const newRowsByKey = new Map<string, ImportRow>();
  const presentRowNumbers: number[] = [];

  for (const parsedRow of parsedRows) {
    const siteId =
      CATALOGUE_MAPPINGS.get(parsedRow.normalizedSiteName) ?? siteMappings.get(parsedRow.normalizedSiteName);
    if (!siteId) continue;
    const row = { ...parsedRow, siteId };
    const key = getRepetitionKey(row);
    if (isStored(row) || newRowsByKey.has(key)) presentRowNumbers.push(row.rowNumber);
    else newRowsByKey.set(key, row);
  }

  return {
    newRows: [...newRowsByKey.values()],
    presentRowNumbers,
    unmappedRowCount: parsedRows.length - newRowsByKey.size - presentRowNumbers.length,
    errors: results.filter((result) => "cause" in result),
    unknownSiteNames: findUnknownSiteNames(parsedRows),
  };
}
