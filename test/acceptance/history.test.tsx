import { fireEvent, screen } from "@testing-library/react-native";

import { loadSampleJournal } from "@/dev/sample-journal";

import {
  advanceTime,
  enterText,
  getButtonLabels,
  pressButton,
  pressControl,
  renderApp,
  returnToForeground,
} from "../render-app";
import { insertTestPlacement } from "../test-database";
import { createTestServices } from "../test-services";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function getRowSiteLabels() {
  return getButtonLabels(/ for \d/).map((label) => label.split(",")[0]);
}

describe("with three placements", () => {
  beforeEach(async () => {
    const { database } = services;
    await insertTestPlacement(database, {
      siteId: "thigh_L_upper",
      placedAt: "2026-12-30T15:00:00.000Z",
      note: "Pool day",
    });
    await insertTestPlacement(database, { siteId: "lower_back_R", placedAt: "2027-01-02T16:00:00.000Z" });
    await insertTestPlacement(database, { siteId: "upper_arm_L_outer", trackId: "cgm" });
  });

  it("lists the selected track newest first", async () => {
    await renderApp(services, "/history");

    expect(getRowSiteLabels()).toEqual(["Right lower back", "Left upper thigh"]);
  });

  it("lists the other track after a track switch", async () => {
    await renderApp(services, "/history");

    await pressControl("radio", "CGM");

    expect(getRowSiteLabels()).toEqual(["Left outer arm"]);
  });

  it("shows a heading for each month", async () => {
    await renderApp(services, "/history");

    const headings = screen.getAllByRole("heading", { name: /\d{4}/ });
    expect(headings.map(({ props }) => props.children)).toEqual(["January 2027", "December 2026"]);
  });

  it("filters by the search text", async () => {
    await renderApp(services, "/history");

    await enterText("Search sites and notes", "POOL");

    expect(getRowSiteLabels()).toEqual(["Left upper thigh"]);
  });

  it("shows an empty state for a search without matches", async () => {
    await renderApp(services, "/history");

    await enterText("Search sites and notes", "sunburn");

    expect(screen.getByText("No matches")).toBeVisible();
  });

  it("clears the site filter", async () => {
    await renderApp(services, "/history?siteId=thigh_L_upper");

    await pressButton("Show all sites");

    expect(getRowSiteLabels()).toHaveLength(2);
  });
});

describe("at the end of the first page", () => {
  beforeEach(async () => {
    await loadSampleJournal(services.database, { placementCount: 130 });
    await renderApp(services, "/history");
    fireEvent(screen.getByTestId("history-list"), "endReached");
    await advanceTime();
  });

  it("loads one more page", () => {
    expect(screen.getByTestId("history-list").props.data).toHaveLength(60);
  });

  it("keeps both pages after a refresh", async () => {
    await returnToForeground();

    expect(screen.getByTestId("history-list").props.data).toHaveLength(60);
  });
});
