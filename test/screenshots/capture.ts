import { PHONE_INSETS, test } from "../e2e/preview";

const ANIMATION_DURATION_MS = 450;

const STANDARD_VARIANTS = [
  { name: "light", colorScheme: "light", viewport: { width: 390, height: 844 }, insets: PHONE_INSETS },
  { name: "dark", colorScheme: "dark", viewport: { width: 390, height: 844 }, insets: PHONE_INSETS },
];

const SIZE_VARIANTS = [
  { name: "small", colorScheme: "light", viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  {
    name: "large",
    colorScheme: "light",
    viewport: { width: 430, height: 932 },
    insets: { top: 59, bottom: 34 },
  },
];

function defineForVariants(variants, title, runScenario) {
  for (const { name, colorScheme, viewport, insets } of variants) {
    test.describe(name, () => {
      test.use({ colorScheme, viewport });
      test(title, async ({ page, preview }) => {
        await page.clock.setSystemTime("2027-01-08T13:30:00-05:00");
        await preview.setSafeAreaInsets(insets);
        await runScenario(preview, async (screenName, { isTransient = false } = {}) => {
          if (!isTransient) {
            await preview.waitForDatabase();
            await page.waitForTimeout(ANIMATION_DURATION_MS);
          }
          await page.screenshot({ path: `artifacts/screenshots/${name}/${screenName}.png` });
        });
      });
    });
  }
}

/** Captures in light and dark at 390 × 844. */
export function defineScenario(title, runScenario) {
  defineForVariants(STANDARD_VARIANTS, title, runScenario);
}

/** Also captures at 320 × 568 and 430 × 932. */
export function defineMainScenario(title, runScenario) {
  defineForVariants([...STANDARD_VARIANTS, ...SIZE_VARIANTS], title, runScenario);
}
