import { spawn } from "node:child_process";
import { once } from "node:events";
import { rmSync } from "node:fs";

import { createDatabasePath, createTestDatabase } from "../test-database";

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 10);
const TIMEOUT_PER_KILL_MS = 20_000;

/** Resolves to the ids that the process reported as saved before SIGKILL. */
async function runWriterUntilKilled(filePath, delayMs) {
  const writer = spawn(
    process.execPath,
    ["--import", "tsx", require.resolve("./placement-writer"), filePath],
    {
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  let output = "";
  writer.stdout.on("data", (chunk) => (output += chunk));
  writer.stdout.once("data", () => setTimeout(() => writer.kill("SIGKILL"), delayMs));
  const [, signal] = await once(writer, "close");
  expect(signal).toBe("SIGKILL");

  // The test driver locks with a directory, which the operating system does not release.
  rmSync(`${filePath}.lock`, { recursive: true, force: true });
  return output.split("\n").slice(0, -1);
}

it(
  `keeps every confirmed placement across ${KILL_COUNT} killed processes`,
  async () => {
    jest.useRealTimers();
    const filePath = createDatabasePath();
    const confirmedIds = [];

    for (let index = 0; index < KILL_COUNT; index++) {
      confirmedIds.push(...(await runWriterUntilKilled(filePath, (index * 7) % 50)));

      const database = createTestDatabase(filePath);
      const storedIds = new Set(
        (await database.getAllAsync("SELECT id FROM placements", [])).map(({ id }) => id),
      );
      expect(confirmedIds.filter((id) => !storedIds.has(id))).toEqual([]);
      expect(await database.getAllAsync("PRAGMA integrity_check", [])).toEqual([{ integrity_check: "ok" }]);
      database.connection.close();
    }
  },
  KILL_COUNT * TIMEOUT_PER_KILL_MS,
);
