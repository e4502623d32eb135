import type { Page } from "@playwright/test";

import { openTab, pressButton, setOffline, waitForHeading } from "./support/app";
import { expect, test } from "./support/fixtures";
import { recordJournalEntry } from "./support/history";
import { setScore } from "./support/session";

async function createEntry(page: Page, pain: number, notes: string) {
  await pressButton(page, "New entry");
  await setScore(page, "pain", pain);
  await setScore(page, "fatigue", 2);
  await setScore(page, "mood", 5);
  await page.getByRole("textbox", { name: "Notes" }).fill(notes);
  await pressButton(page, "Save entry");
}

async function editNotes(page: Page, notes: string) {
  await page.getByRole("button", { name: "Edit entry" }).click();
  await page.getByRole("textbox", { name: "Notes" }).fill(notes);
  await pressButton(page, "Save changes");
  await expect(page.getByRole("button", { name: "New entry" })).toBeVisible();
}

test("acceptance check 8: journal edit window", async ({ api, clock, openApp }) => {
  const patient = await api.createPatient();
  const page = await openApp(patient);
  await openTab(page, "Journal");

  await createEntry(page, 3, "Stiff this morning");
  await editNotes(page, "Better after a walk");
  await expect
    .poll(() => patient.get(`/patients/${patient.user.id}/journal`))
    .toMatchObject({ items: [{ pain: 3, notes: "Better after a walk" }] });

  await clock.set("2027-03-02T09:10:00Z");
  await page.reload();
  await openTab(page, "Journal");
  await expect(page.getByText("Better after a walk")).toBeVisible();
  await expect(page.getByRole("button", { name: "Edit entry" })).toHaveCount(0);
});

test("an edit made in time offline syncs days later", async ({ api, clock, openApp }) => {
  const patient = await api.createPatient();
  await recordJournalEntry(patient, "2027-03-01T08:00:00Z", { notes: "First version" });
  const page = await openApp(patient);
  await openTab(page, "Journal");
  await expect(page.getByText("First version")).toBeVisible();

  await setOffline(page, true);
  await editNotes(page, "Second version");
  await expect(page.getByText("Saved on this phone", { exact: true })).toBeVisible();
  await clock.set("2027-03-05T09:00:00Z");
  await setOffline(page, false);

  await expect
    .poll(() => patient.get(`/patients/${patient.user.id}/journal`))
    .toMatchObject({ items: [{ notes: "Second version" }] });
});

test("an unsaved edit survives a restart", async ({ api, openApp }) => {
  const patient = await api.createPatient();
  await recordJournalEntry(patient, "2027-03-01T08:00:00Z", { notes: "First version" });
  const page = await openApp(patient);
  await openTab(page, "Journal");
  await page.getByRole("button", { name: "Edit entry" }).click();
  await page.getByRole("textbox", { name: "Notes" }).fill("Second version");

  await page.reload();
  await openTab(page, "Journal");
  await pressButton(page, "Continue editing");
  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("Second version");
  await pressButton(page, "Save changes");

  await expect
    .poll(() => patient.get(`/patients/${patient.user.id}/journal`))
    .toMatchObject({ items: [{ notes: "Second version" }] });
  await expect(page.getByRole("button", { name: "New entry" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Continue editing" })).toHaveCount(0);
});

test("a deleted entry leaves the journal and the server", async ({ api, openApp }) => {
  const patient = await api.createPatient();
  await recordJournalEntry(patient, "2027-03-01T08:00:00Z");
  const page = await openApp(patient);
  await openTab(page, "Journal");

  await page.getByRole("button", { name: "Edit entry" }).click();
  await pressButton(page, "Delete entry");
  await pressButton(page, "Delete");

  await waitForHeading(page, "How are you feeling?");
  await expect
    .poll(() => patient.get(`/patients/${patient.user.id}/journal`))
    .toMatchObject({ items: [] });
});

test("high pain in the journal alerts the clinician and tells the patient", async ({
  api,
  openApp,
}) => {
  const { clinician, patient } = await api.createLinkedPair();
  const page = await openApp(patient);
  await openTab(page, "Journal");

  await createEntry(page, 8, "Woke me at night");

  await expect(page.getByText(/emergency number/)).toBeVisible();
  await expect.poll(() => clinician.get("/alerts")).toMatchObject([{ pain: 8 }]);
});
