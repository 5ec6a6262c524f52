import { screen } from "@testing-library/react-native";

import { getButton, pressButton, pressControl, renderApp } from "../render-app";
import { getTrackHistory } from "../test-database";
import { createTestServices } from "../test-services";

const VALID_ROW = "Pump,Left upper thigh,2027-01-05 08:00";

let services, database;
beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
  await renderApp(services, "/settings");
  await pressButton("Import history (CSV)");
});

function pickFileWithRows(...rows) {
  const bytes = new TextEncoder().encode(["Device,Site,Placed", ...rows].join("\n"));
  services.fileExchange.pickFile.mockResolvedValue({ status: "picked", bytes });
  return pressButton("Choose a file");
}

it("writes nothing during the preview", async () => {
  await pickFileWithRows(VALID_ROW);

  expect(screen.getByLabelText("New: 1")).toBeVisible();
  expect(await getTrackHistory(database)).toEqual([]);
});

it("shows an imported placement in History", async () => {
  await pickFileWithRows(VALID_ROW);

  await pressButton("Import 1 placement");
  await pressButton("View History");

  expect(getButton(/^Left upper thigh, Tue, Jan 5, 8:00/)).toBeVisible();
});

it("lists an unreadable row by number with its cause", async () => {
  await pickFileWithRows(VALID_ROW, "Pen,Left upper thigh,2027-01-06");

  expect(screen.getByText("Row 3")).toBeVisible();
  expect(screen.getByText("Device “Pen” isn't Pump or CGM")).toBeVisible();
});

it("applies one site mapping to every row with that name", async () => {
  await pickFileWithRows("Pump,Tummy,2027-01-01", "Pump,TUMMY,2027-01-04");

  await pressButton("“Tummy” (2 rows), Choose a site");
  await pressButton("Left lower abdomen");
  await pressButton("Import 2 placements");

  expect(await getTrackHistory(database)).toMatchObject([
    { siteId: "abdomen_L_lower" },
    { siteId: "abdomen_L_lower" },
  ]);
});

it("imports an ambiguous date in the order that the user chooses", async () => {
  await pickFileWithRows("Pump,Left upper thigh,01/02/2026");

  await pressControl("radio", "Day first: Feb 1, 2026");
  await pressButton("Import 1 placement");

  expect(await getTrackHistory(database)).toMatchObject([{ placedAt: "2026-02-01T17:00:00.000Z" }]);
});

it("refuses a file over the size limit", async () => {
  services.fileExchange.pickFile.mockResolvedValue({ status: "tooLarge" });

  await pressButton("Choose a file");

  expect(screen.getByText(/^This file is larger than 20 MB/)).toBeVisible();
});

it("returns to the preview after a failed import", async () => {
  await pickFileWithRows(VALID_ROW);
  database.faults.failCommits();

  await pressButton("Import 1 placement");

  expect(screen.getByText(/^Couldn't import, so nothing was added/)).toBeVisible();
  expect(getButton("Import 1 placement")).toBeEnabled();
});
