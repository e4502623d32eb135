import type { Page } from "@playwright/test";

import { REGION_COLORS, REGIONS } from "../client/constants/regions";
import { openTab, setOffline, waitForHeading, waitForStoredCache } from "./support/app";
import { expect, test } from "./support/fixtures";
import { attachPhoto, chooseMedia, openExercise, waitForThumbnails } from "./support/library";

const getStars = (page: Page) => page.getByRole("checkbox", { name: /^Star / });

function toRgb(hexColor: string) {
  const channels = hexColor.match(/\w\w/g)!.map((channel) => parseInt(channel, 16));
  return `rgb(${channels.join(", ")})`;
}

test("acceptance check 4: star sorting", async ({ api, openApp }) => {
  const page = await openApp(await api.createClinician());
  await openTab(page, "Library");
  await expect(getStars(page).first()).not.toHaveAccessibleName("Star Wall Slide");

  await page.getByLabel("Search exercises").fill("wall slide");
  const starSaved = page.waitForResponse((response) => response.request().method() === "PUT");
  await page.getByRole("checkbox", { name: "Star Wall Slide", exact: true }).click();
  await page.getByLabel("Search exercises").clear();

  await expect(getStars(page).nth(1)).not.toBeChecked();
  await expect(getStars(page).first()).toHaveAccessibleName("Star Wall Slide");

  await starSaved;
  await page.reload();
  await openTab(page, "Library");
  await expect(getStars(page).first()).toHaveAccessibleName("Star Wall Slide");
});

test("acceptance check 11: colour key", async ({ api, openApp }) => {
  const page = await openApp(await api.createClinician());
  await openTab(page, "Library");

  await page.getByRole("button", { name: "Colour key" }).click();

  const rows = page.getByRole("dialog", { name: "Colour key" }).getByRole("listitem");
  await expect(rows).toHaveText(REGIONS.map((region) => new RegExp(`^${region}`, "i")));
  for (const [index, region] of REGIONS.entries()) {
    const swatch = rows.nth(index).locator("div").first();
    await expect(swatch).toHaveCSS("background-color", toRgb(REGION_COLORS[region]));
  }
});

test("the library's first screen needs at most 3 requests", async ({ api, openApp }) => {
  const page = await openApp(await api.createClinician());
  await expect(page.getByText("Invite your first patient")).toBeVisible();
  const paths: string[] = [];
  page.on("request", (request) => {
    if (["xhr", "fetch"].includes(request.resourceType()))
      paths.push(new URL(request.url()).pathname);
  });

  await openTab(page, "Library");
  await waitForThumbnails(page);

  expect(paths.sort()).toEqual(["/exercises", "/figures/thumbnails", "/stars"]);
});

test("an unchanged library is revalidated, not downloaded again", async ({ api, openApp }) => {
  const page = await openApp(await api.createClinician());
  await openTab(page, "Library");
  await waitForStoredCache(page, "setupCues");
  await page.reload();

  const response = page.waitForResponse(/\/exercises$/);
  await openTab(page, "Library");

  expect((await response).status()).toBe(304);
  await expect(getStars(page).first()).toBeVisible();
});

test("a custom exercise with a photo reaches the patient", async ({ api, openApp }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const page = await openApp(clinician);
  await openTab(page, "Library");
  await page.getByRole("button", { name: "New exercise" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Garden Step Lunge");
  await page.getByRole("radio", { name: "Knee" }).click();
  await attachPhoto(page);
  await page.getByLabel("Get ready, step 1").fill("Face the bottom step.");
  await page.getByLabel("Do the exercise, step 1").fill("Lean onto your front leg.");
  await page.getByRole("button", { name: "Save exercise" }).click();
  await waitForHeading(page, "Garden Step Lunge");
  await api.assignProgram(clinician, patient, {
    prescriptions: [{ exercise: "Garden Step Lunge" }],
  });

  const patientPage = await openApp(patient);
  await patientPage.getByRole("button", { name: /^Garden Step Lunge/ }).click();

  await expect(patientPage.getByText("Lean onto your front leg.")).toBeVisible();
  const photo = patientPage.getByAltText("Demonstration of Garden Step Lunge");
  await expect(photo).toHaveJSProperty("naturalWidth", 1024);
});

test("a patient sees the figure after a cold start a week offline", async ({
  api,
  openApp,
  clock,
}) => {
  const { clinician, patient } = await api.createLinkedPair();
  await api.assignProgram(clinician, patient, {
    prescriptions: [{ exercise: "Heel Slide", bodySide: "left" }],
  });
  const page = await openApp(patient);
  const exerciseRow = page.getByRole("button", { name: /^Heel Slide/ });
  for (const text of ["Heel Slide", "drawOrder", '"drawing"']) await waitForStoredCache(page, text);

  await setOffline(page, true);
  await clock.set("2027-03-08T09:00:00Z");
  await page.reload();
  await expect(exerciseRow.locator("path").first()).toBeAttached();
  await exerciseRow.click();

  await expect(page.getByRole("img", { name: "Demonstration of Heel Slide" })).toBeVisible();
});

test("an opened exercise animates", async ({ api, openApp }) => {
  const page = await openApp(await api.createClinician());
  await openExercise(page, "Heel Slide");
  const figure = page.getByRole("img", { name: "Demonstration of Heel Slide" });

  const pictures = new Set<string>();
  await expect
    .poll(async () => pictures.add((await figure.screenshot()).toString("base64")).size, {
      intervals: [100],
    })
    .toBeGreaterThan(3);
});

test("a copy of a built-in exercise plays the clinician's own video", async ({ api, openApp }) => {
  const page = await openApp(await api.createClinician());
  await openExercise(page, "Heel Slide");
  await page.getByRole("button", { name: "Exercise actions" }).click();
  await page.getByRole("button", { name: /^Make a copy/ }).click();

  await chooseMedia(page, "server/tests/fixtures/media/geotagged.mp4");
  await expect(page.getByRole("img", { name: "Your video" })).toBeVisible();
  await page.getByRole("button", { name: "Save exercise" }).click();

  await waitForHeading(page, "Heel Slide (copy)");
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await expect(page.locator("video")).toHaveJSProperty("paused", false);
});

test("the library renders only the cards near the viewport", async ({ api, openApp }) => {
  const page = await openApp(await api.createClinician());
  await openTab(page, "Library");
  await waitForThumbnails(page);

  // The list renders in batches on a timer.
  await page.clock.runFor(5000);

  expect(await getStars(page).count()).toBeLessThan(40);
});
