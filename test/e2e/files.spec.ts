import { expect, test } from "./preview";

test("restores an exported history after an erase", async ({ preview }) => {
  await preview.openWithJournal("Six months");
  await preview.pressTab("Settings");
  const expectedCsv = await preview.downloadText("Export history (CSV)");
  await preview.pressButton("Erase all data");
  await preview.fillField("Type DELETE to confirm", "DELETE");
  for (const name of ["Erase everything", "I understand", "Continue", "Continue", "Not now"]) {
    await preview.pressButton(name);
  }

  await preview.pressTab("Settings");
  await preview.pressButton("Import history (CSV)");
  await preview.pickImportFile(expectedCsv);
  await preview.pressButton("Import 80 placements");
  await preview.pressButton("View History");

  await preview.pressTab("Settings");
  expect(await preview.downloadText("Export history (CSV)")).toBe(expectedCsv);
});

test("refuses a file over 20 MB", async ({ preview }) => {
  await preview.openWithJournal("Empty");
  await preview.pressTab("Settings");
  await preview.pressButton("Import history (CSV)");

  await preview.pickImportFile("a".repeat(20 * 1024 * 1024 + 1));

  await expect(preview.getText(/larger than 20 MB/)).toBeVisible();
});

for (const format of ["A4", "Letter"]) {
  test(`prints the report summary on one ${format} page`, async ({ preview, context }) => {
    await preview.openWithJournal("Six months");
    await preview.pressTab("Insights");
    const html = await preview.downloadText("Share report (PDF)");
    const reportPage = await context.newPage();
    await reportPage.setContent(html);
    await reportPage.pdf({ format, path: `artifacts/report-${format}.pdf` });

    await reportPage.locator(".placements").evaluate((element) => element.remove());
    const summaryPdf = await reportPage.pdf({ format });

    expect(summaryPdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}
