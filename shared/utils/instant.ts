/** A UTC time in the format of `Date.toISOString()`. Instants sort and compare as strings. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const EPOCH_INSTANT: Instant = "1970-01-01T00:00:00.000Z";

export function getCurrentInstant(): Instant {
  return new Date().toISOString();
}

export function addDuration(instant: Instant, durationMs: number): Instant {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

/** Negative when `end` precedes `start`. */
export function getElapsedMs(start: Instant, end: Instant): number {
  return Date.parse(end) - Date.parse(start);
}

/** The current instant, or `previous` + 1 ms if that is later. It increases even if the clock is set back. */
export function getMonotonicInstant(previous: Instant): Instant {
  const now = getCurrentInstant();
  return now > previous ? now : addDuration(previous, 1);
}

export function isInstant(value: string): boolean {
  return value.length === EPOCH_INSTANT.length && new Date(value).toJSON() === value;
}

export function compareInstants(first: Instant, second: Instant): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function truncateToMinute(instant: Instant): string {
  return instant.slice(0, "YYYY-MM-DDTHH:MM".length);
}
