/** An escaped quote ("") makes one cell look like several adjacent quoted strings. */
const QUOTED_CELL = '(?:"[^"]*")+';
const NON_LF_LINE_END = "\r\n?";

/**
 * Papa Parse accepts one kind of line end per file, and no padding around a quoted cell. This converts
 * line ends to LF and removes that padding, without changing the content of quoted cells.
 */
export function normalizeSeparators(text: string, delimiter: string): string {
  const cellStart = `(?<=^|[${delimiter}\r\n])`;
  const pattern = new RegExp(`${cellStart} *(${QUOTED_CELL}) *|${NON_LF_LINE_END}`, "g");
  return text.replace(pattern, (_match, quotedCell?: string) => quotedCell ?? "\n");
}
