import { parse } from "papaparse";

import { CsvFileError } from "./csv-file-error";
import type { CsvHeader } from "./find-csv-header";
import { MAX_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from "./import-limits";
import { normalizeSeparators } from "./normalize-separators";

export type DataRow = { rowNumber: number; cells: string[]; hasQuoteError: boolean };

/** Blank rows do not count toward MAX_ROW_COUNT, up to a full spreadsheet and its final line end. */
const MAX_ROW_NUMBER = 1_048_576 + 1;

/** Two ditto marks (") in one column read as a quoted cell that contains the rows between them. */
const ABSORBED_ROWS_PATTERN = /^[,;\t]*\n(?=[^]*\b(pump|pod|cgm|sensor)\b)[^]*[,;\t] *$/i;

function parseWithinRowLimit(text: string, header: CsvHeader): DataRow[] {
  const rows: DataRow[] = [];
  let rowNumber = 0;
  parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: "\n",
    fastMode: false,
    step({ data: cells, errors }) {
      rowNumber++;
      const isDataRow = rowNumber > header.rowNumber && cells.some((cell) => cell.trim() !== "");
      if (isDataRow) rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
      if (rows.length > MAX_ROW_COUNT || rowNumber > MAX_ROW_NUMBER) {
        throw new CsvFileError(TOO_MANY_ROWS_MESSAGE);
      }
    },
  });
  return rows;
}

/** The non-blank rows below `header`. */
export function splitDataRows(text: string, header: CsvHeader): DataRow[] {
  // Refuses a file with too many rows before the slower normalization of its whole text.
  const mayExceedLimit = text.split("\n", MAX_ROW_COUNT + 1).length > MAX_ROW_COUNT;
  if (mayExceedLimit) parseWithinRowLimit(text, header);

  const rows = parseWithinRowLimit(normalizeSeparators(text, header.delimiter), header);
  // A stray quote absorbs the rows after it, so they cannot be reported one by one.
  const malformedRow = rows.find(
    ({ hasQuoteError, cells }) => hasQuoteError || cells.some((cell) => ABSORBED_ROWS_PATTERN.test(cell)),
  );
  if (malformedRow) {
    throw new CsvFileError(
      `Row ${malformedRow.rowNumber} has a quotation mark that is unclosed or out of place.`,
    );
  }
  return rows;
}
