import * as v from "valibot";

import type { CloudKitRecord } from "@/modules/icloud-sync/icloud-sync.types";
import type { SyncRecord } from "@/shared/services/sync-store.types";
import { instantSchema } from "@/shared/utils/schemas";

import { getRecordName } from "../sync.utils";

const payloadSchema = v.pipe(v.string(), v.parseJson(), v.looseObject({ updatedAt: instantSchema }));

/** `systemFields` are those of the server record that the result replaces. */
export function encodeRecord(record: SyncRecord, systemFields?: string): CloudKitRecord {
  const encoded = {
    recordType: record.type,
    recordName: getRecordName(record),
    payload: JSON.stringify(record.content),
  };
  return systemFields === undefined ? encoded : { ...encoded, systemFields };
}

/** Undefined if the payload has no readable `updatedAt`. */
export function decodeRecord({ recordType, recordName, payload }: CloudKitRecord): SyncRecord | undefined {
  const result = v.safeParse(payloadSchema, payload);
  if (!result.success) return undefined;
  const namePrefix = getRecordName({ type: recordType, id: "" });
  return { type: recordType, id: recordName.slice(namePrefix.length), content: result.output };
}

export function decodeRecords(records: CloudKitRecord[]): SyncRecord[] {
  return records.flatMap((record) => decodeRecord(record) ?? []);
}
