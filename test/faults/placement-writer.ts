// The child process of process-kill.test.ts. It logs placements until it is killed.
import { writeSync } from "node:fs";

import { createPlacement } from "@/features/placements/api/create-placement";
import { createDatabase } from "@/shared/database/create-database";
import { getCurrentInstant } from "@/shared/utils/instant";

import { openNodeConnection } from "../node-connection";

/** Bounds the run if the parent process exits without killing it. */
const MAX_PLACEMENT_COUNT = 10_000;

async function writePlacements(filePath) {
  const database = createDatabase(async () => openNodeConnection(filePath));
  for (let index = 0; index < MAX_PLACEMENT_COUNT; index++) {
    const input = {
      trackId: "pump",
      siteId: "abdomen_L_upper",
      placedAt: getCurrentInstant(),
      note: "a".repeat(500),
    };
    const { id } = await createPlacement(database, input);
    writeSync(process.stdout.fd, `${id}\n`);
  }
}

writePlacements(process.argv[2]);
