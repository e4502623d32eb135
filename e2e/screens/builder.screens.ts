import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { LONG_NAME } from "../support/api";
import {
  pressButton,
  REQUEST_STATES,
  scrollToTop,
  setOffline,
  waitForRequestState,
} from "../support/app";
import { findFigures, openBuilder } from "../support/library";
import { expect, test } from "../support/screens";

function waitForThumbnail(page: Page, name: RegExp) {
  return expect(findFigures(page.getByRole("button", { name })).first()).toBeVisible();
}

test("the builder's pickers", async ({ api, openApp, capture }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const page = await openApp(clinician);
  await openBuilder(page, patient.user.displayName);
  await pressButton(page, /^A template/);
  await pressButton(page, "Knee");
  await waitForThumbnail(page, /^Knee: /);
  await capture(page, "builder-templates");
  await page.getByLabel("Search templates").fill("trampoline");
  await capture(page, "builder-templates-empty");
  await pressButton(page, "Close");

  await pressButton(page, /^Another patient’s program/);
  await expect(page.getByText("No programs to copy")).toBeVisible();
  await capture(page, "builder-patients-empty");
  await pressButton(page, "Back to the program");

  await pressButton(page, "Add exercises");
  await page.getByLabel("Search exercises").fill("trampoline");
  await expect(page.getByText("No exercises match")).toBeVisible();
  await capture(page, "builder-picker-empty");
  await page.getByLabel("Search exercises").fill("raise");
  await page.getByRole("checkbox", { name: "Heel Raise", exact: true }).click();
  await capture(page, "builder-picker");
  await pressButton(page, "About Heel Raise");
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
  await pressButton(page, /^Starts /);
  await capture(page, "builder-start-date");
  await pressButton(page, "Done");

  await pressButton(page, "Add exercises");
  for (const name of ["Heel Slide", "Glute Bridge", "Straight Leg Raise"]) {
    await page.getByLabel("Search exercises").fill(name);
    await page.getByRole("checkbox", { name, exact: true }).click();
  }
  await pressButton(page, "Add 3 exercises");
  await page.getByRole("checkbox", { name: "Right" }).click();
  await capture(page, "builder-full");

  await pressButton(page, "More options for Heel Slide");
  await page.getByLabel("Resistance").fill("Red band");
  await capture(page, "builder-options");
  await pressButton(page, "Done");

  await pressButton(page, /^Precautions/);
  await capture(page, "builder-precautions");
  await pressButton(page, "Done");

  await pressButton(page, "Program actions");
  await capture(page, "builder-menu");
  await pressButton(page, "Preview as Helen");
  await expect(page.getByText("What Helen sees")).toBeVisible();
  await capture(page, "builder-preview");
  await pressButton(page, "Close");

  await pressButton(page, "Program actions");
  await pressButton(page, "Save as a template");
  await expect(page.getByLabel("Template name")).toBeVisible();
  await capture(page, "builder-save-template");
  await pressButton(page, "Save template");

  await setOffline(page, true);
  await pressButton(page, "Save and assign to Helen");
  await capture(page, "builder-offline");
  await setOffline(page, false);

  await pressButton(page, "Program actions");
  await pressButton(page, "Start from a template");
  await pressButton(page, /^Delete template/);
  await capture(page, "builder-delete-template");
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
  const program = await api.assignProgram(clinician, patient, { name, prescriptions });
  const page = await openApp(clinician);
  await openBuilder(page, LONG_NAME);
  await capture(page, "builder-long");
  await scrollToTop(page.getByRole("button", { name: /^Reorder/ }).nth(12));
  await capture(page, "builder-long-rows");

  await pressButton(page, "Once a day");
  await capture(page, "builder-frequency");
  await page.getByRole("radio", { name: "Twice a day" }).click();
  await pressButton(page, "Close");
  await pressButton(page, "Edit program");
  await expect(page.getByText(/^Your unfinished draft/)).toBeVisible();
  await capture(page, "builder-draft");

  await clinician.post(`/programs/${program.id}/versions`, {
    id: randomUUID(),
    baseVersion: program.version,
    program: {
      name,
      weekdays: [1, 3, 5],
      startDate: program.startDate,
      precautions: "No running yet",
      prescriptions: program.prescriptions
        .slice(1)
        .map(({ prescriptionKey, exercise, note, sets, reps, holdSeconds, resistance }) => ({
          prescriptionKey,
          note,
          dose: { exerciseId: exercise.id, sets, reps, holdSeconds, resistance },
        })),
    },
  });
  await pressButton(page, /^Save and assign/);
  await expect(page.getByText("This program has changed")).toBeVisible();
  await capture(page, "builder-conflict");
});

test("copying from another patient", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo("Dana Okafor"));
  await page.getByRole("searchbox").fill("Helen");
  await openBuilder(page, "Helen Brandt");
  await waitForThumbnail(page, /^Heel Slide/);
  await capture(page, "builder-edit");

  await pressButton(page, "Program actions");
  await pressButton(page, "Start a new program instead");
  await capture(page, "builder-replace");
  await pressButton(page, /^Another patient’s program/);
  await capture(page, "builder-patients");
});

test("the pickers while loading and after a failure", async ({ api, openApp, capture }) => {
  const { clinician, patient } = await api.createLinkedPair();
  for (const [state, intercept] of REQUEST_STATES) {
    const page = await openApp(clinician, {
      before: (page) => intercept(page, /\/(templates|exercises)$/),
    });
    await openBuilder(page, patient.user.displayName);
    await pressButton(page, /^A template/);
    await waitForRequestState(page, state);
    await capture(page, `builder-templates-${state}`);
    await pressButton(page, "Close");

    await pressButton(page, "Add exercises");
    await waitForRequestState(page, state);
    await capture(page, `builder-picker-${state}`);
  }
});

test("the builder while loading and after a failure", async ({ api, openApp, capture }) => {
  const { clinician, patient } = await api.createLinkedPair();
  for (const [state, intercept] of REQUEST_STATES) {
    const page = await openApp(clinician, { before: (page) => intercept(page, /\/program$/) });
    await openBuilder(page, patient.user.displayName);
    await waitForRequestState(page, state);
    await capture(page, `builder-${state}`);
  }
});
