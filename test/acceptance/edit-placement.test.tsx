import { screen } from "@testing-library/react-native";

import { getPlacement } from "@/features/placements/api/get-placement";
import { updateTrack } from "@/features/tracks/api/update-track";
import { SAVE_FAILED_MESSAGE } from "@/shared/constants/messages";

import {
  enterText,
  getButton,
  getZoneColors,
  logSite,
  pickDateTime,
  pressButton,
  pressTab,
  renderApp,
} from "../render-app";
import { getPastInstant, insertTestPlacement } from "../test-database";
import { createTestServices } from "../test-services";

let services, database, placement;
beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
  placement = await insertTestPlacement(database, { placedAt: getPastInstant({ hours: 5 }) });
});

async function openFromHome() {
  await renderApp(services);
  await pressButton(/On for 5 hours/);
}

async function confirmDeletion() {
  await pressButton("Delete");
  await pressButton("Delete placement");
}

describe("acceptance check 10: deleting in History", () => {
  beforeEach(async () => {
    await renderApp(services);
    await pressTab("History");
    await pressButton(/on now for 5 hours/);
    await confirmDeletion();
  });

  it("cancels the reminder", () => {
    const { cancelNotification, notifications } = services.notificationScheduler;

    expect(cancelNotification).toHaveBeenCalledTimes(1);
    expect(notifications).toEqual([]);
  });

  it("returns the zone to ready", async () => {
    await pressTab("Home");

    expect(getZoneColors().abdomen_L_upper).toBe("ready");
  });
});

it("shows the re-entered placement on Home after a delete", async () => {
  await openFromHome();
  await confirmDeletion();

  await logSite("Right upper thigh", { placedAt: "2027-01-07T13:00:00.000Z" });

  expect(getButton("Right upper thigh. On for 1 day, 5 hours. Change due Sunday, 8:00 AM")).toBeVisible();
  expect(getZoneColors()).toMatchObject({ abdomen_L_upper: "ready", thigh_R_upper: "recent" });
});

describe("after Mark as removed", () => {
  beforeEach(async () => {
    await openFromHome();
    await pressButton("Mark as removed");
    await pressButton("Save");
  });

  it("shows the removed state on the card", () => {
    expect(
      getButton("No pump on right now. Removed today, 1:30 PM. Last site: Left upper abdomen"),
    ).toBeVisible();
  });

  it("stops the wear duration", async () => {
    jest.setSystemTime(new Date("2027-01-12T00:00:00Z"));

    await pressTab("History");

    expect(getButton(/worn for 5 hours$/)).toBeVisible();
  });
});

it("changes the site to a disabled one", async () => {
  await updateTrack(database, "pump", { enabledSiteIds: [] });
  await openFromHome();

  await pressButton("Change site");
  await pressButton("Right lower flank");
  await pressButton("Save");

  expect(await getPlacement(database, placement.id)).toMatchObject({ siteId: "flank_R_lower" });
});

it("shows the draft as current after its removal time is cleared", async () => {
  await openFromHome();
  for (const name of ["Mark as removed", "Save", /^No pump on right now/]) await pressButton(name);

  await pressButton("Clear removal time");

  expect(screen.getByText("On now · 5h")).toBeVisible();
});

it("derives the wear of the draft from the placement after its new time", async () => {
  await insertTestPlacement(database, { placedAt: "2027-01-03T12:00:00.000Z" });
  await openFromHome();

  await pickDateTime("Placed", "2027-01-01T12:00:00.000Z");

  expect(screen.getByText("Worn for 2d")).toBeVisible();
});

it("changes the note", async () => {
  await openFromHome();

  await enterText("Note", "Itchy");
  await pressButton("Save");

  expect(await getPlacement(database, placement.id)).toMatchObject({ note: "Itchy" });
});

it("changes placedAt", async () => {
  await openFromHome();

  await pickDateTime("Placed", "2027-01-05T10:00:00.000Z");
  await pressButton("Save");

  expect(await getPlacement(database, placement.id)).toMatchObject({ placedAt: "2027-01-05T10:00:00.000Z" });
});

it("refuses a removal time before placedAt", async () => {
  await openFromHome();
  await pressButton("Mark as removed");

  await pickDateTime("Removed", getPastInstant({ hours: 6 }));

  expect(screen.getByText("Removal can't be before the placement")).toBeVisible();
  expect(getButton("Save")).toBeDisabled();
});

it("keeps the edited note after a failed save", async () => {
  await openFromHome();
  await enterText("Note", "Itchy");
  database.faults.failCommits();

  await pressButton("Save");

  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeVisible();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Itchy");
});

it("asks before Back discards an edit", async () => {
  await openFromHome();
  await enterText("Note", "Itchy");

  await pressButton("Back");

  expect(screen.getByText("Discard changes?")).toBeVisible();
});

it("shows a not-found state for an unknown id", async () => {
  await renderApp(services, "/placement/unknown");

  expect(screen.getByText("Placement not found")).toBeVisible();
});
