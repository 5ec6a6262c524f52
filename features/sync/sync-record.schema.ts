import * as v from "valibot";

import type { PlacementRecord } from "@/features/placements/placements.types";
import { getNoteLength, MAX_NOTE_LENGTH } from "@/features/placements/placements.validation";
import { siteIdSchema } from "@/features/sites/catalogue";
import { BODY_FIGURE_IDS } from "@/features/sites/sites.types";
import { trackSchema } from "@/features/tracks/tracks.schema";
import { TRACK_IDS } from "@/features/tracks/tracks.types";
import type { SyncRecord } from "@/shared/services/sync-store.types";
import { instantSchema } from "@/shared/utils/schemas";

/** Increase it when this version can read records that the previous one skipped. */
export const RECORD_FORMAT_VERSION = 1;

export const PREFERENCES_RECORD_ID = "default";

const placementRecordSchema: v.GenericSchema<PlacementRecord> = v.union([
  v.object({ id: v.string(), updatedAt: instantSchema, deleted: v.literal(true) }),
  v.pipe(
    v.object({
      id: v.string(),
      trackId: v.picklist(TRACK_IDS),
      siteId: siteIdSchema,
      placedAt: instantSchema,
      manualRemovedAt: v.nullable(instantSchema),
      note: v.string(),
      createdAt: instantSchema,
      updatedAt: instantSchema,
      deleted: v.literal(false),
    }),
    v.check(({ note }) => getNoteLength(note) <= MAX_NOTE_LENGTH),
    v.check(({ placedAt, manualRemovedAt }) => manualRemovedAt === null || manualRemovedAt >= placedAt),
  ),
]);

const sitePauseSchema = v.object({
  siteId: siteIdSchema,
  pausedUntil: v.nullable(instantSchema),
  updatedAt: instantSchema,
});

const bodyFigureSchema = v.object({ bodyFigureId: v.picklist(BODY_FIGURE_IDS), updatedAt: instantSchema });

const journalRecordSchema = v.variant("type", [
  v.object({ type: v.literal("Placement"), id: v.string(), content: placementRecordSchema }),
  v.object({ type: v.literal("Track"), id: v.string(), content: trackSchema }),
  v.object({ type: v.literal("SitePause"), id: v.string(), content: sitePauseSchema }),
  v.object({ type: v.literal("Preferences"), id: v.string(), content: bodyFigureSchema }),
]);

/** A `SyncRecord` that this version can read. */
export type JournalRecord = v.InferOutput<typeof journalRecordSchema>;

function getRowId({ type, content }: JournalRecord): string {
  if (type === "Preferences") return PREFERENCES_RECORD_ID;
  return type === "SitePause" ? content.siteId : content.id;
}

/** Omits malformed records and those of a newer format. */
export function parseJournalRecords(records: SyncRecord[]): JournalRecord[] {
  return records.flatMap((record) => {
    const result = v.safeParse(journalRecordSchema, record);
    return result.success && getRowId(result.output) === record.id ? [result.output] : [];
  });
}
