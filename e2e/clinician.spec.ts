import { listNotifications, openTab, pressButton, waitForHeading } from "./support/app";
import { expect, test } from "./support/fixtures";
import { recordSession } from "./support/history";
import { completeExercise, completeSession } from "./support/session";

test("acceptance check 1: invite and link", async ({ api, openApp }) => {
  const clinicianPage = await openApp(await api.createClinician());
  await waitForHeading(clinicianPage, "Invite your first patient");
  await pressButton(clinicianPage, "Invite patient");
  const code = await clinicianPage.getByRole("group", { name: "Invite code" }).textContent();

  const patientPage = await openApp(await api.createPatient());
  await patientPage.getByRole("textbox", { name: "Invite code" }).fill(code ?? "");
  await pressButton(patientPage, "Link clinician");

  await expect(patientPage.getByText("No program assigned yet")).toBeVisible();
  await expect(clinicianPage.getByRole("heading", { name: /has joined$/ })).toBeVisible();
  await pressButton(clinicianPage, "Back");
  await expect(clinicianPage.getByRole("button", { name: "Helen Brandt" })).toBeVisible();
});

test("acceptance check 5: high-pain alert", async ({ api, openApp, server }) => {
  const { clinician, patient } = await api.createLinkedPair();
  await api.assignProgram(clinician, patient, {
    prescriptions: [{ exercise: "Heel Slide" }, { exercise: "Glute Bridge" }],
  });
  const clinicianPage = await openApp(clinician);
  await openTab(clinicianPage, "Alerts");
  await waitForHeading(clinicianPage, "No open alerts");

  const patientPage = await openApp(patient);
  await pressButton(patientPage, "Start session");
  await completeExercise(patientPage, { pain: 8 });

  const acknowledgeButton = clinicianPage.getByRole("button", {
    name: "Acknowledge alert for Helen Brandt",
  });
  await expect(acknowledgeButton).toBeVisible({ timeout: 10_000 });
  await expect(clinicianPage.getByText("Heel Slide", { exact: true })).toBeVisible();
  await expect(clinicianPage.getByRole("tab", { name: "Alerts, 1 new" })).toBeVisible();
  await expect
    .poll(() => server.listPushes(), { timeout: 10_000 })
    .toContainEqual(expect.objectContaining({ userId: clinician.user.id }));
  expect(await listNotifications(clinicianPage)).toMatchObject([{ title: "New alert" }]);

  await acknowledgeButton.click();
  await waitForHeading(clinicianPage, "No open alerts");
});

test("acceptance check 7: progression recommendation", async ({ api, openApp }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const program = await api.assignProgram(clinician, patient, { startDate: "2027-02-27" });
  await recordSession(patient, program, "2027-02-27", [{ pain: 2, rpe: 4 }]);
  await recordSession(patient, program, "2027-02-28", [{ pain: 2, rpe: 4 }]);

  const patientPage = await openApp(patient);
  await completeSession(patientPage, [{ pain: 2, effort: 4 }]);
  await expect(patientPage.getByText("Sent", { exact: true })).toBeVisible();

  const page = await openApp(clinician);
  await page.getByRole("button", { name: "Helen Brandt" }).click();
  await waitForHeading(page, "Consider increasing reps to 12");

  await pressButton(page, "Apply suggestion for Heel Slide");
  await openTab(page, "Versions");
  await expect(page.getByText("Heel Slide: Reps 10 → 12")).toBeVisible();
});

test("a finished session appears on an open patient without a refresh", async ({
  api,
  openApp,
}) => {
  const { clinician, patient } = await api.createLinkedPair();
  await api.assignProgram(clinician, patient);
  const clinicianPage = await openApp(clinician);
  await clinicianPage.getByRole("button", { name: "Helen Brandt" }).click();
  await openTab(clinicianPage, "Sessions");
  await waitForHeading(clinicianPage, "No sessions yet");

  await completeSession(await openApp(patient), [{ pain: 2, effort: 4, note: "Easier today" }]);

  await expect(clinicianPage.getByRole("button", { name: /1 of 1 exercise/ })).toBeVisible();
  await expect(clinicianPage.getByText("Easier today", { exact: true })).toBeVisible();
  await expect(clinicianPage.getByRole("group", { name: "7 days: 100%" })).toBeVisible();
});

test("a revoked invite cannot be redeemed", async ({ api, openApp }) => {
  const clinician = await api.createClinician();
  const { code } = await clinician.post("/invites");
  const page = await openApp(clinician);

  await pressButton(page, `Revoke invite ${code}`);
  await pressButton(page, "Revoke invite");

  await expect(page.getByText("Invite revoked")).toBeVisible();
  const patient = await api.createPatient();
  await expect(patient.post("/me/link", { code })).rejects.toThrow("invite_invalid");
});

test("ending a link removes the patient from the list", async ({ api, openApp }) => {
  const { clinician } = await api.createLinkedPair();
  const page = await openApp(clinician);
  await page.getByRole("button", { name: "Helen Brandt" }).click();

  await pressButton(page, "More actions");
  await pressButton(page, "End link");
  await page
    .getByRole("dialog", { name: "End your link" })
    .getByRole("button", { name: "End link" })
    .click();

  await waitForHeading(page, "Invite your first patient");
});

test("an open patient closes when the patient ends the link", async ({ api, openApp }) => {
  const { clinician, patient, link } = await api.createLinkedPair();
  const page = await openApp(clinician);
  await page.getByRole("button", { name: "Helen Brandt" }).click();
  await expect(page.getByRole("heading", { name: "Nothing to chart yet" })).toBeVisible();

  await patient.delete(`/links/${link.id}`);

  await waitForHeading(page, "No longer linked");
});
