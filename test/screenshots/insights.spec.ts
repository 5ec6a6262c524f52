import { defineMainScenario, defineScenario } from "./capture";

async function scrollToEnd(preview) {
  await preview.getText(/^For your care team/).scrollIntoViewIfNeeded();
}

defineMainScenario("insights", async (preview, captureScreen) => {
  await preview.openWithJournal("Six months");
  await preview.pressTab("Insights");
  await captureScreen("insights");
  await scrollToEnd(preview);
  await captureScreen("insights-end");
  await preview.pressButton(/^Right upper thigh, used/);
  await captureScreen("history-one-site");
});

defineScenario("one very long wear", async (preview, captureScreen) => {
  await preview.openWithJournal("Empty");
  for (const date of ["2026-10-20", "2026-12-30", "2027-01-02", "2027-01-04"]) {
    await preview.pressButton(/^Suggestion 1/);
    await preview.fillField("Placed date", date);
    await preview.pressButton("Confirm");
    await preview.pressButton("Dismiss message");
  }
  await preview.pressTab("Insights");
  await scrollToEnd(preview);
  await captureScreen("insights-long-wear");
});

defineScenario("insights by journal size", async (preview, captureScreen) => {
  await preview.openWithJournal("Empty");
  await captureScreen("home-empty");
  await preview.pressTab("Insights");
  await captureScreen("insights-empty");
  await preview.runControl("Signed in");
  await preview.runControl("Other phone logs 1");
  await preview.getText("By region").waitFor();
  await scrollToEnd(preview);
  await captureScreen("insights-one-placement");
  await preview.runControl("Signed out");
  await preview.runControl("16,000 placements");
  await preview.pressRadio("All");
  await preview.getText("12,308").scrollIntoViewIfNeeded();
  await captureScreen("insights-16000");
});
