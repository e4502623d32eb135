import { json } from "node:stream/consumers";

import { openSettings } from "./support/app";
import { expect, test } from "./support/fixtures";

test("a patient changes their name, reminder time and time zone", async ({ api, openApp }) => {
  const patient = await api.createPatient();
  const page = await openApp(patient);
  await openSettings(page);

  await page.getByRole("button", { name: "Edit name" }).click();
  await page.getByLabel("Full name").fill("Helen Müller");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: /^Helen Müller.*Edit name$/ })).toBeVisible();

  await page.getByRole("button", { name: "Reminder time" }).click();
  await page.locator("input[type=time]").fill("07:45");
  await page.getByRole("button", { name: "Done", exact: true }).click();

  await page.getByRole("button", { name: "Time zone" }).click();
  await page.getByLabel("City or country").fill("são paulo");
  await page.getByRole("button", { name: "Sao Paulo" }).click();
  await expect(page.getByText("Time zone saved")).toBeVisible();

  expect(await patient.get("/me")).toMatchObject({
    displayName: "Helen Müller",
    reminderTime: "07:45",
    timeZone: "America/Sao_Paulo",
  });
});

test("a clinician switches alert mail off", async ({ api, openApp }) => {
  const clinician = await api.createClinician();
  const page = await openApp(clinician);
  await openSettings(page);
  await page.getByRole("switch", { name: "Email me pain alerts" }).click();
  await expect.poll(() => clinician.get("/me")).toMatchObject({ alertMailEnabled: false });
});

test("a new password keeps this phone signed in", async ({ api, openApp }) => {
  const patient = await api.createPatient();
  const page = await openApp(patient);
  await openSettings(page);
  await page.getByRole("button", { name: "Change password" }).click();
  await page.getByLabel("Current password").fill(patient.password);
  await page.getByLabel("New password").fill("a new password");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Password changed")).toBeVisible();
  await patient.get("/me");
  await api.anonymous.post("/auth/login", { email: patient.email, password: "a new password" });
});

test("ending the link removes the clinician's access", async ({ api, openApp }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const page = await openApp(patient);
  await openSettings(page);
  await page.getByRole("button", { name: "End link" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "End link" }).click();

  await expect(page.getByRole("button", { name: /^Link a clinician, / })).toBeVisible();
  await expect(clinician.get(`/patients/${patient.user.id}`)).rejects.toThrow("404");
});

test("Export my data shares one JSON file", async ({ api, openApp }) => {
  const patient = await api.createPatient();
  const page = await openApp(patient);
  await openSettings(page);

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export my data" }).click();
  const exportedData = await json(await (await download).createReadStream());
  expect(JSON.stringify(exportedData)).toContain(patient.email);
});

test("deleting the account leaves nothing of it on the phone", async ({ api, openApp }) => {
  const { patient } = await api.createLinkedPair();
  const page = await openApp(patient);
  await openSettings(page);
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete for good" }).click();

  await expect(page.getByText("Your account has been deleted")).toBeVisible();
  await expect(page.getByRole("button", { name: "Create account" })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(patient.user.id);
  const { email, password } = patient;
  await expect(api.anonymous.post("/auth/login", { email, password })).rejects.toThrow("401");
});
