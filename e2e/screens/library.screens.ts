import {
  failRequests,
  openTab,
  pressButton,
  REQUEST_STATES,
  scrollToTop,
  setOffline,
  stallRequests,
  waitForRequestState,
} from "../support/app";
import { attachPhoto, chooseMedia, openExercise, waitForThumbnails } from "../support/library";
import { expect, test } from "../support/screens";

test("library", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo("Dana Okafor"));
  await openTab(page, "Library");
  await waitForThumbnails(page);
  await capture(page, "library-full");

  await pressButton(page, "Colour key");
  await capture(page, "library-color-key");
  await pressButton(page, "Done");

  await pressButton(page, "Filters");
  await page.getByRole("checkbox", { name: "Standing", exact: true }).click();
  await capture(page, "library-filters");
  await pressButton(page, /^Show \d+/);

  await setOffline(page, true);
  await capture(page, "library-offline");
  await setOffline(page, false);

  await page.getByLabel("Search exercises").fill("trampoline");
  await capture(page, "library-empty");
});

test("library while loading and after a failure", async ({ api, openApp, capture }) => {
  const clinician = await api.createClinician();
  for (const [state, intercept] of REQUEST_STATES) {
    const page = await openApp(clinician, { before: (page) => intercept(page, /\/exercises$/) });
    await openTab(page, "Library");
    await waitForRequestState(page, state);
    await capture(page, `library-${state}`);
  }
});

test("exercise detail for a clinician", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createClinician());
  await openExercise(page, "Straight Leg Raise");
  await pressButton(page, "Pause demonstration");
  await capture(page, "exercise-clinician");

  await page.getByText("Starting dose").scrollIntoViewIfNeeded();
  await capture(page, "exercise-clinician-end");

  await pressButton(page, "Exercise actions");
  await capture(page, "exercise-menu");
  await pressButton(page, /^Make a copy/);
  await capture(page, "exercise-editor-copy");
});

test("exercise detail offline and after a failure", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createClinician(), {
    before: (page) => failRequests(page, /\/animation/),
  });
  await openExercise(page, "Straight Leg Raise");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture(page, "exercise-clinician-error");
  await setOffline(page, true);
  await capture(page, "exercise-clinician-offline");
});

test("custom exercise", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createClinician());
  await openTab(page, "Library");
  await pressButton(page, "New exercise");
  await capture(page, "exercise-editor-empty");

  await pressButton(page, "Save exercise");
  await capture(page, "exercise-editor-invalid");

  await page
    .getByLabel("Name", { exact: true })
    .fill("Assisted single-leg step-down from the bottom stair, slowly");
  await page.getByRole("radio", { name: "Knee" }).click();
  await attachPhoto(page);
  await page.getByLabel("Get ready, step 1").fill("Stand on the bottom stair and hold the rail.");
  await pressButton(page, "Add a step to Do the exercise");
  await page
    .getByLabel("Do the exercise, step 1", { exact: true })
    .fill("Lower your heel to the floor.");
  await capture(page, "exercise-editor-steps");
  await scrollToTop(page.getByText("Name", { exact: true }));
  await capture(page, "exercise-editor-full");
  await pressButton(page, "Close");
  await capture(page, "exercise-editor-discard");
  await pressButton(page, "Keep editing");
  await setOffline(page, true);
  await pressButton(page, "Save exercise");
  await expect(page.getByText("Couldn't save, retry")).toBeVisible();
  await capture(page, "exercise-editor-offline");
  await setOffline(page, false);

  await pressButton(page, "Save exercise");
  await expect(page.getByRole("heading", { name: /^Assisted single-leg/ })).toBeVisible();
  await capture(page, "exercise-custom");

  await pressButton(page, "Back");
  await page.getByLabel("Search exercises").fill("assisted");
  await capture(page, "library-custom");
});

test("an upload in progress and after a failure", async ({ api, openApp, capture }) => {
  const clinician = await api.createClinician();
  for (const [state, intercept, buttonName] of [
    ["uploading", stallRequests, "Cancel upload"],
    ["upload-failed", failRequests, "Retry"],
  ] as const) {
    const page = await openApp(clinician, { before: (page) => intercept(page, /\/media$/) });
    await openTab(page, "Library");
    await pressButton(page, "New exercise");
    await chooseMedia(page);
    await page.getByRole("button", { name: buttonName }).scrollIntoViewIfNeeded();
    await capture(page, `exercise-editor-${state}`);
  }
});
