import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/find-chromium";

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  outputDir: "artifacts/playwright",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  webServer: { command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`, port },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ["--font-render-hinting=none"] },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots", use: { deviceScaleFactor: 2 } },
    { name: "benchmark", testDir: "test/benchmark", timeout: 1_800_000 },
  ],
});
