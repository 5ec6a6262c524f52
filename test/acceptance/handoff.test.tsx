import { screen } from "@testing-library/react-native";

import { getTrack } from "@/features/tracks/api/get-track";
import { updateTrack } from "@/features/tracks/api/update-track";

import { enterText, getTab, logSite, pressButton, pressControl, renderApp } from "../render-app";
import { getTrackHistory } from "../test-database";
import { createTestServices } from "../test-services";

let services, database;
beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
});

describe("after Confirm with hand-off on", () => {
  beforeEach(async () => {
    await updateTrack(database, "pump", { handoffOn: true, handoffUrl: "Trio://" });
    services.linkOpener.isLoopingAppInstalled = true;
    await renderApp(services);
    await logSite("Left upper abdomen");
  });

  it("opens the link on request", async () => {
    await pressButton("Open looping app");

    expect(services.linkOpener.openedUrls).toEqual(["Trio://"]);
  });

  it("does not open the link on Done", async () => {
    await pressButton("Done");

    expect(services.linkOpener.openedUrls).toEqual([]);
  });

  it("defers the toast until the sheet closes", async () => {
    expect(screen.queryByText("Left upper abdomen logged")).toBeNull();

    await pressButton("Done");

    expect(screen.getByText("Left upper abdomen logged")).toBeVisible();
  });

  describe("acceptance check 9: the app is not installed", () => {
    beforeEach(async () => {
      services.linkOpener.isLoopingAppInstalled = false;
      await pressButton("Open looping app");
    });

    it("keeps the placement", async () => {
      expect(await getTrackHistory(database)).toHaveLength(1);
    });

    it("shows the failure toast on Home", () => {
      expect(screen.getByText("Couldn't open the looping app")).toBeVisible();
      expect(getTab("Home")).toBeSelected();
    });
  });
});

describe("hand-off settings", () => {
  beforeEach(async () => {
    await renderApp(services, "/settings/pump");
    await pressControl("switch", "Offer to open my looping app");
  });

  it("saves the link of a preset", async () => {
    await pressControl("radio", "iAPS");

    expect(await getTrack(database, "pump")).toMatchObject({ handoffOn: true, handoffUrl: "freeaps-x://" });
  });

  it("saves a typed link trimmed", async () => {
    await pressControl("radio", "Other link");

    await enterText("Link to open", " myapp://pump ");

    expect(await getTrack(database, "pump")).toMatchObject({ handoffUrl: "myapp://pump" });
  });

  it("shows an inline error for a refused link", async () => {
    await pressControl("radio", "Other link");

    await enterText("Link to open", "TEL:123");

    expect(screen.getByText("Links that start with “tel:” can't be used")).toBeVisible();
  });

  it("restores the previous link when a partly typed one becomes refused", async () => {
    await pressControl("radio", "Other link");

    await enterText("Link to open", "myapp://a");
    await enterText("Link to open", "myapp://a b");

    expect(await getTrack(database, "pump")).toMatchObject({ handoffUrl: "Loop://" });
  });
});
