import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { expect, test as base } from "./fixtures";
import { REPOSITORY_ROOT } from "./paths";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "artifacts/screens");
const SMALL_VIEWPORT = { width: 320, height: 568 };
const REGULAR_VIEWPORT = { width: 390, height: 844 };

/** Layout, theme and sheet animations run in JavaScript and signal no end. */
const SETTLE_TIME_MS = 500;

async function checkAccessibility(page: Page, label: string) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const faults = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 240)}`));
  expect.soft(faults, `accessibility faults in ${label}`).toEqual([]);
}

/** Saves the page in both themes at both sizes, and checks each theme with axe. */
async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [SMALL_VIEWPORT, REGULAR_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${viewport.width}.png`),
      });
    }
    await checkAccessibility(page, `${name} (${colorScheme})`);
  }
}

export const test = base.extend<{ capture: typeof captureScreen }>({
  hasDemoData: [true, { scope: "worker" }],
  capture: ({}, use) => use(captureScreen),
});

export { expect };
