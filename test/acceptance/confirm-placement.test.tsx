import { fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";

import { SAVE_FAILED_MESSAGE } from "@/shared/constants/messages";

import {
  advanceTime,
  enterText,
  getButton,
  getButtonLabels,
  getZoneColors,
  logSite,
  pickDateTime,
  pressButton,
  pressTab,
  renderApp,
} from "../render-app";
import { getPastInstant, getTrackHistory, insertTestPlacement } from "../test-database";
import { createTestServices } from "../test-services";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
}));

let services, database;
beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
});

async function openConfirmSheet() {
  await renderApp(services);
  await pressButton(/^Left upper abdomen,/);
}

describe("acceptance check 2: logging", () => {
  beforeEach(async () => {
    await renderApp(services);
    await logSite("Left upper abdomen");
  });

  it("adds one open row to History", async () => {
    await pressTab("History");

    expect(getButtonLabels(/ for \d/)).toEqual([
      expect.stringMatching(/^Left upper abdomen, Fri, Jan 8, .*on now/),
    ]);
  });

  it("colors the zone as recent", () => {
    expect(getZoneColors().abdomen_L_upper).toBe("recent");
  });

  it("gives a success haptic", () => {
    expect(notificationAsync).toHaveBeenLastCalledWith("success");
  });

  it("shows a toast", () => {
    expect(screen.getByText("Left upper abdomen logged")).toBeVisible();
  });

  it("dismisses Undo when another screen opens", async () => {
    await pressButton(/just placed/);

    expect(getButtonLabels("Undo")).toEqual([]);
  });

  it("deletes the placement on Undo", async () => {
    await pressButton("Undo");

    expect(await getTrackHistory(database)).toEqual([]);
  });
});

it("acceptance check 3: closes the previous placement at the new placedAt", async () => {
  await insertTestPlacement(database, { placedAt: "2027-01-08T09:00:00.000Z" });
  await renderApp(services);

  await logSite("Left upper thigh", { placedAt: "2027-01-08T12:00:00.000Z" });

  expect(await getTrackHistory(database)).toMatchObject([
    { removedAt: "2027-01-08T12:00:00.000Z" },
    { removedAt: null },
  ]);
});

it("acceptance check 12: refuses a time 1 hour ahead", async () => {
  await openConfirmSheet();

  await pickDateTime("Placed", "2027-01-08T19:30:00.000Z");

  expect(screen.getByText("Time can't be in the future")).toBeVisible();
  expect(getButton("Confirm")).toBeDisabled();
});

it("logs a suggested site in two taps", async () => {
  await renderApp(services);

  await pressButton("Suggestion 2: Left outer arm, never used");
  await pressButton("Confirm");

  expect(await getTrackHistory(database)).toMatchObject([{ siteId: "upper_arm_L_outer" }]);
});

it("saves one placement for a double tap on Confirm", async () => {
  await openConfirmSheet();
  await advanceTime(1000);

  fireEvent.press(getButton("Confirm"));
  fireEvent.press(getButton("Confirm"));
  await advanceTime();

  expect(await getTrackHistory(database)).toHaveLength(1);
});

it("uses the moment of Confirm for an untouched time", async () => {
  await openConfirmSheet();

  jest.setSystemTime(new Date("2027-01-08T18:50:00.000Z"));
  await pressButton("Confirm");

  expect(await getTrackHistory(database)).toMatchObject([{ placedAt: expect.stringContaining("T18:50:00") }]);
});

it("saves a backdated time unchanged after the minute refresh", async () => {
  await openConfirmSheet();
  await pickDateTime("Placed", "2027-01-07T12:00:00.000Z");

  await advanceTime(180_000);
  await pressButton("Confirm");

  expect(await getTrackHistory(database)).toMatchObject([{ placedAt: "2027-01-07T12:00:00.000Z" }]);
});

it("says that a backdated placement will not be current", async () => {
  await insertTestPlacement(database);
  await openConfirmSheet();

  await pickDateTime("Placed", "2027-01-07T12:00:00.000Z");

  expect(screen.getByText(/won't be your current site/)).toBeVisible();
});

it("makes a placement current when its time is picked in the minute of the latest one", async () => {
  await insertTestPlacement(database, { placedAt: "2027-01-08T12:00:41.000Z" });
  await renderApp(services);

  await logSite("Left upper thigh", { placedAt: "2027-01-08T12:00:00.000Z" });

  expect(getButton("Left upper thigh, on now")).toBeVisible();
});

it("shows the last note of the site", async () => {
  await insertTestPlacement(database, { placedAt: getPastInstant({ days: 6 }), note: "Waistband rubbed" });
  await insertTestPlacement(database, { placedAt: getPastInstant({ days: 3 }) });

  await openConfirmSheet();

  expect(screen.getByText("Last note here (Jan 2): Waistband rubbed")).toBeVisible();
});

it("says that the other track occupies the site", async () => {
  await insertTestPlacement(database, { trackId: "cgm" });

  await openConfirmSheet();

  expect(screen.getByText("Your CGM is on this site")).toBeVisible();
});

it("refuses a note of 501 characters", async () => {
  await openConfirmSheet();

  await enterText("Note", "a".repeat(501));

  expect(screen.getByText("A note can have up to 500 characters")).toBeVisible();
  expect(getButton("Confirm")).toBeDisabled();
});

describe("with a typed note", () => {
  beforeEach(async () => {
    await openConfirmSheet();
    await enterText("Note", "Extra tape");
  });

  it("keeps the note after a failed save", async () => {
    database.faults.failCommits();

    await pressButton("Confirm");

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Extra tape");
  });

  it("saves on a second attempt after a failed save", async () => {
    database.faults.failCommits();
    await pressButton("Confirm");

    database.faults.clearFault();
    await pressButton("Confirm");

    expect(await getTrackHistory(database)).toMatchObject([{ note: "Extra tape" }]);
  });

  it("keeps the note if the user declines to discard it", async () => {
    await pressButton("Cancel");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Extra tape");
  });

  it("closes the sheet after Discard", async () => {
    await pressButton("Cancel");
    await pressButton("Discard");
    await advanceTime(500);

    expect(screen.queryByLabelText("Note")).toBeNull();
  });
});

it("shows a not-found state for an unknown siteId", async () => {
  await renderApp(services, "/placement/new?trackId=pump&siteId=unknown");

  expect(screen.getByText("Site not found")).toBeVisible();
});
