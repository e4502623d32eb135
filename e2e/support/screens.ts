import path from "node:path";

import type { Page, ViewportSize } from "@playwright/test";

import { expect, test as base } from "./fixtures";
import { REPOSITORY_ROOT } from "./paths";
import { findAxeFaults, findHorizontalOverflows, findSmallTargets } from "./screenChecks";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "artifacts/screens");
const SMALL_VIEWPORT = { width: 320, height: 568 };
const REGULAR_VIEWPORT = { width: 390, height: 844 };

/** Layout, theme and sheet animations run in JavaScript and signal no end. */
const SETTLE_TIME_MS = 500;

async function resizePage(page: Page, viewport: ViewportSize) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(SETTLE_TIME_MS);
  // The discarded screenshot waits for a frame, which a new or resized canvas is slow to draw.
  await page.screenshot();
}

/** Saves the page in both themes at both sizes, and checks its accessibility and layout. */
async function captureScreen(page: Page, name: string) {
  const faults: string[] = [];
  // A canvas redraws late after a resize, so the size changes as seldom as possible.
  for (const viewport of [REGULAR_VIEWPORT, SMALL_VIEWPORT]) {
    await resizePage(page, viewport);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${viewport.width}.png`),
      });
      if (viewport === REGULAR_VIEWPORT) faults.push(...(await findAxeFaults(page)));
    }
    faults.push(...(await findSmallTargets(page)), ...(await findHorizontalOverflows(page)));
  }
  expect.soft([...new Set(faults)], `faults in ${name}`).toEqual([]);
  await page.setViewportSize(REGULAR_VIEWPORT);
}

export const test = base.extend<{ capture: typeof captureScreen }>({
  hasDemoData: [true, { scope: "worker" }],
  capture: ({}, use) => use(captureScreen),
});

export { expect };
