import { parse } from "papaparse";

import { capitalizeText, collapseWhitespace } from "@/shared/utils/text-format";

import { CsvFileError } from "./csv-file-error";
import type { ColumnName } from "./csv.types";
import { normalizeSeparators } from "./normalize-separators";

export type CsvHeader = {
  delimiter: string;
  rowNumber: number;
  titles: string[];
  /** -1 for a column that the file lacks. */
  indexByColumn: Record<ColumnName, number>;
};

const DELIMITERS = [",", ";", "\t"];
const REQUIRED_COLUMNS: ColumnName[] = ["device", "site", "placed"];
/** Export writes these, and import derives them from other columns. */
const DERIVED_TITLES = ["region", "wear hours"];
/** The header must be within this many characters of the start. */
const SEARCH_LENGTH = 16_384;

function locateColumns(titles: string[]): CsvHeader["indexByColumn"] {
  const lowerCaseTitles = titles.map((title) => title.toLowerCase());
  function findTitleIndex(...titlesByPriority: string[]): number {
    return titlesByPriority.map((title) => lowerCaseTitles.indexOf(title)).find((index) => index >= 0) ?? -1;
  }
  const removed = findTitleIndex("removed", "removed at", "date removed");
  const removedTime = removed >= 0 && lowerCaseTitles[removed + 1] === "time" ? removed + 1 : -1;
  return {
    device: findTitleIndex("device"),
    site: findTitleIndex("site"),
    side: findTitleIndex("side"),
    placed: findTitleIndex("placed", "placed at", "date placed", "date"),
    placedTime: lowerCaseTitles.findIndex((title, index) => title === "time" && index !== removedTime),
    removed,
    removedTime,
    note: findTitleIndex("note", "notes", "comment", "comments"),
  };
}

function getHeaderCandidates(text: string, delimiter: string): CsvHeader[] {
  const searchedText = normalizeSeparators(text.slice(0, SEARCH_LENGTH), delimiter);
  const { data } = parse<string[]>(searchedText, { delimiter, newline: "\n", transform: collapseWhitespace });
  return data.map((titles, index) => ({
    delimiter,
    rowNumber: index + 1,
    titles,
    indexByColumn: locateColumns(titles),
  }));
}

function getMissingColumns(header: CsvHeader | undefined): ColumnName[] {
  return REQUIRED_COLUMNS.filter((column) => !header || header.indexByColumn[column] < 0);
}

function assertNoRepeatedColumn({ titles, indexByColumn }: CsvHeader): void {
  const usedIndexes = Object.values(indexByColumn);
  const usedTitles = usedIndexes.map((index) => titles[index]?.toLowerCase());
  const repeatedTitle = titles.find(
    (title, index) => !usedIndexes.includes(index) && usedTitles.includes(title.toLowerCase()),
  );
  if (repeatedTitle) throw new CsvFileError(`There are two ${repeatedTitle} columns. Rename or remove one.`);
}

/** Tries each delimiter, because a title above the header defeats Papa Parse's own detection. */
export function findCsvHeader(text: string): CsvHeader {
  let header: CsvHeader | undefined;
  for (const candidate of DELIMITERS.flatMap((delimiter) => getHeaderCandidates(text, delimiter))) {
    if (getMissingColumns(candidate).length < getMissingColumns(header).length) header = candidate;
  }

  const missingTitles = getMissingColumns(header).map(capitalizeText).join(", ");
  if (!header || missingTitles !== "") {
    throw new CsvFileError(
      `The header row needs the columns Device, Site and Placed. Not found: ${missingTitles}.`,
    );
  }
  assertNoRepeatedColumn(header);
  return header;
}

/** The titles of the columns whose content is not imported. */
export function getIgnoredTitles({ titles, indexByColumn }: CsvHeader): string[] {
  const usedIndexes = Object.values(indexByColumn);
  return titles.filter(
    (title, index) =>
      title !== "" && !usedIndexes.includes(index) && !DERIVED_TITLES.includes(title.toLowerCase()),
  );
}
