import { getStoredPlacementKeys } from "@/features/csv/api/get-stored-placement-keys";
import { importPlacements } from "@/features/csv/api/import-placements";
import { createImportPlan } from "@/features/csv/create-import-plan";
import { detectDateOrder } from "@/features/csv/detect-date-order";
import { parseRow } from "@/features/csv/parse-row";
import { readCsvTable } from "@/features/csv/read-csv-table";
import { createStoredPlacementMatcher } from "@/features/csv/stored-placement-matcher";
import { getCurrentInstant } from "@/shared/utils/instant";

export function readCsvText(text) {
  return readCsvTable(new TextEncoder().encode(text)).rows;
}

/** The stages of the import screen, without the user's answers. */
export async function planCsvImport(database, text) {
  const now = getCurrentInstant();
  const rows = readCsvText(text);
  const { dateOrder } = detectDateOrder(rows, now);
  if (!dateOrder) throw new Error("The dates in text must have an unambiguous order");
  const parsedRows = rows.map((row) => parseRow(row, dateOrder, now));
  const isStored = createStoredPlacementMatcher(await getStoredPlacementKeys(database));
  return createImportPlan(parsedRows, { siteMappings: new Map(), isStored });
}

export async function importCsvText(database, text, onProgress = () => undefined) {
  const { newRows } = await planCsvImport(database, text);
  return importPlacements(database, newRows, onProgress);
}
