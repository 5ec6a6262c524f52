import type { FileExchange } from "@/shared/services/file-exchange.types";
import { getCurrentInstant, type Instant } from "@/shared/utils/instant";

import { CsvFileError } from "../csv-file-error";
import type { CsvRow } from "../csv.types";
import { type DateOrderDetection, detectDateOrder } from "../detect-date-order";
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from "../import-limits";
import { readCsvRows } from "../read-csv-rows";

export type CsvFile = DateOrderDetection & { rows: CsvRow[]; pickedAt: Instant };

/** `refusal` is shown to the user. */
export type CsvPickResult = { file: CsvFile } | { refusal: string };

/** Null if the user cancels the picker. */
export async function pickCsvFile(fileExchange: FileExchange): Promise<CsvPickResult | null> {
  const picked = await fileExchange.pickFile(MAX_FILE_BYTES);
  if (picked.status === "canceled") return null;
  if (picked.status === "tooLarge") return { refusal: FILE_TOO_LARGE_MESSAGE };
  try {
    const rows = readCsvRows(picked.bytes);
    const pickedAt = getCurrentInstant();
    return { file: { rows, pickedAt, ...detectDateOrder(rows, pickedAt) } };
  } catch (error) {
    if (error instanceof CsvFileError) return { refusal: error.message };
    throw error;
  }
}
