import * as v from "valibot";

import { getHandoffUrlError } from "@/features/handoff/handoff.utils";
import { siteIdSchema } from "@/features/sites/catalogue";
import type { NumberRange } from "@/shared/utils/clamp-number";
import { createIntegerSchema, instantSchema } from "@/shared/utils/schemas";

import { type Track, TRACK_IDS } from "./tracks.types";

export const WEAR_HOURS_RANGE: NumberRange = { min: 12, max: 720 };
export const REST_DAYS_RANGE: NumberRange = { min: 1, max: 60 };
export const LEAD_HOURS_RANGE: NumberRange = { min: 0, max: 12 };

const handoffUrlSchema = v.pipe(
  v.string(),
  v.check(
    (url) => getHandoffUrlError(url) === null,
    (issue) => `handoffUrl must be an https or custom-scheme URL, received ${issue.received}`,
  ),
);

export const trackSchema: v.GenericSchema<Track> = v.object({
  id: v.picklist(TRACK_IDS),
  enabled: v.boolean(),
  enabledSiteIds: v.array(siteIdSchema),
  wearHours: createIntegerSchema("wearHours", WEAR_HOURS_RANGE),
  restDays: createIntegerSchema("restDays", REST_DAYS_RANGE),
  reminderOn: v.boolean(),
  reminderLeadHours: createIntegerSchema("reminderLeadHours", LEAD_HOURS_RANGE),
  eveningReminderOn: v.boolean(),
  overdueReminderOn: v.boolean(),
  handoffOn: v.boolean(),
  handoffUrl: v.nullable(handoffUrlSchema),
  updatedAt: instantSchema,
});
