/**
 * A cell that matches gets an apostrophe prefix, so that spreadsheets treat it as text. Papa Parse's
 * default pattern misses multi-line cells. The apostrophe is included to make the escape reversible.
 */
export const FORMULA_PATTERN = /^[=+\-@\t\r']/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}
