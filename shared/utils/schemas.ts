import * as v from "valibot";

import type { NumberRange } from "./clamp-number";
import { type Instant, isInstant } from "./instant";

export const instantSchema: v.GenericSchema<Instant> = v.pipe(
  v.string(),
  v.check(isInstant, (issue) => `Instant must be an ISO 8601 UTC string, received ${issue.received}`),
);

export function createIntegerSchema(fieldName: string, { min, max }: NumberRange): v.GenericSchema<number> {
  return v.message(
    v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max)),
    (issue) => `${fieldName} must be an integer from ${min} to ${max}, received ${issue.received}`,
  );
}
