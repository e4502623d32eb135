import path from "node:path";

import { expect, type Locator, type Page } from "@playwright/test";

import { openTab } from "./app";
import { REPOSITORY_ROOT } from "./paths";

/** `filePath` is relative to the repository root. */
export async function chooseMedia(page: Page, filePath = "assets/images/icon.png") {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from camera roll" }).click();
  await (await fileChooser).setFiles(path.join(REPOSITORY_ROOT, filePath));
}

/** Chooses a photo and waits for its upload. */
export async function attachPhoto(page: Page) {
  await chooseMedia(page);
  await expect(page.getByRole("img", { name: "Your photo" })).toBeVisible();
}

export async function openPatient(page: Page, displayName: string) {
  await page.getByRole("button", { name: displayName }).click();
}

export async function openBuilder(page: Page, displayName: string) {
  await openPatient(page, displayName);
  await page
    .getByRole("button", { name: /^(Assign|Edit) program$/ })
    .first()
    .click();
}

export async function openExercise(page: Page, name: string) {
  await openTab(page, "Library");
  await page.getByLabel("Search exercises").fill(name);
  await page.getByRole("button", { name: new RegExp(`^${name},`) }).click();
}

/** The downloaded figures in `parent`. The silhouette that precedes one has a circle. */
export function findFigures(parent: Locator) {
  return parent.locator("svg:has(path):not(:has(circle))");
}

/** Waits until the library's first cards show their figures. */
export async function waitForThumbnails(page: Page) {
  const figures = findFigures(page.getByRole("button", { name: /, \w+$/ }));
  await expect(figures.nth(3)).toBeVisible();
}
