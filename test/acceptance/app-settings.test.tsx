import { screen } from "@testing-library/react-native";

import { getPreferences } from "@/features/preferences/api/get-preferences";
import { MEDICAL_NOTICE } from "@/shared/constants/messages";

import { getFireTimes } from "../fake-notification-scheduler";
import { enterText, getButton, pressButton, pressControl, renderApp } from "../render-app";
import { getTrackHistory, insertTestPlacement } from "../test-database";
import { createTestServices } from "../test-services";

let services, database;
beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
});

describe("with an empty journal", () => {
  beforeEach(() => renderApp(services, "/settings"));

  it("saves the body figure", async () => {
    await pressButton("Body figure, Medium");
    await pressControl("radio", "Child");

    expect(await getPreferences(database)).toMatchObject({ bodyFigureId: "child" });
  });

  it("shows the medical notice in About", async () => {
    await pressButton(/^About/);

    expect(screen.getByText(MEDICAL_NOTICE)).toBeVisible();
  });

  it("says that there is nothing to export", async () => {
    await pressButton("Export history (CSV)");

    expect(screen.getByText("Nothing to export yet. Log a site first.")).toBeVisible();
  });
});

describe("with one placement", () => {
  beforeEach(async () => {
    await insertTestPlacement(database);
    await renderApp(services, "/settings");
  });

  async function confirmErase() {
    await pressButton("Erase all data");
    await enterText("Type DELETE to confirm", "DELETE");
    await pressButton("Erase everything");
  }

  it("shares the export as a dated file", async () => {
    await pressButton("Export history (CSV)");

    expect(services.fileExchange.shareCsv).toHaveBeenCalledWith(
      "fallow-history-2027-01-08.csv",
      expect.stringContaining("Pump,Left upper abdomen"),
    );
  });

  it("reports a failed export", async () => {
    services.fileExchange.shareCsv.mockRejectedValue(new Error("Disk full"));

    await pressButton("Export history (CSV)");

    expect(screen.getByText(/^Couldn't export/)).toBeVisible();
  });

  it("disables erase until DELETE is typed", async () => {
    await pressButton("Erase all data");

    await enterText("Type DELETE to confirm", "DELET");

    expect(getButton("Erase everything")).toBeDisabled();
  });

  it("returns to onboarding after an erase", async () => {
    await confirmErase();

    expect(getButton("I understand")).toBeVisible();
  });

  it("shows an empty Home after the onboarding that follows an erase", async () => {
    await confirmErase();

    for (const name of ["I understand", "Continue", "Continue", "Not now"]) await pressButton(name);

    expect(screen.getByText(/^No placements yet/)).toBeVisible();
  });

  it("cancels the reminder after an erase", async () => {
    await confirmErase();

    expect(getFireTimes(services.notificationScheduler)).toEqual([]);
  });

  it("keeps the journal when the erase fails", async () => {
    database.faults.failCommits();

    await confirmErase();

    expect(screen.getByText(/^Couldn't erase/)).toBeVisible();
    expect(await getTrackHistory(database)).toHaveLength(1);
  });
});
