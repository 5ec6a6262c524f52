import { defineMainScenario, defineScenario } from "./capture";

const SPREADSHEET = `My sites

Device;Site;Placed;Note;Lot number
Pump;Left upper abdomen;06/01/2027 8:30;
Pump;Right lower back;03/04/2026 9:00;Fine
Sensor;Left tricep;05/04/2026;
Pen;Left upper thigh;06/04/2026;
Pump;Left upper thigh;sometime;`;

defineMainScenario("import", async (preview, captureScreen) => {
  await preview.openWithJournal("Empty");
  await preview.pressTab("Settings");
  await preview.pressButton("Export history (CSV)");
  await captureScreen("settings-toast-empty-export");
  await preview.pressButton("Dismiss message");
  await preview.runControl("Six months");
  await preview.pressButton("Import history (CSV)");
  await captureScreen("import");
  await preview.pickImportFile(Buffer.from("caf\xe9", "latin1"));
  await captureScreen("import-refused");
  await preview.pickImportFile(SPREADSHEET);
  await captureScreen("import-date-order");
  await preview.pressRadio(/^Day first/);
  await captureScreen("import-preview");
  await preview.pressButton(/Left tricep/);
  await preview.pressRadio("Back");
  await captureScreen("import-site-mapping");
  await preview.pressButton("Back of left arm, high");
  await preview.getText("Row 4").scrollIntoViewIfNeeded();
  await captureScreen("import-row-details");
  await preview.pressButton("Import 2 placements");
  await captureScreen("import-done");
});

defineScenario("import progress", async (preview, captureScreen) => {
  const rows = Array.from({ length: 20_000 }, (_, index) => `Pump,Left lower back,2026-01-05,${index}`);
  await preview.openWithJournal("Empty");
  await preview.pressTab("Settings");
  await preview.pressButton("Import history (CSV)");
  await preview.pickImportFile(["Device,Site,Placed,Note", ...rows].join("\n"));
  await preview.pressButton("Import 20,000 placements");
  await preview.page.locator('[role="progressbar"]:not([aria-valuenow="0"])').waitFor();
  await captureScreen("import-progress", { isTransient: true });
});
