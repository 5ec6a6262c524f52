import { test as base, expect } from "@playwright/test";
import { readFile, writeFile } from "node:fs/promises";

/** The status bar and home indicator of an iPhone with a 390 × 844 screen. */
export const PHONE_INSETS = { top: 47, bottom: 34 };

/** Drives the exported preview by role and label. */
export class Preview {
  /** The console errors that a scenario causes on purpose. */
  expectedErrors = [];

  /** `pressDurationMs` is the time from pointer down to pointer up. */
  constructor(
    readonly page,
    readonly pressDurationMs = 0,
  ) {}

  async open(url = "/") {
    await this.page.goto(url);
    await this.page.getByRole("heading").first().waitFor();
  }

  /** `sampleLabel` names a sample journal of the control panel. */
  async openWithJournal(sampleLabel) {
    await this.open();
    await this.runControl("Granted");
    await this.runControl(sampleLabel);
    await this.getButton(/^Suggestion 1/).waitFor();
  }

  runControl(label) {
    return this.page.evaluate((controlLabel) => globalThis.runControl(controlLabel), label);
  }

  /** Waits for pending writes, and then for the queries that they start. */
  waitForDatabase() {
    return this.page.evaluate(() => globalThis.waitForDatabase().then(globalThis.waitForDatabase));
  }

  async setSafeAreaInsets(insets) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl("button", name);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The last match is the topmost one when a dialog repeats a label. */
  pressControl(role, name) {
    return this.getControl(role, name).last().click({ delay: this.pressDurationMs });
  }

  pressButton(name) {
    return this.pressControl("button", name);
  }

  pressRadio(name) {
    return this.pressControl("radio", name);
  }

  pressTab(name) {
    return this.pressControl("tab", name);
  }

  fillField(label, text) {
    return this.page.getByLabel(label, { exact: true }).fill(text);
  }

  async downloadText(buttonName) {
    const download = this.page.waitForEvent("download");
    await this.pressButton(buttonName);
    return readFile(await (await download).path(), "utf8");
  }

  async pickImportFile(content) {
    const filePath = base.info().outputPath("import.csv");
    await writeFile(filePath, content);
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.pressButton(/^Choose (a|another) file$/);
    await (await fileChooser).setFiles(filePath);
  }
}

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = base.extend<{ preview: Preview }>({
  preview: async ({ page, context, baseURL }, provideFixture) => {
    const violations = [];
    context.on("console", (message) => message.type() === "error" && violations.push(message.text()));
    context.on("weberror", (webError) => violations.push(webError.error().message));
    context.on(
      "request",
      (request) => new URL(request.url()).origin !== baseURL && violations.push(request.url()),
    );
    page.on("websocket", (webSocket) => violations.push(webSocket.url()));

    const preview = new Preview(page);
    await provideFixture(preview);

    expect(violations).toEqual(preview.expectedErrors.map((text) => expect.stringContaining(text)));
  },
});

export { expect };
