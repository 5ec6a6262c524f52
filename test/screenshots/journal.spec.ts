import { defineMainScenario, defineScenario } from "./capture";

const LONG_NOTE = "Extra tape for the pool, and it held through two swims. ".repeat(10).slice(0, 500);

defineMainScenario("onboarding", async (preview, captureScreen) => {
  await preview.open();
  await captureScreen("onboarding-1-notice");
  await preview.pressButton("I understand");
  await captureScreen("onboarding-2-devices");
  await preview.pressControl("checkbox", "Pump");
  await preview.pressControl("checkbox", "CGM");
  await captureScreen("onboarding-2-no-device");
  await preview.pressControl("checkbox", "Pump");
  await preview.pressButton("Continue");
  await captureScreen("onboarding-3-figure");
  await preview.pressButton("Continue");
  await captureScreen("onboarding-4-reminders");
  await preview.pressButton("Not now");
  await captureScreen("home-empty-one-track");
  await preview.pressTab("History");
  await captureScreen("history-empty");
});

defineMainScenario("logging", async (preview, captureScreen) => {
  await preview.openWithJournal("Six months");
  await captureScreen("home");
  await preview.pressRadio("Back");
  await captureScreen("home-back");
  await preview.pressButton(/^Suggestion 2/);
  await captureScreen("confirm");
  await preview.pressButton("Confirm");
  await captureScreen("home-toast-logged");
  await preview.pressButton("Undo");
  await captureScreen("home-toast-undone");
});

defineScenario("confirm states", async (preview, captureScreen) => {
  await preview.openWithJournal("Six months");
  await preview.pressButton(/CGM is here$/);
  await captureScreen("confirm-occupied");
  await preview.pressButton("Cancel");
  await preview.pressButton(/^Right upper thigh,/);
  await preview.fillField("Placed time", "15:00");
  await captureScreen("confirm-future-time");
  await preview.fillField("Placed date", "2027-01-02");
  await preview.fillField("Note", LONG_NOTE);
  await captureScreen("confirm-backdated-long-note");
  await preview.runControl("Disk full");
  await preview.pressButton("Confirm");
  await captureScreen("confirm-save-failed");
  await preview.fillField("Note", `${LONG_NOTE}!`);
  await captureScreen("confirm-note-too-long");
  await preview.pressButton("Cancel");
  await captureScreen("confirm-discard-dialog");
});

defineScenario("card states", async (preview, captureScreen) => {
  await preview.openWithJournal("Due soon");
  await captureScreen("home-due-soon");
  await preview.runControl("Overdue");
  await preview.pressRadio("CGM");
  await captureScreen("home-overdue");
  await preview.runControl("Denied");
  await captureScreen("home-reminders-off");
  await preview.runControl("Granted");
  await preview.pressButton(/Change was due/);
  await preview.pressButton("Mark as removed");
  await preview.fillField("Note", LONG_NOTE);
  await captureScreen("edit-removed-long-note");
  await preview.pressButton("Save");
  await captureScreen("home-removed");
  await preview.pressTab("History");
  await captureScreen("history-long-note");
});

defineMainScenario("history", async (preview, captureScreen) => {
  await preview.openWithJournal("Six months");
  await preview.pressTab("History");
  await captureScreen("history");
  await preview.fillField("Search sites and notes", "CAFÉ");
  await captureScreen("history-search");
  await preview.fillField("Search sites and notes", "sunburn");
  await captureScreen("history-no-matches");
  await preview.pressButton("Clear search");
  await preview
    .getButton(/^Right upper thigh, .*worn for/)
    .first()
    .click();
  await captureScreen("edit");
  await preview.pressButton("Change site");
  await captureScreen("edit-map");
  await preview.pressButton("Delete");
  await captureScreen("edit-delete-dialog");
});

defineScenario("errors", async (preview, captureScreen) => {
  await preview.openWithJournal("Six months");
  await preview.open("/placement/unknown");
  await captureScreen("error-placement-not-found");
  await preview.open("/placement/new?trackId=pump&siteId=unknown");
  await preview.getText("Site not found").waitFor();
  await captureScreen("error-site-not-found");
  await preview.open("/unknown");
  await captureScreen("error-page-not-found");
  await preview.pressButton("Go to Home");
  await preview.runControl("Placements unreadable");
  await preview.pressTab("History");
  await captureScreen("error-query");
  await preview.runControl("Settings unreadable");
  await captureScreen("error-database");
  await preview.runControl("Newer database");
  await captureScreen("error-newer-database");
});

defineScenario("render error", async (preview, captureScreen) => {
  preview.expectedErrors = ["ThrowingField"];
  await preview.openWithJournal("Empty");
  await preview.runControl("Crash on Confirm");
  await preview.pressButton(/^Suggestion 1/);
  await captureScreen("error-render");
});
