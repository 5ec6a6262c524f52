import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  enterText,
  getButtonLabels,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
} from "../render-app";
import { getPastInstant, insertTestPlacement } from "../test-database";
import { createTestServices } from "../test-services";

let services;
beforeEach(async () => {
  services = await createTestServices();
  await insertTestPlacement(services.database, {
    siteId: "thigh_L_upper",
    placedAt: getPastInstant({ days: 32 }),
  });
  await insertTestPlacement(services.database, {
    siteId: "lower_back_R",
    placedAt: getPastInstant({ days: 29 }),
  });
  await renderApp(services, "/insights");
});

it.each([
  ["30 days", 1],
  ["All", 2],
])("counts the placements of the range '%s'", async (rangeLabel, expectedCount) => {
  await pressControl("radio", rangeLabel);

  expect(screen.getByLabelText(`Placements: ${expectedCount}`)).toBeVisible();
});

it("shows an empty state for a track without placements", async () => {
  await pressControl("radio", "CGM");

  expect(screen.getByText("Nothing in this period")).toBeVisible();
});

it("gives the wear chart a text alternative", () => {
  expect(screen.getByRole("img", { name: "Wear length chart. Dec 7: 3 days" })).toBeVisible();
});

it("draws the wear chart once its width is known", async () => {
  fireEvent(screen.getByRole("img"), "layout", { nativeEvent: { layout: { width: 320 } } });
  await advanceTime();

  expect(screen.getByText("Dec 7")).toBeOnTheScreen();
});

it("gives each region bar a text alternative", () => {
  expect(screen.getByLabelText("Lower back: 1 placement")).toBeVisible();
});

it("opens History for a pressed zone", async () => {
  await pressButton("Left upper thigh, used 1 time");

  expect(getButtonLabels(/ for \d/)).toEqual([expect.stringMatching(/^Left upper thigh/)]);
});

it("clears an earlier search when a zone opens History again", async () => {
  await pressButton("Left upper thigh, used 1 time");
  await enterText("Search sites and notes", "sunburn");
  await pressTab("Insights");

  await pressButton("Left upper thigh, used 1 time");

  expect(screen.getByLabelText("Search sites and notes")).toHaveDisplayValue("");
});

it("shares the report as a dated PDF", async () => {
  await pressButton("Share report (PDF)");

  expect(services.fileExchange.sharePdf).toHaveBeenCalledWith(
    "fallow-report-2027-01-08.pdf",
    expect.stringContaining("Right lower back"),
  );
});

it("reports a failed report", async () => {
  services.fileExchange.sharePdf.mockRejectedValue(new Error("Print failed"));

  await pressButton("Share report (PDF)");

  expect(screen.getByText(/^Couldn't create the report/)).toBeVisible();
});
