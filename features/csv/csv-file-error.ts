/** The whole file is refused. `message` is shown to the user. */
export class CsvFileError extends Error {}
