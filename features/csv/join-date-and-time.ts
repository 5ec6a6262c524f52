const TIME_OF_DAY_PATTERN = /\d[:.]\d{2}|\d ?[ap]\.?m/i;
/** Spreadsheets can save a date-only cell with this time. */
const MIDNIGHT_SUFFIX = /[ T]0?0:00(:00)?$/;

/** Completes a date-only cell with the cell of a Time column, if that holds a time of day. */
export function joinDateAndTime(dateCell: string, timeCell: string): string {
  const date = dateCell.replace(MIDNIGHT_SUFFIX, "");
  const isDateOnly = date !== "" && !date.includes(":");
  return isDateOnly && TIME_OF_DAY_PATTERN.test(timeCell) ? `${date} ${timeCell}` : dateCell;
}
