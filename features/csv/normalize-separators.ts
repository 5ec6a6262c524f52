/**
 * Papa Parse accepts one kind of line end per file, and no padding around a quoted cell. This converts
 * line ends to LF and removes that padding, without changing the content of quoted cells.
 */
export function normalizeSeparators(text: string, delimiter: string): string {
  const pattern = new RegExp(`(?<=^|[${delimiter}\r\n]) *((?:"[^"]*")+) *|\r\n?`, "g");
  return text.replace(pattern, (_match, quotedCell?: string) => quotedCell ?? "\n");
}
