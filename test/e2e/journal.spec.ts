import { expect, PHONE_INSETS, test } from "./preview";

async function dragPointer(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 10 });
  await page.mouse.up();
}

test("keeps a placement logged after onboarding across a reload", async ({ preview, page }) => {
  await preview.open();
  for (const name of [
    "I understand",
    "Continue",
    "Continue",
    "Turn on reminders",
    /^Suggestion 1/,
    "Confirm",
  ]) {
    await preview.pressButton(name);
  }
  await preview.getText("Left upper abdomen logged").waitFor();

  await page.reload();

  await expect(preview.getButton("Left upper abdomen, on now")).toBeVisible();
});

for (const permission of ["Granted", "Denied"]) {
  test(`fits Home into 390 × 844 with permission ${permission}`, async ({ preview, page }) => {
    await preview.setSafeAreaInsets(PHONE_INSETS);
    await preview.openWithJournal("Six months");
    await preview.runControl(permission);
    await expect(preview.getButton(/^Reminders off/)).toHaveCount(permission === "Denied" ? 1 : 0);

    const overflowHeights = await page.evaluate(() =>
      [...document.querySelectorAll("div")]
        .filter((element) => getComputedStyle(element).overflowY === "auto")
        .map((element) => element.scrollHeight - element.clientHeight),
    );

    expect(overflowHeights).toEqual([0]);
  });
}

test("changes the body view on a horizontal swipe", async ({ preview, page }) => {
  await preview.openWithJournal("Empty");

  await dragPointer(page, { x: 280, y: 270 }, { x: 100, y: 270 });

  await expect(preview.getControl("radio", "Back")).toBeChecked();
});

test("closes Confirm Placement on a downward swipe", async ({ preview, page }) => {
  await preview.openWithJournal("Empty");
  await preview.pressButton(/^Suggestion 1/);
  await preview.getButton("Confirm").hover();
  const { y } = await page.getByRole("dialog").boundingBox();

  await dragPointer(page, { x: 195, y: y + 60 }, { x: 195, y: y + 220 });

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("shows Undo clear of the track switch", async ({ preview }) => {
  await preview.openWithJournal("Empty");
  await preview.pressButton(/^Suggestion 1/);
  await preview.pressButton("Confirm");

  const undoBox = await preview.getButton("Undo").boundingBox();
  const switchBox = await preview.getControl("radiogroup", "Device").boundingBox();

  expect(undoBox.x + undoBox.width).toBeLessThan(switchBox.x);
});

test("renders only a window of a History of 16,000 placements", async ({ preview }) => {
  await preview.openWithJournal("16,000 placements");

  await preview.pressTab("History");

  await preview
    .getButton(/worn for/)
    .nth(10)
    .waitFor();
  expect(await preview.getButton(/worn for/).count()).toBeLessThan(60);
});

test("loads a sample journal from the panel in a wide window", async ({ preview, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await preview.open();

  await preview.pressButton("Overdue");

  await expect(preview.getButton(/Change was due/)).toBeVisible();
});
