import { formatISO } from "date-fns/formatISO";

/** "fallow-history-2027-01-08.csv". */
export function createDatedFileName(subject: string, extension: string): string {
  return `fallow-${subject}-${formatISO(new Date(), { representation: "date" })}.${extension}`;
}
