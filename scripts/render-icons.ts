import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";

import { findChromium } from "./find-chromium";

const GLYPH_ONLY_CSS = "rect { display: none }";

/** Each image is assets/icon.svg with a style sheet applied. */
const IMAGES = [
  { name: "icon", size: 1024, css: "" },
  { name: "splash-icon", size: 384, css: "svg { border-radius: 22.5% }" },
  // Android masks an adaptive icon to its central 61%.
  { name: "adaptive-foreground", size: 1024, css: `${GLYPH_ONLY_CSS} svg { scale: 0.72 }` },
  { name: "adaptive-background", size: 432, css: "circle, path { display: none }" },
  { name: "notification-icon", size: 96, css: `${GLYPH_ONLY_CSS} svg { scale: 1.2 }` },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync("assets/icon.svg", "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, css } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0; overflow: hidden } svg { display: block } ${css}</style>${svg}`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
