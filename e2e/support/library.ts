import { expect, type Page } from "@playwright/test";

/** Chooses a screenshot of the page as the exercise's photo, and waits for its upload. */
export async function attachPhoto(page: Page) {
  const buffer = await page.screenshot({ scale: "css" });
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from camera roll" }).click();
  await (await fileChooser).setFiles({ name: "photo.png", mimeType: "image/png", buffer });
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
