import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { openBuilder, openPatient } from "./support/library";

const getSaveButton = (page: Page) => page.getByRole("button", { name: /^Save and assign/ });
const getNameField = (page: Page) => page.getByLabel("Name", { exact: true });

const listExerciseNames = (program: any) =>
  program.prescriptions.map((prescription: any) => prescription.exercise.name);

/** Counts the taps that the page receives from now on. */
async function startCountingTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener("pointerdown", () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

async function saveProgram(page: Page) {
  await getSaveButton(page).click();
  await expect(getSaveButton(page)).toBeHidden();
}

test("acceptance check 2: save gating", async ({ api, openApp }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const page = await openApp(clinician);
  await openBuilder(page, patient.user.displayName);

  await getNameField(page).fill("Knee, weeks 3–6");
  await expect(getSaveButton(page)).toBeDisabled();

  await page.getByRole("button", { name: "Add exercises" }).click();
  await page.getByLabel("Search exercises").fill("heel slide");
  await page.getByRole("checkbox", { name: "Heel Slide", exact: true }).click();
  await page.getByRole("button", { name: "Add 1 exercise" }).click();
  await expect(getSaveButton(page)).toBeDisabled();

  await page.getByRole("checkbox", { name: "Monday" }).click();
  await expect(getSaveButton(page)).toBeEnabled();
  await expect(getSaveButton(page)).toBeInViewport({ ratio: 1 });
});

test("assigning a template takes at most 4 taps", async ({ api, openApp }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const [template] = await clinician.get("/templates");
  const page = await openApp(clinician);
  await openPatient(page, patient.user.displayName);
  const getTapCount = await startCountingTaps(page);

  await page.getByRole("button", { name: "Assign program" }).first().click();
  await page.getByRole("button", { name: /^A template/ }).click();
  await page.getByRole("button", { name: template.name }).click();
  await saveProgram(page);

  expect(await getTapCount()).toBeLessThanOrEqual(4);
  const { program } = await patient.get(`/patients/${patient.user.id}/program`);
  expect(program.name).toBe(template.name);
  expect(program.prescriptions).toHaveLength(template.items.length);
});

test("a new six-exercise program takes at most 14 taps besides its name", async ({
  api,
  openApp,
}) => {
  const { clinician, patient } = await api.createLinkedPair();
  const page = await openApp(clinician);
  await openPatient(page, patient.user.displayName);
  const getTapCount = await startCountingTaps(page);

  await page.getByRole("button", { name: "Assign program" }).first().click();
  await getNameField(page).fill("Knee strength");
  for (const name of ["Monday", "Wednesday", "Friday"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await page.getByRole("button", { name: "Add exercises" }).click();
  const picker = page.getByRole("dialog", { name: "Add exercises" });
  for (let index = 0; index < 6; index += 1) {
    await picker.getByRole("checkbox").nth(index).click();
  }
  await page.getByRole("button", { name: "Add 6 exercises" }).click();
  await saveProgram(page);

  expect(await getTapCount()).toBeLessThanOrEqual(14);
  const { program } = await patient.get(`/patients/${patient.user.id}/program`);
  expect(program.prescriptions).toHaveLength(6);
});

test("a draft survives a restart and stays hidden from the patient", async ({ api, openApp }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const page = await openApp(clinician);
  await openBuilder(page, patient.user.displayName);
  await getNameField(page).fill("Shoulder, week 1");
  await expect(page.getByText("To save, add a day and an exercise.")).toBeVisible();

  await page.reload();
  await openBuilder(page, patient.user.displayName);

  await expect(getNameField(page)).toHaveValue("Shoulder, week 1");
  expect(await patient.get(`/patients/${patient.user.id}/program`)).toEqual({ program: null });
});

test("dragging a row reorders the program", async ({ api, openApp }) => {
  const { clinician, patient } = await api.createLinkedPair();
  await api.assignProgram(clinician, patient, {
    prescriptions: [{ exercise: "Heel Slide" }, { exercise: "Glute Bridge" }],
  });
  const page = await openApp(clinician);
  await openBuilder(page, patient.user.displayName);
  const handles = page.getByRole("button", { name: /^Reorder / });

  await handles.first().hover();
  const { x, y, width, height } = (await handles.last().boundingBox())!;
  await page.mouse.down();
  await page.clock.runFor(500);
  await page.mouse.move(x + width / 2, y + height * 0.9, { steps: 12 });
  await page.mouse.up();
  await expect(handles.first()).toHaveAccessibleName("Reorder Glute Bridge");
  await saveProgram(page);

  const { program } = await patient.get(`/patients/${patient.user.id}/program`);
  expect(listExerciseNames(program)).toEqual(["Glute Bridge", "Heel Slide"]);
});

test("an exercise added to a long program scrolls into view", async ({ api, openApp }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const prescriptions = Array.from({ length: 30 }, () => ({ exercise: "Heel Slide" }));
  await api.assignProgram(clinician, patient, { prescriptions });
  const page = await openApp(clinician);
  await openBuilder(page, patient.user.displayName);

  await page.getByRole("button", { name: "Add exercises" }).click();
  await page.getByLabel("Search exercises").fill("bird dog");
  await page.getByRole("checkbox", { name: "Bird Dog", exact: true }).click();
  await page.getByRole("button", { name: "Add 1 exercise" }).click();

  await expect(page.getByRole("button", { name: "Remove Bird Dog" })).toBeInViewport({ ratio: 1 });
});

test("Undo is withdrawn when the builder closes", async ({ api, openApp }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const page = await openApp(clinician);
  await openBuilder(page, patient.user.displayName);
  await getNameField(page).fill("Knee");
  await page.getByRole("button", { name: "Program actions" }).click();
  await page.getByRole("button", { name: "Discard draft" }).click();
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();

  await page.getByRole("button", { name: "Close" }).click();

  await expect(page.getByRole("button", { name: "Assign program" })).toBeVisible();
  expect(await page.getByRole("button", { name: "Undo" }).count()).toBe(0);
});

test("the second of two saves from one version keeps its input", async ({ api, openApp }) => {
  const { clinician, patient } = await api.createLinkedPair();
  await api.assignProgram(clinician, patient, { prescriptions: [{ exercise: "Heel Slide" }] });
  const [firstPage, secondPage] = [await openApp(clinician), await openApp(clinician)];
  for (const [page, name] of [
    [firstPage, "First"],
    [secondPage, "Second"],
  ] as const) {
    await openBuilder(page, patient.user.displayName);
    await getNameField(page).fill(name);
  }

  await saveProgram(firstPage);
  await getSaveButton(secondPage).click();
  await secondPage.getByRole("button", { name: "Replace it with mine" }).click();

  await expect(secondPage.getByText(/^Version 3 assigned/)).toBeVisible();
  const { program } = await patient.get(`/patients/${patient.user.id}/program`);
  expect(program).toMatchObject({ name: "Second", version: 3 });
});
