import { FakeCloudAccount } from "@/dev/stand-ins/fake-cloud-account";
import { deletePlacement } from "@/features/placements/api/delete-placement";
import { updatePlacement } from "@/features/placements/api/update-placement";
import { getPreferences } from "@/features/preferences/api/get-preferences";
import { setBodyFigure } from "@/features/preferences/api/set-body-figure";
import { getSitePauses } from "@/features/sites/api/get-site-pauses";
import { setSitePause } from "@/features/sites/api/set-site-pause";
import { getTrack } from "@/features/tracks/api/get-track";
import { updateTrack } from "@/features/tracks/api/update-track";
import { getTrackHistory, insertTestPlacement } from "@/test/test-database";
import { createSyncDevice, getRemoteContents, interceptNextCall, syncDevices } from "@/test/test-devices";
import { completeTestOnboarding } from "@/test/test-services";

let account, first, second;
beforeEach(() => {
  account = new FakeCloudAccount("first");
  first = createSyncDevice(account);
  second = createSyncDevice(account);
});

it("leaves one open placement after two devices log offline", async () => {
  await insertTestPlacement(first.database, { placedAt: "2027-01-08T09:00:00.000Z" });
  await insertTestPlacement(second.database, { placedAt: "2027-01-08T12:00:00.000Z" });

  await syncDevices(first, second, first);

  const expected = [{ removedAt: "2027-01-08T12:00:00.000Z" }, { removedAt: null }];
  expect(await getTrackHistory(first.database)).toMatchObject(expected);
  expect(await getTrackHistory(second.database)).toMatchObject(expected);
});

it("syncs a site pause", async () => {
  await setSitePause(first.database, "lower_back_L", "2027-02-01T00:00:00.000Z");

  await syncDevices(first, second);

  expect(await getSitePauses(second.database)).toMatchObject([
    { siteId: "lower_back_L", pausedUntil: "2027-02-01T00:00:00.000Z" },
  ]);
});

describe("with a placement on both devices", () => {
  let id;
  beforeEach(async () => {
    ({ id } = await insertTestPlacement(first.database, { note: "Original" }));
    await syncDevices(first, second);
    jest.advanceTimersByTime(1000);
  });

  it.each([
    ["the later edit", 1, "Second"],
    ["the iCloud copy on a tie", 0, "First"],
  ])("keeps %s", async (_description, delayMs, expectedNote) => {
    await updatePlacement(first.database, id, { note: "First" });
    jest.advanceTimersByTime(delayMs);
    await updatePlacement(second.database, id, { note: "Second" });

    await syncDevices(first, second, first);

    expect(await getTrackHistory(first.database)).toMatchObject([{ note: expectedNote }]);
    expect(await getTrackHistory(second.database)).toMatchObject([{ note: expectedNote }]);
  });

  it.each(["fetchRecords", "saveRecords"])(
    "keeps a newer edit that reaches iCloud just before %s",
    async (methodName) => {
      await updatePlacement(first.database, id, { note: "Older" });
      jest.advanceTimersByTime(1);
      await updatePlacement(second.database, id, { note: "Newer" });
      interceptNextCall(first, methodName, (callMethod) => syncDevices(second).then(callMethod));

      await syncDevices(first);

      expect(await getTrackHistory(first.database)).toMatchObject([{ note: "Newer" }]);
    },
  );

  it("retries a save that conflicts with an older edit", async () => {
    await updatePlacement(second.database, id, { note: "Older" });
    jest.advanceTimersByTime(1);
    await updatePlacement(first.database, id, { note: "Newer" });
    interceptNextCall(first, "saveRecords", (callMethod) => syncDevices(second).then(callMethod));

    await syncDevices(first);

    expect(getRemoteContents(account)).toMatchObject([{ note: "Newer" }]);
  });

  it("uploads an edit that was made during a push", async () => {
    await updatePlacement(first.database, id, { note: "Before push" });
    interceptNextCall(first, "saveRecords", (callMethod) =>
      updatePlacement(first.database, id, { note: "During push" }).then(callMethod),
    );

    await syncDevices(first, first);

    expect(getRemoteContents(account)).toMatchObject([{ note: "During push" }]);
  });

  it("uploads a tombstone without content", async () => {
    await deletePlacement(first.database, id);

    await syncDevices(first);

    expect(getRemoteContents(account)).toEqual([
      { id, updatedAt: "2027-01-08T18:30:01.000Z", deleted: true },
    ]);
  });

  describe.each([
    ["invalid JSON", () => "{"],
    ["an unknown siteId", (content) => JSON.stringify({ ...content, siteId: "calf_L" })],
    ["a note over the limit", (content) => JSON.stringify({ ...content, note: "a".repeat(501) })],
    [
      "an invalid placedAt",
      (content) => JSON.stringify({ ...content, placedAt: "2027-02-31T00:00:00.000Z" }),
    ],
    [
      "a removal before placedAt",
      (content) => JSON.stringify({ ...content, manualRemovedAt: "2020-01-01T00:00:00.000Z" }),
    ],
    ["an id that differs from its name", (content) => JSON.stringify({ ...content, id: "other" })],
  ])("a record with %s", (_description, createPayload) => {
    let malformedRecord;
    beforeEach(async () => {
      const payload = createPayload({ ...getRemoteContents(account)[0], id: "malformed" });
      malformedRecord = account.putRecord({
        recordType: "Placement",
        recordName: "Placement_malformed",
        payload,
      });
      await insertTestPlacement(first.database, { note: "Valid" });
      await syncDevices(first, second);
    });

    it("does not block valid records", async () => {
      expect(await getTrackHistory(second.database)).toMatchObject([{ note: "Original" }, { note: "Valid" }]);
    });

    it("stays in iCloud", () => {
      expect(account.records.get("Placement_malformed")).toEqual(malformedRecord);
    });
  });
});

describe("after a reinstall", () => {
  beforeEach(async () => {
    await updateTrack(first.database, "pump", { restDays: 30 });
    await setBodyFigure(first.database, "curvy");
    await syncDevices(first);
    jest.advanceTimersByTime(60_000);
  });

  it("restores the settings over answers of an offline onboarding", async () => {
    await completeTestOnboarding(second.database, { pump: { wearHours: 48 }, bodyFigureId: "slim" });

    await syncDevices(second);

    expect(await getTrack(second.database, "pump")).toMatchObject({ restDays: 30, wearHours: 72 });
    expect(await getPreferences(second.database)).toMatchObject({ bodyFigureId: "curvy" });
  });

  it("keeps the restored settings that an online onboarding does not change", async () => {
    await syncDevices(second);

    await completeTestOnboarding(second.database, { pump: { wearHours: 48 } });
    await syncDevices(second);

    expect(await getTrack(second.database, "pump")).toMatchObject({ restDays: 30, wearHours: 48 });
    expect(await getPreferences(second.database)).toMatchObject({ bodyFigureId: "curvy" });
  });
});
