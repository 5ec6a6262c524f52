import * as fc from "fast-check";

import { closeTestDatabases, getTrackHistory } from "../test-database";
import { createSyncDevice, getRemoteContents, syncDevices } from "../test-devices";

import { SyncSimulation } from "./sync-simulation";
import { USER_WRITES } from "./user-writes";
import { getSyncedRows } from "./write-history";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const TIMEOUT_PER_SCHEDULE_MS = 2000;

function createStepArbitrary(types, fields = {}) {
  return fc.record({
    type: fc.constantFrom(...types),
    deviceChoice: fc.nat(5),
    choice: fc.nat(9999),
    ...fields,
  });
}

const simpleStepArbitrary = fc.oneof(
  { weight: 4, arbitrary: createStepArbitrary(["logPlacement", "editNote"]) },
  { weight: 4, arbitrary: createStepArbitrary(Object.keys(USER_WRITES)) },
  { weight: 3, arbitrary: createStepArbitrary(["syncDevice", "syncWithDiskFault"]) },
  {
    weight: 1,
    arbitrary: createStepArbitrary(["reinstallApp", "switchAccount", "expireCursors", "deleteZone"]),
  },
);

const interruptedSyncArbitrary = createStepArbitrary(["syncDevice"], {
  callIndex: fc.nat(7),
  fault: fc.constantFrom("none", "none", "lostRequest", "lostReply", "partialSave"),
  concurrentSteps: fc.array(simpleStepArbitrary, { maxLength: 3 }),
});

const scheduleArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(0, -1000, 2000, -3_600_000, 86_400_000), {
    minLength: 2,
    maxLength: 3,
  }),
  pageSize: fc.constantFrom(2, 5, 100),
  steps: fc.array(fc.oneof(simpleStepArbitrary, simpleStepArbitrary, interruptedSyncArbitrary), {
    minLength: 10,
    maxLength: 40,
    size: "max",
  }),
});

async function assertInvariants({ devices, account, foreignAccount, history }) {
  const finalRows = await getSyncedRows(devices[0].database);
  for (const { database } of devices) expect(await getSyncedRows(database)).toEqual(finalRows);
  expect([...finalRows.values()].filter(({ pending }) => pending)).toEqual([]);
  const newDevice = createSyncDevice(account);
  await syncDevices(newDevice);
  expect(await getSyncedRows(newDevice.database)).toEqual(finalRows);

  history.assertNoLostWrite(finalRows, account.deletedNames);

  for (const trackId of ["pump", "cgm"]) {
    const placements = await getTrackHistory(devices[0].database, trackId);
    expect(placements.filter(({ removedAt }) => removedAt === null).length).toBeLessThanOrEqual(1);
  }
  for (const tombstone of getRemoteContents(account).filter(({ deleted }) => deleted)) {
    expect(Object.keys(tombstone)).toEqual(["id", "updatedAt", "deleted"]);
  }
  expect(foreignAccount.records.size).toBe(0);
}

it(
  `holds the sync invariants for ${SCHEDULE_COUNT} random schedules`,
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      const simulation = new SyncSimulation(schedule);

      for (const step of schedule.steps) await simulation.runStep(step);
      await simulation.convergeDevices();

      await assertInvariants(simulation);
    });
    await fc.assert(property.afterEach(closeTestDatabases), {
      seed: 2027,
      numRuns: SCHEDULE_COUNT,
      endOnFailure: true,
    });
  },
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
