import { CsvFileError } from "./csv-file-error";
import type { ColumnName, CsvRow, CsvTable } from "./csv.types";
import { type CsvHeader, findCsvHeader, getIgnoredTitles } from "./find-csv-header";
import { unescapeFormula } from "./formula-escape";
import { joinDateAndTime } from "./join-date-and-time";
import { type DataRow, splitDataRows } from "./split-data-rows";

const ENCODING_MESSAGE =
  "This file isn't UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and try again.";

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError(ENCODING_MESSAGE);
  }
}

function createRow({ cells, rowNumber }: DataRow, { titles, indexByColumn }: CsvHeader): CsvRow {
  const getRawCell = (column: ColumnName): string => cells[indexByColumn[column]] ?? "";
  const getCell = (column: ColumnName): string => getRawCell(column).trim();
  // White space around a note is content, unless the row's other cells are padded too.
  const isPadded = getRawCell("site") !== getCell("site") || getRawCell("placed") !== getCell("placed");
  return {
    rowNumber,
    device: getCell("device"),
    site: getCell("site"),
    side: getCell("side"),
    placed: joinDateAndTime(getCell("placed"), getCell("placedTime")),
    removed: joinDateAndTime(getCell("removed"), getCell("removedTime")),
    note: unescapeFormula(isPadded ? getCell("note") : getRawCell("note")),
    hasSurplusCells: cells.slice(titles.length).some((cell) => cell.trim() !== ""),
  };
}

/** Throws a `CsvFileError` if the file as a whole is unusable. */
export function readCsvTable(bytes: Uint8Array): CsvTable {
  const text = decodeText(bytes);
  if (text.includes("\0")) throw new CsvFileError(ENCODING_MESSAGE);
  if (text.trim() === "") throw new CsvFileError("This file is empty.");

  const header = findCsvHeader(text);
  const rows = splitDataRows(text, header).map((row) => createRow(row, header));
  if (rows.length === 0) throw new CsvFileError("This file has a header row but no placements.");
  return { rows, ignoredTitles: getIgnoredTitles(header) };
}
