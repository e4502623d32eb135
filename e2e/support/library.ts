import path from "node:path";

import { expect, type Page } from "@playwright/test";

import { REPOSITORY_ROOT } from "./paths";

export async function choosePhoto(page: Page) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from camera roll" }).click();
  await (await fileChooser).setFiles(path.join(REPOSITORY_ROOT, "assets/images/icon.png"));
}

/** Chooses a photo and waits for its upload. */
export async function attachPhoto(page: Page) {
  await choosePhoto(page);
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
