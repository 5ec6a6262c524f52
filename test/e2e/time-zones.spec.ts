import { expect, test } from "./preview";

const DUE_TIME_CASES = [
  ["the spring clock change", "America/New_York", "en-US", "2027-03-13T10:00:00-05:00", "Tuesday, 11:00 AM"],
  [
    "the autumn clock change in a 24-hour locale",
    "Europe/London",
    "en-GB",
    "2026-10-24T15:00:00+01:00",
    "Tuesday, 14:00",
  ],
  ["a half-hour zone", "Asia/Kolkata", "en-GB", "2027-01-08T08:45:00Z", "Monday, 14:15"],
];

async function logSiteAt(preview, instant) {
  await preview.page.clock.setSystemTime(instant);
  await preview.openWithJournal("Empty");
  await preview.pressButton(/^Suggestion 1/);
  await preview.pressButton("Confirm");
  await preview.pressButton("Dismiss message");
}

function returnToForeground(page) {
  return page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

for (const [description, timezoneId, locale, placedAt, expectedDueTime] of DUE_TIME_CASES) {
  test.describe(description, () => {
    test.use({ timezoneId, locale });

    test("shows the due time 72 elapsed hours later", async ({ preview }) => {
      await logSiteAt(preview, placedAt);

      await expect(preview.getText(`Change due ${expectedDueTime}`)).toBeVisible();
    });
  });
}

test.describe("travel from New York to Tokyo", () => {
  // The test sets the zone itself, which Chromium refuses while another override is active.
  test.use({ timezoneId: "" });

  test("shows the due time in the new zone on return to the foreground", async ({
    preview,
    page,
    context,
  }) => {
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setTimezoneOverride", { timezoneId: "America/New_York" });
    await logSiteAt(preview, "2027-01-08T13:30:00-05:00");
    await preview.getText("Change due Monday, 1:30 PM").waitFor();

    await session.send("Emulation.setTimezoneOverride", { timezoneId: "Asia/Tokyo" });
    await returnToForeground(page);

    await expect(preview.getText("Change due Tuesday, 3:30 AM")).toBeVisible();
  });
});

test("keeps the current site after the clock is set back", async ({ preview, page }) => {
  await logSiteAt(preview, "2027-01-08T13:30:00-05:00");

  await page.clock.setSystemTime("2027-01-01T09:00:00-05:00");
  await returnToForeground(page);

  await expect(preview.getButton(/^Left upper abdomen\. On now.*Change due Jan 11/)).toBeVisible();
});
