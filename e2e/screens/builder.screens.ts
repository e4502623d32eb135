import type { Page } from "@playwright/test";

import { failRequests, setOffline, stallRequests } from "../support/app";
import { openBuilder } from "../support/library";
import { expect, test } from "../support/screens";

const LONG_NAME = "Maximiliana-Wilhelmina Featherstonehaugh-Cholmondeley Smythe";

const click = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).click();

function waitForThumbnail(page: Page, name: RegExp) {
  return expect(page.getByRole("button", { name }).locator("svg").first()).toBeVisible();
}

test("the builder's pickers", async ({ api, openApp, capture }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const page = await openApp(clinician);
  await openBuilder(page, patient.user.displayName);
  await click(page, /^A template/);
  await click(page, "Knee");
  await waitForThumbnail(page, /^Knee: /);
  await capture(page, "builder-templates");
  await page.getByLabel("Search templates").fill("trampoline");
  await capture(page, "builder-templates-empty");
  await page.keyboard.press("Escape");

  await click(page, "Add exercises");
  await page.getByLabel("Search exercises").fill("trampoline");
  await expect(page.getByText("No exercises match")).toBeVisible();
  await capture(page, "builder-picker-empty");
  await page.getByLabel("Search exercises").fill("raise");
  await page.getByRole("checkbox", { name: "Heel Raise", exact: true }).click();
  await capture(page, "builder-picker");
  await click(page, "About Heel Raise");
  await expect(page.getByRole("img", { name: "Demonstration of Heel Raise" })).toBeVisible();
  await capture(page, "builder-picker-details");
});

test("a new program", async ({ api, openApp, capture }) => {
  const clinician = await api.createClinician();
  await api.link(clinician, await api.createPatient({ displayName: "Helen Brandt" }));
  const page = await openApp(clinician);
  await openBuilder(page, "Helen Brandt");
  await capture(page, "builder-empty");

  await page.getByLabel("Name", { exact: true }).fill("Knee, weeks 3–6");
  for (const name of ["Monday", "Wednesday", "Friday"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await click(page, "Add exercises");
  for (const name of ["Heel Slide", "Glute Bridge", "Straight Leg Raise"]) {
    await page.getByLabel("Search exercises").fill(name);
    await page.getByRole("checkbox", { name, exact: true }).click();
  }
  await click(page, "Add 3 exercises");
  await page.getByRole("checkbox", { name: "Right" }).click();
  await capture(page, "builder-full");

  await click(page, "More options for Heel Slide");
  await page.getByLabel("Resistance").fill("Red band");
  await capture(page, "builder-options");
  await click(page, "Done");

  await click(page, /^Precautions/);
  await capture(page, "builder-precautions");
  await click(page, "Done");

  await click(page, "Program actions");
  await capture(page, "builder-menu");
  await click(page, "Preview as Helen");
  await expect(page.getByText("What Helen sees")).toBeVisible();
  await capture(page, "builder-preview");
  await page.keyboard.press("Escape");

  await click(page, "Program actions");
  await click(page, "Save as a template");
  await expect(page.getByLabel("Template name")).toBeVisible();
  await capture(page, "builder-save-template");
  await click(page, "Save template");

  await setOffline(page, true);
  await click(page, "Save and assign to Helen");
  await capture(page, "builder-offline");
});

test("a long program, its draft and a conflict", async ({ api, openApp, capture }) => {
  const clinician = await api.createClinician();
  const patient = await api.createPatient({ displayName: LONG_NAME });
  await api.link(clinician, patient);
  const exercises: { name: string }[] = await clinician.get("/exercises");
  const prescriptions = Array.from({ length: 30 }, (_, index) => ({
    exercise: exercises[index % exercises.length]!.name,
    resistance: "Green band, doubled",
    note: "Stop if the ache lasts longer than a minute after the set.",
  }));
  const name = "Return to running after a second reconstruction, weeks 12–24";
  await api.assignProgram(clinician, patient, { name, prescriptions });
  const page = await openApp(clinician);
  await openBuilder(page, LONG_NAME);
  await capture(page, "builder-long");

  await click(page, "Once a day");
  await capture(page, "builder-frequency");
  await page.getByRole("radio", { name: "Twice a day" }).click();
  await click(page, "Close");
  await click(page, "Edit program");
  await expect(page.getByText(/^Your unfinished draft/)).toBeVisible();
  await capture(page, "builder-draft");

  await api.assignProgram(clinician, patient, { prescriptions: prescriptions.slice(0, 2) });
  await click(page, /^Save and assign/);
  await expect(page.getByText("This program has changed")).toBeVisible();
  await capture(page, "builder-conflict");
});

test("copying from another patient", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo("Dana Okafor"));
  await page.getByRole("searchbox").fill("Helen");
  await openBuilder(page, "Helen Brandt");
  await waitForThumbnail(page, /^Heel Slide/);
  await capture(page, "builder-edit");

  await click(page, "Program actions");
  await click(page, "Start a new program instead");
  await capture(page, "builder-replace");
  await click(page, /^Another patient’s program/);
  await capture(page, "builder-patients");
});

test("templates while loading and after a failure", async ({ api, openApp, capture }) => {
  const { clinician, patient } = await api.createLinkedPair();
  for (const [state, intercept] of [
    ["loading", stallRequests],
    ["error", failRequests],
  ] as const) {
    const page = await openApp(clinician, { before: (page) => intercept(page, /\/templates$/) });
    await openBuilder(page, patient.user.displayName);
    await click(page, /^A template/);
    if (state === "error") await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
    await capture(page, `builder-templates-${state}`);
  }
});

test("the builder while loading and after a failure", async ({ api, openApp, capture }) => {
  const { clinician, patient } = await api.createLinkedPair();
  for (const [state, intercept] of [
    ["loading", stallRequests],
    ["error", failRequests],
  ] as const) {
    const page = await openApp(clinician, { before: (page) => intercept(page, /\/program$/) });
    await openBuilder(page, patient.user.displayName);
    if (state === "error") await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
    await capture(page, `builder-${state}`);
  }
});
