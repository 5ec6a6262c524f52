import { act, screen } from "@testing-library/react-native";

import { getFireTimes } from "../fake-notification-scheduler";
import {
  advanceTime,
  getButton,
  getTab,
  logSite,
  pressButton,
  pressControl,
  renderApp,
  returnToForeground,
} from "../render-app";
import { getPastInstant, getTrackHistory, insertTestPlacement } from "../test-database";
import { createTestServices } from "../test-services";

const PERMISSION_PROMPT = "Reminders off – enable in Settings";

let services, scheduler;
beforeEach(async () => {
  services = await createTestServices();
  scheduler = services.notificationScheduler;
});

it("acceptance check 7: schedules day 10 08:00 for a CGM placed on day 0 10:00", async () => {
  await renderApp(services);
  await pressControl("radio", "CGM");

  await logSite("Right outer arm", { placedAt: "2027-01-08T10:00:00.000Z" });

  expect(getFireTimes(scheduler)).toEqual(["2027-01-18T08:00:00.000Z"]);
});

describe("acceptance check 8: permission denied", () => {
  beforeEach(async () => {
    scheduler.permission = "denied";
    await renderApp(services);
    await logSite("Left upper abdomen");
  });

  it("shows the prompt on the card", () => {
    expect(getButton(PERMISSION_PROMPT)).toBeVisible();
  });

  it("schedules nothing", () => {
    expect(scheduler.scheduleNotification).not.toHaveBeenCalled();
  });

  it("opens the system settings from the prompt", async () => {
    await pressButton(PERMISSION_PROMPT);

    expect(services.linkOpener.openedUrls).toEqual(["app-settings:"]);
  });

  it("schedules after permission is granted in the system settings", async () => {
    scheduler.permission = "granted";

    await returnToForeground();

    expect(getFireTimes(scheduler)).toHaveLength(1);
  });
});

it("schedules after the prompt obtains a skipped permission", async () => {
  scheduler.permission = "undetermined";
  await insertTestPlacement(services.database);
  await renderApp(services);

  await pressButton(PERMISSION_PROMPT);

  expect(getFireTimes(scheduler)).toEqual(["2027-01-11T16:30:00.000Z"]);
});

it("shows the reminder time on Confirm Placement", async () => {
  await renderApp(services);

  await pressButton(/^Suggestion 1/);

  expect(screen.getByText("We'll remind you Monday at 11:30 AM")).toBeVisible();
});

it("schedules the evening reminder for a change due at 03:00", async () => {
  await insertTestPlacement(services.database, { placedAt: "2027-01-08T08:00:00.000Z" });
  await renderApp(services, "/settings/pump");

  await pressControl("switch", "Evening heads-up");

  expect(getFireTimes(scheduler)).toEqual(["2027-01-11T00:00:00.000Z", "2027-01-11T06:00:00.000Z"]);
});

it.each(["getScheduledNotifications", "scheduleNotification"])(
  "keeps the placement when %s throws",
  async (methodName) => {
    jest.spyOn(scheduler, methodName).mockRejectedValue(new Error("Scheduler failed"));
    await renderApp(services);

    await logSite("Left upper abdomen");

    expect(await getTrackHistory(services.database)).toHaveLength(1);
  },
);

describe("at hour 50 of a pump placement", () => {
  beforeEach(() => insertTestPlacement(services.database, { placedAt: getPastInstant({ hours: 50 }) }));

  it("leaves only the new reminder after a site change", async () => {
    await renderApp(services);

    await logSite("Left upper thigh", { placedAt: "2027-01-08T18:30:00.000Z" });

    expect(getFireTimes(scheduler)).toEqual(["2027-01-11T16:30:00.000Z"]);
  });

  it("does not move the reminder for a backdated placement", async () => {
    await renderApp(services);

    await logSite("Left upper thigh", { placedAt: getPastInstant({ hours: 60 }) });

    expect(getFireTimes(scheduler)).toEqual(["2027-01-09T14:30:00.000Z"]);
  });

  it("leaves no reminder after Mark as removed", async () => {
    await renderApp(services);

    await pressButton(/On for 2 days/);
    await pressButton("Mark as removed");
    await pressButton("Save");

    expect(getFireTimes(scheduler)).toEqual([]);
  });

  it.each([
    ["cancels the reminder when the track is disabled", "switch", "I wear a pump", []],
    ["cancels the reminder when it is switched off", "switch", "Remind me to change", []],
    ["moves the reminder with the wear length", "radio", "7 days", ["2027-01-13T14:30:00.000Z"]],
    ["moves the reminder with the lead time", "button", "Increase lead time", ["2027-01-09T13:30:00.000Z"]],
    [
      "adds the overdue reminder",
      "switch",
      "Remind me again if overdue",
      ["2027-01-09T14:30:00.000Z", "2027-01-09T18:30:00.000Z"],
    ],
  ])("%s", async (_title, role, name, expected) => {
    await renderApp(services, "/settings/pump");

    await pressControl(role, name);

    expect(getFireTimes(scheduler)).toEqual(expected);
  });
});

describe("a tap on a CGM reminder", () => {
  function expectHomeOnCgmTrack() {
    expect(getTab("Home")).toBeSelected();
    expect(screen.getByRole("radio", { name: "CGM" })).toBeChecked();
  }

  it("opens Home on the CGM track from a cold start", async () => {
    scheduler.simulateTap("cgm");

    await renderApp(services);

    expectHomeOnCgmTrack();
  });

  it.each(["/history", "/settings/about", "/areas/pump"])(
    "opens Home on the CGM track from %s",
    async (url) => {
      await renderApp(services, url);

      act(() => scheduler.simulateTap("cgm"));
      await advanceTime();

      expectHomeOnCgmTrack();
    },
  );
});
