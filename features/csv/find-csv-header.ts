import { parse } from "papaparse";

import { capitalizeText, collapseWhitespace } from "@/shared/utils/text-format";

import { CsvFileError } from "./csv-file-error";
import type { ColumnName } from "./csv.types";
import { normalizeSeparators } from "./normalize-separators";

/** `columns` has one entry per cell, which is undefined for a column that is not imported. */
export type CsvHeader = { delimiter: string; rowNumber: number; columns: (ColumnName | undefined)[] };

const DELIMITERS = [",", ";", "\t"];
const REQUIRED_COLUMNS: ColumnName[] = ["device", "site", "placed"];
/** The header must be within this many characters of the start. */
const SEARCH_LENGTH = 16_384;

const COLUMN_BY_TITLE = new Map<string, ColumnName>([
  ["device", "device"],
  ["site", "site"],
  ["side", "side"],
  ["placed", "placed"],
  ["placed at", "placed"],
  ["removed", "removed"],
  ["removed at", "removed"],
  ["note", "note"],
  ["notes", "note"],
]);

function getHeaderCandidates(text: string, delimiter: string): CsvHeader[] {
  const searchedText = normalizeSeparators(text.slice(0, SEARCH_LENGTH), delimiter);
  const { data } = parse<string[]>(searchedText, { delimiter, newline: "\n" });
  return data.map((cells, index) => {
    const titles = cells.map((cell) => collapseWhitespace(cell).toLowerCase());
    const titleCount = titles.findLastIndex((title) => title !== "") + 1;
    const columns = titles.slice(0, titleCount).map((title) => COLUMN_BY_TITLE.get(title));
    return { delimiter, rowNumber: index + 1, columns };
  });
}

function getMissingColumns({ columns }: CsvHeader): ColumnName[] {
  return REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
}

/** Tries each delimiter, because a title above the header defeats Papa Parse's own detection. */
export function findCsvHeader(text: string): CsvHeader {
  const [header] = DELIMITERS.flatMap((delimiter) => getHeaderCandidates(text, delimiter)).sort(
    (left, right) => getMissingColumns(left).length - getMissingColumns(right).length,
  );
  const missingColumns = header ? getMissingColumns(header) : REQUIRED_COLUMNS;
  if (!header || missingColumns.length > 0) {
    const titles = missingColumns.map(capitalizeText).join(", ");
    throw new CsvFileError(`The header row needs the columns Device, Site and Placed. Not found: ${titles}.`);
  }

  const repeatedColumn = header.columns.find(
    (column, index) => column && header.columns.indexOf(column) < index,
  );
  if (repeatedColumn) {
    throw new CsvFileError(`There are two ${capitalizeText(repeatedColumn)} columns. Rename or remove one.`);
  }
  return header;
}
