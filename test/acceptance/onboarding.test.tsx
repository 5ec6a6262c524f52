import { screen, userEvent } from "@testing-library/react-native";
import { readdirSync } from "node:fs";

import { getPreferences } from "@/features/preferences/api/get-preferences";
import { getTrack } from "@/features/tracks/api/get-track";

import { getButton, getZoneColors, pressButton, pressControl, pressTab, renderApp } from "../render-app";
import { createFreshInstallServices } from "../test-services";

const ROUTE_URLS = readdirSync("app", { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map(
    (file) =>
      `/${file
        .replaceAll("\\", "/")
        .replace(/\(tabs\)\/|\/?index|\.tsx|\+/g, "")
        .replace(/\[\w+\]/, "pump")}`,
  );

let services;
beforeEach(() => {
  services = createFreshInstallServices();
});

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

describe("acceptance check 1: empty start", () => {
  beforeEach(async () => {
    await renderApp(services);
    await pressButtons("I understand", "Continue", "Continue", "Not now");
  });

  it("colors every zone as ready", () => {
    expect(new Set(Object.values(getZoneColors()))).toEqual(new Set(["ready"]));
  });

  it("shows the empty message on Home", () => {
    expect(screen.getByText("No placements yet – tap a site to log your first.")).toBeVisible();
  });

  it("shows an empty History", async () => {
    await pressTab("History");

    expect(screen.getByText("No pump history yet")).toBeVisible();
  });
});

it.each(ROUTE_URLS)("shows the notice for the deep link %s", async (url) => {
  await renderApp(services, url);

  expect(getButton("I understand")).toBeVisible();
});

describe("after the notice", () => {
  beforeEach(async () => {
    await renderApp(services);
    await pressButton("I understand");
  });

  it("preselects both devices", () => {
    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
  });

  it("disables Continue without a device", async () => {
    await pressControl("checkbox", "Pump");
    await pressControl("checkbox", "CGM");

    expect(getButton("Continue")).toBeDisabled();
  });

  it("omits a deselected device from the track switch", async () => {
    await pressControl("checkbox", "Pump");
    await pressButtons("Continue", "Continue", "Not now");

    expect(screen.getByRole("radio", { name: "CGM" })).toBeChecked();
    expect(screen.queryByRole("radio", { name: "Pump" })).toBeNull();
  });

  it("ignores the second tap of a double tap that reaches the next step", async () => {
    await userEvent.press(getButton("Continue"));

    expect(screen.getByText("What do you wear?")).toBeVisible();
  });

  it("keeps an answer after Back", async () => {
    await pressControl("radio", "14 days");
    await pressButtons("Continue", "Back");

    expect(screen.getByRole("radio", { name: "14 days" })).toBeChecked();
  });

  it("saves the wear preset", async () => {
    await pressControl("radio", "15 days");
    await pressButtons("Continue", "Continue", "Not now");

    expect(await getTrack(services.database, "cgm")).toMatchObject({ wearHours: 360 });
  });

  it("saves the body figure", async () => {
    await pressButton("Continue");
    await pressControl("radio", "Curvy");
    await pressButtons("Continue", "Not now");

    expect(await getPreferences(services.database)).toMatchObject({ bodyFigureId: "curvy" });
  });

  it.each([
    ["Turn on reminders", 1],
    ["Not now", 0],
  ])("'%s' requests permission %i times", async (buttonName, expectedCount) => {
    await pressButtons("Continue", "Continue", buttonName);

    expect(services.notificationScheduler.requestPermission).toHaveBeenCalledTimes(expectedCount);
  });
});
