import { useMemo } from "react";

import type { CsvFile } from "../api/pick-csv-file";
import { createImportPlan } from "../create-import-plan";
import type { DateOrder, ImportPlan, SiteMappings, StoredPlacementKey } from "../csv.types";
import { parseRow } from "../parse-row";
import { createStoredPlacementMatcher } from "../stored-placement-matcher";

export type ImportAnswers = { dateOrder: DateOrder | null; siteMappings: SiteMappings };

/** Null until the date order is known. Each stage runs again only when its own inputs change. */
export function useImportPlan(
  { rows, pickedAt: now }: CsvFile,
  storedKeys: StoredPlacementKey[],
  { dateOrder, siteMappings }: ImportAnswers,
): ImportPlan | null {
  const isStored = useMemo(() => createStoredPlacementMatcher(storedKeys), [storedKeys]);
  const parsedRows = useMemo(
    () => dateOrder && rows.map((row) => parseRow(row, dateOrder, now)),
    [rows, dateOrder, now],
  );
  return useMemo(
    () => parsedRows && createImportPlan(parsedRows, { siteMappings, isStored }),
    [parsedRows, siteMappings, isStored],
  );
}
