import { parse } from "papaparse";

import { CsvFileError } from "./csv-file-error";
import type { ColumnName, CsvRow } from "./csv.types";
import { type CsvHeader, findCsvHeader } from "./find-csv-header";
import { unescapeFormula } from "./formula-escape";
import { MAX_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from "./import-limits";
import { normalizeSeparators } from "./normalize-separators";

/** Blank rows do not count toward MAX_ROW_COUNT, up to the size of a full spreadsheet. */
const MAX_ROW_NUMBER = 1_048_576;

const ENCODING_MESSAGE =
  "This file isn't UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and try again.";

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError(ENCODING_MESSAGE);
  }
}

function isBlank(cell: string): boolean {
  return cell.trim() === "";
}

function createRow(cells: string[], rowNumber: number, { columns }: CsvHeader): CsvRow {
  const getCell = (column: ColumnName): string => cells[columns.indexOf(column)] ?? "";
  // White space around a note is content, unless the row's other cells are padded too.
  const isPadded = [getCell("device"), getCell("site"), getCell("placed")].some(
    (cell) => cell !== cell.trim(),
  );
  return {
    rowNumber,
    device: getCell("device").trim(),
    site: getCell("site").trim(),
    side: getCell("side").trim(),
    placed: getCell("placed").trim(),
    removed: getCell("removed").trim(),
    note: unescapeFormula(isPadded ? getCell("note").trim() : getCell("note")),
    hasSurplusCells: !cells.slice(columns.length).every(isBlank),
  };
}

/** The non-blank rows below the header. Throws a `CsvFileError` if the file as a whole is unusable. */
export function readCsvRows(bytes: Uint8Array): CsvRow[] {
  const text = decodeText(bytes);
  if (text.includes("\0")) throw new CsvFileError(ENCODING_MESSAGE);
  if (isBlank(text)) throw new CsvFileError("This file is empty.");

  const header = findCsvHeader(text);
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  parse<string[]>(normalizeSeparators(text, header.delimiter), {
    delimiter: header.delimiter,
    newline: "\n",
    step({ data: cells, errors }) {
      rowNumber++;
      if (rowNumber > MAX_ROW_NUMBER) throw new CsvFileError(TOO_MANY_ROWS_MESSAGE);
      if (rowNumber <= header.rowNumber || cells.every(isBlank)) return;
      // An unbalanced quote absorbs the rows after it, so they cannot be reported one by one.
      if (errors.length > 0) {
        throw new CsvFileError(`Row ${rowNumber} has a quotation mark that is unclosed or out of place.`);
      }
      if (rows.length === MAX_ROW_COUNT) throw new CsvFileError(TOO_MANY_ROWS_MESSAGE);
      rows.push(createRow(cells, rowNumber, header));
    },
  });

  if (rows.length === 0) throw new CsvFileError("This file has a header row but no placements.");
  return rows;
}
