import type { Page } from "@playwright/test";

import {
  failRequests,
  pressButton,
  setOffline,
  stallRequests,
  waitForHeading,
} from "../support/app";
import { openExercise } from "../support/library";
import { createPatientWithProgram } from "../support/patients";
import { expect, test } from "../support/screens";

function openPrescription(page: Page, name: string) {
  return page.getByRole("button", { name }).click();
}

async function openPatientChoice(page: Page) {
  await openExercise(page, "Straight Leg Raise");
  await pressButton(page, "Add to a program");
}

test("exercise detail for a patient", async ({ api, openApp, capture }) => {
  const patient = await createPatientWithProgram(api, {
    precautions: "Do not bend the knee past a right angle until your review.",
    prescriptions: [
      {
        exercise: "Heel Slide",
        holdSeconds: 5,
        bodySide: "left",
        resistance: "Towel under the heel",
        restSeconds: 45,
        note: "Go only as far as is comfortable today.",
      },
      { exercise: "Mini Squat" },
    ],
  });
  const page = await openApp(patient);
  await openPrescription(page, "Heel Slide");
  await pressButton(page, "Pause demonstration");
  await capture(page, "exercise-patient");

  await page.emulateMedia({ reducedMotion: "reduce" });
  await expect(page.getByText("End", { exact: true })).toBeVisible();
  await capture(page, "exercise-patient-poses-lying");
  await pressButton(page, "Back");
  await openPrescription(page, "Mini Squat");
  await capture(page, "exercise-patient-poses-standing");
});

test("exercise detail for a patient, without its figure", async ({ api, openApp, capture }) => {
  const patient = await createPatientWithProgram(api);
  const loading = await openApp(patient, { before: (page) => stallRequests(page, /\/animation/) });
  await openPrescription(loading, "Heel Slide");
  await capture(loading, "exercise-patient-loading");

  const failed = await openApp(patient, { before: (page) => failRequests(page, /\/animation/) });
  await openPrescription(failed, "Heel Slide");
  await expect(failed.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture(failed, "exercise-patient-error");
  await setOffline(failed, true);
  await pressButton(failed, "Retry");
  await expect(failed.getByText(/when you are back online/)).toBeVisible();
  await capture(failed, "exercise-patient-offline");
});

test("add to a program", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo("Dana Okafor"));
  await openPatientChoice(page);
  await capture(page, "add-to-program-full");
  await page.getByLabel("Search patients").last().fill("nobody");
  await capture(page, "add-to-program-no-match");
  await page.getByLabel("Search patients").last().fill("Jonas");
  await page.getByRole("button", { name: "Jonas Weber" }).last().click();
  await waitForHeading(page, "Edit program");
  await capture(page, "add-to-program-builder");

  const emptyPage = await openApp(await api.createClinician());
  await openPatientChoice(emptyPage);
  await waitForHeading(emptyPage, "No patients yet");
  await capture(emptyPage, "add-to-program-empty");
});

test("add to a program while loading and after a failure", async ({ api, openApp, capture }) => {
  const clinician = await api.createClinician();
  const loading = await openApp(clinician, {
    before: (page) => stallRequests(page, /\/patients$/),
  });
  await openPatientChoice(loading);
  await capture(loading, "add-to-program-loading");
  await setOffline(loading, true);
  await capture(loading, "add-to-program-offline");

  const failed = await openApp(clinician, { before: (page) => failRequests(page, /\/patients$/) });
  await openPatientChoice(failed);
  await expect(failed.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture(failed, "add-to-program-error");
});
