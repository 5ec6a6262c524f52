import type { FileExchange } from "@/shared/services/file-exchange.types";
import { getCurrentInstant, type Instant } from "@/shared/utils/instant";

import { CsvFileError } from "../csv-file-error";
import type { CsvTable } from "../csv.types";
import { type DateOrderDetection, detectDateOrder } from "../detect-date-order";
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from "../import-limits";
import { readCsvTable } from "../read-csv-table";

export type CsvFile = DateOrderDetection & CsvTable & { pickedAt: Instant };

/** `refusal` is shown to the user. */
export type CsvPickResult = { file: CsvFile } | { refusal: string };

/** Null if the user cancels the picker. */
export async function pickCsvFile(fileExchange: FileExchange): Promise<CsvPickResult | null> {
  const pickedFile = await fileExchange.pickFile(MAX_FILE_BYTES);
  if (pickedFile.status === "canceled") return null;
  if (pickedFile.status === "tooLarge") return { refusal: FILE_TOO_LARGE_MESSAGE };
  try {
    const table = readCsvTable(pickedFile.bytes);
    const pickedAt = getCurrentInstant();
    return { file: { ...table, pickedAt, ...detectDateOrder(table.rows, pickedAt) } };
  } catch (error) {
    if (error instanceof CsvFileError) return { refusal: error.message };
    throw error;
  }
}
