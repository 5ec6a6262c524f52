import type { SqlReader } from "@/shared/database/database.types";

import type { TracksById } from "../tracks.types";

import { getTrack } from "./get-track";

export async function getTracks(reader: SqlReader): Promise<TracksById> {
  return { pump: await getTrack(reader, "pump"), cgm: await getTrack(reader, "cgm") };
}
