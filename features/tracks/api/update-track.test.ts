import { createTestDatabase, getTableRows } from "@/test/test-database";

import { getTrack } from "./get-track";
import { updateTrack } from "./update-track";

it("marks the track pending at the current time", async () => {
  const database = createTestDatabase();

  await updateTrack(database, "pump", { restDays: 21 });

  expect(await getTableRows(database, "tracks")).toMatchObject([
    { updatedAt: "2027-01-08T18:30:00.000Z", pending: 1 },
  ]);
});

it("applies both of two overlapping updates", async () => {
  const database = createTestDatabase();

  await Promise.all([
    updateTrack(database, "pump", { wearHours: 74 }),
    updateTrack(database, "pump", { restDays: 21 }),
  ]);

  expect(await getTrack(database, "pump")).toMatchObject({ wearHours: 74, restDays: 21 });
});

it.each([
  [{ wearHours: 5 }, "wearHours must be an integer from 12 to 720, received 5"],
  [{ restDays: 61 }, "restDays must be an integer from 1 to 60, received 61"],
  [{ reminderLeadHours: 1.5 }, "reminderLeadHours must be an integer from 0 to 12, received 1.5"],
  [{ handoffUrl: "tel:123" }, 'handoffUrl must be an https or custom-scheme URL, received "tel:123"'],
])("rejects %j", async (changes, expectedMessage) => {
  await expect(updateTrack(createTestDatabase(), "pump", changes)).rejects.toThrow(expectedMessage);
});
