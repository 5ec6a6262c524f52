import { setSitePause } from "@/features/sites/api/set-site-pause";

import { getButton, logSite, pressButton, pressControl, renderApp, returnToForeground } from "../render-app";
import { getTrackHistory } from "../test-database";
import { createTestServices } from "../test-services";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

it("pauses a site from Confirm Placement", async () => {
  await renderApp(services);

  for (const name of [/^Left upper abdomen,/, "Pause this site", "2 weeks", "Cancel"]) {
    await pressButton(name);
  }

  expect(getButton("Left upper abdomen, ready, never used, paused until Jan 22")).toBeVisible();
});

it("pauses a site from the checklist", async () => {
  await renderApp(services);

  for (const name of ["Edit areas", "Pause Left upper abdomen", "4 weeks", "Back"]) {
    await pressButton(name);
  }

  expect(getButton("Left upper abdomen, ready, never used, paused until Feb 5")).toBeVisible();
});

describe("a paused site", () => {
  beforeEach(async () => {
    await setSitePause(services.database, "abdomen_L_upper", "2027-01-15T18:30:00.000Z");
    await renderApp(services);
  });

  it.each(["Pump", "CGM"])("is not suggested on the %s track", async (trackLabel) => {
    await pressControl("radio", trackLabel);

    expect(getButton(/^Suggestion 1: Right upper abdomen/)).toBeVisible();
  });

  it("can be logged", async () => {
    await logSite("Left upper abdomen");

    expect(await getTrackHistory(services.database)).toMatchObject([{ siteId: "abdomen_L_upper" }]);
  });

  it("is suggested again after Resume", async () => {
    for (const name of [/^Left upper abdomen,/, "Paused until Jan 15 · Resume", "Cancel"]) {
      await pressButton(name);
    }

    expect(getButton(/^Suggestion 1: Left upper abdomen/)).toBeVisible();
  });

  it("is suggested again after the pause ends", async () => {
    jest.setSystemTime(new Date("2027-01-15T18:30:00.000Z"));

    await returnToForeground();

    expect(getButton(/^Suggestion 1: Left upper abdomen/)).toBeVisible();
  });
});
