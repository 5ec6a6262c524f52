const MAX_RANGE_COUNT = 40;

/** "2–5, 9, 12–13" for ascending `rowNumbers`. */
export function formatRowNumbers(rowNumbers: number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const rowNumber of rowNumbers) {
    const range = ranges.at(-1);
    if (range?.last === rowNumber - 1) range.last = rowNumber;
    else ranges.push({ first: rowNumber, last: rowNumber });
  }
  const labels = ranges
    .slice(0, MAX_RANGE_COUNT)
    .map(({ first, last }) => (first === last ? `${first}` : `${first}–${last}`));
  return labels.join(", ") + (ranges.length > MAX_RANGE_COUNT ? " and more" : "");
}
