import { defineMainScenario, defineScenario } from "./capture";

const REGION_LABELS = ["Abdomen", "Upper arm", "Thigh", "Buttock", "Lower back", "Flank"];
const FIGURE_LABELS = ["Slim", "Medium", "Curvy", "Broad", "Full", "Child"];

async function openSettings(preview) {
  await preview.openWithJournal("Six months");
  await preview.pressTab("Settings");
}

defineMainScenario("settings", async (preview, captureScreen) => {
  await openSettings(preview);
  await captureScreen("settings");
  await preview.pressButton("Erase all data");
  await captureScreen("erase-dialog");
  await preview.pressButton("Cancel");
  await preview.pressButton(/^About/);
  await captureScreen("about");
  await preview.pressButton("Back");
  await preview.pressButton(/^Pump,/);
  await captureScreen("track-settings");
  await preview.runControl("Denied");
  await preview.pressControl("switch", "Offer to open my looping app");
  await preview.pressRadio("Other link");
  await preview.fillField("Link to open", "http://example.com");
  await preview.getText(/^Saved link/).scrollIntoViewIfNeeded();
  await captureScreen("track-settings-refused-link");
  await preview.pressButton(/^Areas I use/);
  await preview.pressControl("checkbox", "Right upper abdomen");
  await preview.pressButton("Pause Left lower abdomen");
  await captureScreen("pause-dialog");
  await preview.pressButton("2 weeks");
  await captureScreen("areas");
});

defineScenario("areas and pauses", async (preview, captureScreen) => {
  await preview.openWithJournal("Six months");
  await preview.pressButton(/^Right upper thigh,/);
  await preview.pressButton("Pause this site");
  await preview.pressButton("1 week");
  await captureScreen("confirm-paused");
  await preview.pressButton("Cancel");
  await captureScreen("home-paused");
  await preview.pressButton("Edit areas");
  for (const label of REGION_LABELS) await preview.pressControl("checkbox", `${label}, all sites`);
  await preview.pressButton("Back");
  await captureScreen("home-no-areas");
  await preview.pressButton("Choose areas in settings");
  await preview.pressControl("checkbox", "Left upper abdomen");
  await preview.pressButton("Back");
  await captureScreen("home-no-other-sites");
});

defineScenario("both tracks off", async (preview, captureScreen) => {
  await openSettings(preview);
  for (const tileName of [/^Pump,/, /^CGM,/]) {
    await preview.pressButton(tileName);
    await preview.pressControl("switch", /^I wear a/);
    await captureScreen("track-settings-off");
    await preview.pressButton("Back");
  }
  await preview.pressTab("Home");
  await captureScreen("home-tracks-off");
});

defineScenario("hand-off", async (preview, captureScreen) => {
  await openSettings(preview);
  await preview.pressButton(/^Pump,/);
  await preview.pressControl("switch", "Offer to open my looping app");
  await captureScreen("track-settings-handoff");
  await preview.pressTab("Home");
  await preview.pressButton(/^Suggestion 1/);
  await preview.pressButton("Confirm");
  await captureScreen("confirm-handoff");
  await preview.pressButton("Open looping app");
  await captureScreen("home-toast-handoff-failed");
});

defineScenario("figures", async (preview, captureScreen) => {
  await openSettings(preview);
  await preview.pressButton(/^Body figure/);
  await preview.pressRadio("Back");
  await captureScreen("figure-picker");
  for (const label of FIGURE_LABELS) {
    await preview.pressRadio(label);
    await preview.pressTab("Home");
    await captureScreen(`figure-${label.toLowerCase()}`);
    await preview.pressTab("Settings");
  }
});

defineScenario("sync", async (preview, captureScreen) => {
  await openSettings(preview);
  await preview.pressButton(/^iCloud sync/);
  const states = [
    ["android", ["Android"], "Off – stays on this phone"],
    ["no-account", ["Signed out"], "Off – no iCloud account"],
    ["restricted", ["Restricted"], "iCloud is restricted"],
    ["not-ready", ["Not ready"], "iCloud isn't ready"],
    ["full", ["iCloud full", "Signed in"], "Your iCloud is full"],
    ["busy", ["Busy"], "iCloud is busy"],
    ["on", ["Online"], "Sync is on"],
    ["offline", ["Offline"], "Can't reach iCloud"],
    ["failed", ["Failing"], "Sync didn't finish"],
    ["other-account", ["Online", "Another account"], "Different iCloud account"],
    ["zone-deleted", ["Signed in", "Delete zone"], "Removed from iCloud"],
  ];
  for (const [name, controlLabels, heading] of states) {
    for (const label of controlLabels) await preview.runControl(label);
    await preview.getControl("heading", heading).waitFor();
    await captureScreen(`sync-${name}`);
  }
  await preview.pressButton("Sync this journal with this iCloud account");
  await captureScreen("sync-rebind-dialog");
  await preview.pressButton("Cancel");
  await preview.pressControl("switch", "Sync with iCloud");
  await captureScreen("sync-disabled");
  await preview.runControl("Slow");
  await preview.pressControl("switch", "Sync with iCloud");
  await captureScreen("sync-checking");
});
