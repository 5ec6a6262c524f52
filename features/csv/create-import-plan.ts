import { validatePlacement } from "@/features/placements/placements.validation";
import type { Instant } from "@/shared/utils/instant";

import type { ImportPlan, ImportRow, ParsedRow, RowError, SiteMappings, UnknownSiteName } from "./csv.types";
import { CATALOGUE_MAPPINGS, normalizeSiteName } from "./site-names";

type PlanOptions = { siteMappings: SiteMappings; isStored: (row: ImportRow) => boolean; now: Instant };

/** Classifies each row as new, already present or unreadable. It writes nothing. */
export function createImportPlan(
  rows: (ParsedRow | RowError)[],
  { siteMappings, isStored, now }: PlanOptions,
): ImportPlan {
  const unknownNames = new Map<string, UnknownSiteName>();

  function resolveSiteId(name: string): string | undefined {
    const normalizedName = normalizeSiteName(name);
    if (CATALOGUE_MAPPINGS.has(normalizedName)) return CATALOGUE_MAPPINGS.get(normalizedName);
    const entry = unknownNames.get(normalizedName) ?? { name, normalizedName, rowCount: 0 };
    unknownNames.set(normalizedName, { ...entry, rowCount: entry.rowCount + 1 });
    return siteMappings.get(normalizedName);
  }

  function resolveRow(parsedRow: ParsedRow): ImportRow | RowError {
    const { rowNumber, siteName } = parsedRow;
    const siteId = resolveSiteId(siteName);
    if (!siteId) return { rowNumber, cause: `Site “${siteName}” isn't matched to a site on the map` };
    const row = { ...parsedRow, siteId };
    const [cause] = Object.values(validatePlacement(row, now));
    return cause ? { rowNumber, cause } : row;
  }

  const plan: Omit<ImportPlan, "unknownSiteNames"> = { newRows: [], presentRowNumbers: [], errors: [] };
  for (const parsedRow of rows) {
    const row = "cause" in parsedRow ? parsedRow : resolveRow(parsedRow);
    if ("cause" in row) plan.errors.push(row);
    else if (isStored(row)) plan.presentRowNumbers.push(row.rowNumber);
    else plan.newRows.push(row);
  }
  return { ...plan, unknownSiteNames: [...unknownNames.values()] };
}
