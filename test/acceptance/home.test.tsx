import { screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

import { updateTrack } from "@/features/tracks/api/update-track";

import {
  advanceTime,
  getButton,
  getButtonLabels,
  getZoneColors,
  pressButton,
  pressControl,
  renderApp,
  returnToForeground,
} from "../render-app";
import { getPastInstant, insertTestPlacement } from "../test-database";
import { createTestServices } from "../test-services";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

let services, database;
beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
});

describe("acceptance check 4: track independence", () => {
  beforeEach(async () => {
    await insertTestPlacement(database, { trackId: "cgm", siteId: "upper_arm_R_outer" });
    await renderApp(services);
  });

  it("colors the CGM's zone as ready on the pump track", () => {
    expect(getZoneColors().upper_arm_R_outer).toBe("ready");
  });

  it("outlines only the CGM's zone", () => {
    const zones = screen.getAllByTestId(/^zone-/, { includeHiddenElements: true });

    expect(zones.filter(({ props }) => props.stroke).map(({ props }) => props.testID)).toEqual([
      "zone-upper_arm_R_outer",
    ]);
  });

  it("names the CGM in the zone's label", () => {
    expect(getButton("Right outer arm, ready, never used, CGM is here")).toBeEnabled();
  });
});

describe("acceptance check 5: suggestions", () => {
  it("shows three regions other than the abdomen, oldest first", async () => {
    await updateTrack(database, "pump", {
      enabledSiteIds: [
        "abdomen_L_upper",
        "abdomen_R_upper",
        "upper_arm_L_outer",
        "thigh_L_upper",
        "lower_back_L",
      ],
    });
    await insertTestPlacement(database, { siteId: "thigh_L_upper", placedAt: getPastInstant({ days: 40 }) });
    await insertTestPlacement(database, {
      siteId: "upper_arm_L_outer",
      placedAt: getPastInstant({ days: 20 }),
    });
    await insertTestPlacement(database, { siteId: "abdomen_L_upper" });

    await renderApp(services);

    expect(getButtonLabels(/^Suggestion/)).toEqual([
      "Suggestion 1: Left lower back, never used",
      "Suggestion 2: Left upper thigh, 40 days ago",
      "Suggestion 3: Left outer arm, 20 days ago",
    ]);
  });

  it("shows no abdomen chip when the abdomen is one of three regions", async () => {
    await updateTrack(database, "pump", {
      enabledSiteIds: [
        "abdomen_L_upper",
        "abdomen_R_upper",
        "upper_arm_L_outer",
        "upper_arm_R_outer",
        "thigh_L_upper",
      ],
    });
    await insertTestPlacement(database, { siteId: "abdomen_L_upper" });

    await renderApp(services);

    expect(getButtonLabels(/^Suggestion/)).toEqual([
      "Suggestion 1: Left outer arm, never used",
      "Suggestion 2: Right outer arm, never used",
      "Suggestion 3: Left upper thigh, never used",
    ]);
  });
});

describe("acceptance check 6: no areas", () => {
  beforeEach(async () => {
    await updateTrack(database, "pump", { enabledSiteIds: [] });
    await renderApp(services);
  });

  it("replaces the suggestions with a prompt", () => {
    expect(getButtonLabels(/^Suggestion|in settings/)).toEqual(["Choose areas in settings"]);
  });

  it("disables all 14 front zones", () => {
    expect(screen.getAllByRole("button", { name: /, disabled$/, disabled: true })).toHaveLength(14);
  });
});

it("asks for more areas when the only enabled site is the current one", async () => {
  await updateTrack(database, "pump", { enabledSiteIds: ["abdomen_L_upper"] });
  await insertTestPlacement(database);

  await renderApp(services);

  expect(getButton("No other sites – add areas in settings")).toBeVisible();
});

it("shows a due time of Tuesday 09:00 for Saturday 10:00 before the autumn clock change", async () => {
  jest.setSystemTime(new Date("2026-10-31T10:00:00-04:00"));
  await insertTestPlacement(database);

  await renderApp(services);

  expect(screen.getByText("Change due Tuesday, 9:00 AM")).toBeVisible();
});

it("keeps a placement current when it is 30 days overdue", async () => {
  await insertTestPlacement(database, { placedAt: getPastInstant({ days: 33 }) });

  await renderApp(services);

  expect(getButton("Left upper abdomen. On for 33 days. Change was due Dec 9, 2026, 1:30 PM")).toBeVisible();
  expect(getButton("Left upper abdomen, on now")).toBeVisible();
});

it("opens on the view that contains the current site", async () => {
  await insertTestPlacement(database, { siteId: "lower_back_L" });

  await renderApp(services);

  expect(screen.getByRole("radio", { name: "Back" })).toBeChecked();
});

it("shows the back zones after Back is selected", async () => {
  await renderApp(services);

  await pressControl("radio", "Back");

  expect(getButton("Left lower back, ready, never used")).toBeVisible();
});

it("refreshes the card each minute", async () => {
  await insertTestPlacement(database);
  await renderApp(services);

  await advanceTime(120_000);

  expect(screen.getByText("On for 2 minutes")).toBeVisible();
});

it("refreshes the card on return to the foreground", async () => {
  await insertTestPlacement(database);
  await renderApp(services);

  jest.setSystemTime(new Date("2027-01-09T20:30:00Z"));
  await returnToForeground();

  expect(screen.getByText("On for 1 day, 2 hours")).toBeVisible();
});

it.each([
  ["Europe/London", 0],
  ["Asia/Tokyo", 1],
])(
  "after a launch in London, a return to the foreground in %s reloads %i times",
  async (timeZone, expectedCount) => {
    reloadAppAsync.mockClear();
    getCalendars.mockReturnValue([{ uses24hourClock: false, timeZone: "Europe/London" }]);
    await renderApp(services);

    getCalendars.mockReturnValue([{ uses24hourClock: false, timeZone }]);
    await returnToForeground();

    expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
  },
);

it("enables a track from the state with both tracks disabled", async () => {
  await updateTrack(database, "pump", { enabled: false });
  await updateTrack(database, "cgm", { enabled: false });
  await renderApp(services);

  await pressButton("Turn on CGM");

  expect(screen.getByRole("radio", { name: "CGM" })).toBeChecked();
});
