import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import type { Page, ViewportSize } from "@playwright/test";

import { expect, test as base } from "./fixtures";
import { REPOSITORY_ROOT } from "./paths";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "artifacts/screens");
const SMALL_VIEWPORT = { width: 320, height: 568 };
const REGULAR_VIEWPORT = { width: 390, height: 844 };

/** Layout, theme and sheet animations run in JavaScript and signal no end. */
const SETTLE_TIME_MS = 500;

/**
 * axe expects a control's label to repeat all of its visible text. A row with initials, a badge
 * and "67%" says those in words instead, so for a control with several texts we require what
 * voice control needs: that the label contains one of them in full.
 */
function isLabelledByOneOfItsTexts(control: Element) {
  const label = control.getAttribute("aria-label")?.toLowerCase() ?? "";
  const texts = [...control.querySelectorAll("[dir]")].map((text) =>
    text.textContent.toLowerCase(),
  );
  return (
    texts.length > 1 && texts.some((text) => /[\p{L}\p{N}]/u.test(text) && label.includes(text))
  );
}

async function checkAccessibility(page: Page, screenName: string) {
  // react-native-web removes role=dialog from a modal that another covers, but keeps aria-modal.
  const { violations } = await new AxeBuilder({ page })
    .exclude("[aria-modal]:not([role])")
    .setLegacyMode()
    .analyze();
  const faults: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== "serious" && impact !== "critical") continue;
    for (const { target, html } of nodes) {
      const isAccepted =
        id === "label-content-name-mismatch" &&
        (await page.locator(String(target)).first().evaluate(isLabelledByOneOfItsTexts));
      if (!isAccepted) faults.push(`${id}: ${html.slice(0, 240)}`);
    }
  }
  expect.soft(faults, `accessibility faults in ${screenName}`).toEqual([]);
}

async function resizePage(page: Page, viewport: ViewportSize) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(SETTLE_TIME_MS);
  // The discarded screenshot waits for a frame, which a new or resized canvas is slow to draw.
  await page.screenshot();
}

/** Saves the page in both themes at both sizes, and checks each theme with axe. */
async function captureScreen(page: Page, name: string) {
  // A canvas redraws late after a resize, so the size changes as seldom as possible.
  for (const viewport of [REGULAR_VIEWPORT, SMALL_VIEWPORT]) {
    await resizePage(page, viewport);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${viewport.width}.png`),
      });
      if (viewport === REGULAR_VIEWPORT) await checkAccessibility(page, `${name} (${colorScheme})`);
    }
  }
  await page.setViewportSize(REGULAR_VIEWPORT);
}

export const test = base.extend<{ capture: typeof captureScreen }>({
  hasDemoData: [true, { scope: "worker" }],
  capture: ({}, use) => use(captureScreen),
});

export { expect };
