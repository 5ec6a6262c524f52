import { fireEvent, screen } from "@testing-library/react-native";

import { getTrack } from "@/features/tracks/api/get-track";
import { updateTrack } from "@/features/tracks/api/update-track";
import { SAVE_FAILED_MESSAGE } from "@/shared/constants/messages";

import { advanceTime, getButton, getZoneColors, pressButton, pressControl, renderApp } from "../render-app";
import { createTestServices } from "../test-services";

let services, database;
beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
});

it("applies every stepper press while earlier writes are still queued", async () => {
  await renderApp(services, "/settings/pump");
  database.runRead(() => new Promise((resolve) => setTimeout(resolve, 1000)));

  for (let count = 0; count < 5; count++) fireEvent.press(getButton("Increase wear length"));
  fireEvent.press(getButton("Decrease rest window"));
  await advanceTime(1000);

  expect(await getTrack(database, "pump")).toMatchObject({ wearHours: 77, restDays: 13 });
});

it("disables the stepper at the end of its range", async () => {
  await updateTrack(database, "cgm", { wearHours: 720 });

  await renderApp(services, "/settings/cgm");

  expect(getButton("Increase wear length")).toBeDisabled();
});

it("saves a slider adjustment by a screen reader", async () => {
  await renderApp(services, "/settings/pump");
  const slider = screen.getByRole("adjustable", { name: "Rest window", value: { text: "14 days" } });

  fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  await advanceTime();

  expect(await getTrack(database, "pump")).toMatchObject({ restDays: 15 });
});

it("does not save during a slider drag", async () => {
  await renderApp(services, "/settings/pump");
  const slider = screen.getByTestId("Rest window slider", { includeHiddenElements: true });

  fireEvent(slider, "rNCSliderSlidingStart", { nativeEvent: { value: 14 } });
  fireEvent(slider, "rNCSliderValueChange", { nativeEvent: { value: 30 } });
  await screen.findByText("30 days");

  expect(await getTrack(database, "pump")).toMatchObject({ restDays: 14 });
});

it("saves the slider value at the end of a drag", async () => {
  await renderApp(services, "/settings/pump");
  const slider = screen.getByTestId("Rest window slider", { includeHiddenElements: true });

  fireEvent(slider, "rNCSliderSlidingComplete", { nativeEvent: { value: 30 } });
  await advanceTime();

  expect(await getTrack(database, "pump")).toMatchObject({ restDays: 30 });
});

describe("after a failed write", () => {
  beforeEach(async () => {
    await renderApp(services, "/settings/pump");
    database.faults.failCommits();
    await pressControl("switch", "Evening heads-up");
  });

  it("shows the stored value", () => {
    expect(screen.getByRole("switch", { name: "Evening heads-up" })).not.toBeChecked();
  });

  it("shows a toast", () => {
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeVisible();
  });
});

describe("the site checklist, opened from Home", () => {
  beforeEach(async () => {
    await updateTrack(database, "pump", { enabledSiteIds: [] });
    await renderApp(services);
    await pressButton("Choose areas in settings");
  });

  it("enables a whole region", async () => {
    await pressControl("checkbox", "Abdomen, all sites");

    expect(await getTrack(database, "pump")).toMatchObject({
      enabledSiteIds: ["abdomen_L_upper", "abdomen_R_upper", "abdomen_L_lower", "abdomen_R_lower"],
    });
  });

  it("marks a region with some enabled sites as mixed", async () => {
    await pressControl("checkbox", "Left upper abdomen");

    expect(screen.getByRole("checkbox", { name: "Abdomen, all sites" })).toBePartiallyChecked();
  });

  it("shows the selection on the map", async () => {
    await pressControl("checkbox", "Left upper abdomen");

    expect(getZoneColors()).toMatchObject({ abdomen_L_upper: "ready", abdomen_R_upper: "disabledZone" });
  });
});
