import { DAY_MS, HOUR_MS, MINUTE_MS } from "./instant";

type DurationPart = { count: number; unit: "day" | "hour" | "minute" };

const numberFormatter = new Intl.NumberFormat();

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** "1 day", "2 days". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** Whole days and hours, or whole minutes for a duration under one hour. */
function splitDuration(durationMs: number): DurationPart[] {
  if (durationMs < HOUR_MS) return [{ count: Math.floor(durationMs / MINUTE_MS), unit: "minute" }];
  const parts: DurationPart[] = [
    { count: Math.floor(durationMs / DAY_MS), unit: "day" },
    { count: Math.floor((durationMs % DAY_MS) / HOUR_MS), unit: "hour" },
  ];
  return parts.filter((part) => part.count > 0);
}

/** "2d 5h", "14h", "25m". */
export function formatShortDuration(durationMs: number): string {
  return splitDuration(durationMs)
    .map(({ count, unit }) => `${count}${unit.charAt(0)}`)
    .join(" ");
}

/** "2 days, 5 hours", "14 hours", "25 minutes". */
export function formatLongDuration(durationMs: number): string {
  return splitDuration(durationMs)
    .map(({ count, unit }) => formatCount(count, unit))
    .join(", ");
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}
