import * as v from "valibot";

import { siteIdSchema } from "@/features/sites/catalogue";
import { getElapsedMs, type Instant, MINUTE_MS } from "@/shared/utils/instant";

import type { PlacementEntryFields, PlacementErrors, PlacementInput } from "./placements.types";

export const MAX_NOTE_LENGTH = 500;

/** Earlier times come from a mistyped year, or from a spreadsheet's zero date of 1900. */
const MIN_PLACED_AT: Instant = "1901-01-01T00:00:00.000Z";
const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;
const FUTURE_TIME_MESSAGE = "Time can't be in the future";

/** Counts code points, as the database constraint does. */
export function getNoteLength(note: string): number {
  return Array.from(note).length;
}

/**
 * A time equal to that of `stored` is exempt from the future limit, so that a placement stays
 * editable after the device clock is set back.
 */
export function validatePlacement(
  input: PlacementEntryFields,
  now: Instant,
  stored?: PlacementInput,
): PlacementErrors {
  function exceedsFutureLimit(field: "placedAt" | "manualRemovedAt"): boolean {
    const instant = input[field];
    if (instant === null || instant === stored?.[field]) return false;
    return getElapsedMs(now, instant) > FUTURE_TOLERANCE_MS;
  }

  const errors: PlacementErrors = {};
  if (input.placedAt < MIN_PLACED_AT) errors.placedAt = "Check the year";
  if (exceedsFutureLimit("placedAt")) errors.placedAt = FUTURE_TIME_MESSAGE;
  if (exceedsFutureLimit("manualRemovedAt")) {
    errors.manualRemovedAt = FUTURE_TIME_MESSAGE;
  } else if (input.manualRemovedAt !== null && input.manualRemovedAt < input.placedAt) {
    errors.manualRemovedAt = "Removal can't be before the placement";
  }
  if (getNoteLength(input.note) > MAX_NOTE_LENGTH) {
    errors.note = `A note can have up to ${MAX_NOTE_LENGTH} characters`;
  }
  return errors;
}

export function hasErrors(errors: PlacementErrors): boolean {
  return Object.keys(errors).length > 0;
}

export function assertValidPlacement(input: PlacementInput, now: Instant, stored?: PlacementInput): void {
  v.assert(siteIdSchema, input.siteId);
  const errors = validatePlacement(input, now, stored);
  if (hasErrors(errors)) throw new Error(`Invalid placement fields: ${JSON.stringify(errors)}`);
}
