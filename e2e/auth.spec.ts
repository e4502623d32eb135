import type { Page } from "@playwright/test";

import { createEmailAddress } from "./support/api";
import { failRequests, openSettings, setOffline, waitForStoredCache } from "./support/app";
import { expect, test } from "./support/fixtures";

const getButton = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true }).last();
const getField = (page: Page, label: string) => page.getByLabel(label, { exact: true }).last();

async function submitSignUp(page: Page, role: string, email: string) {
  await getButton(page, "Create account").click();
  await page.getByRole("radio", { name: `I’m a ${role}` }).click();
  await getField(page, "Full name").fill(" Zoë O'Neill ");
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill("a long password");
  await getButton(page, "Create account").click();
}

async function submitSignIn(page: Page, email: string, password: string) {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
}

for (const [role, homeTab] of [
  ["patient", "Today"],
  ["clinician", "Patients"],
]) {
  test(`a new ${role} accepts the disclaimer once and reaches ${homeTab}`, async ({ openApp }) => {
    const page = await openApp();
    await submitSignUp(page, role, createEmailAddress());
    await expect(page.getByText("Before you start")).toBeVisible();
    await expect(page.getByRole("tab")).toHaveCount(0);

    await getButton(page, "I understand").click();
    await expect(page.getByRole("tab", { name: homeTab })).toBeVisible();
    await page.reload();
    await expect(page.getByRole("tab", { name: homeTab })).toBeVisible();
  });
}

test("a taken email is named and the form keeps its input", async ({ api, openApp }) => {
  const { email } = await api.createPatient();
  const page = await openApp();
  await submitSignUp(page, "patient", email.toUpperCase());

  await expect(page.getByText("An account already uses this email")).toBeVisible();
  await expect(getField(page, "Password")).toHaveValue("a long password");
});

test("sign-in refuses a wrong password, then accepts an untidy email", async ({ api, openApp }) => {
  const { email, password } = await api.createPatient();
  const page = await openApp();
  await getButton(page, "Sign in").click();

  await submitSignIn(page, email, "not the password");
  await expect(page.getByText("That email and password don’t match.")).toBeVisible();
  await submitSignIn(page, ` ${email.toUpperCase()} `, password);
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
});

test("sign-in offers a retry when the server fails", async ({ openApp }) => {
  const page = await openApp(undefined, { before: (page) => failRequests(page, /\/auth\/login/) });
  await getButton(page, "Sign in").click();
  await submitSignIn(page, createEmailAddress(), "a long password");
  await expect(page.getByText("Couldn't save, retry")).toBeVisible();
});

test("a mailed code resets the password and signs other phones out", async ({
  api,
  server,
  openApp,
}) => {
  const patient = await api.createPatient();
  const otherPhone = await openApp(patient);
  const page = await openApp();
  await getButton(page, "Sign in").click();
  await getField(page, "Email").fill(patient.email);
  await getButton(page, "Forgot password?").click();
  await getButton(page, "Send code").click();
  await expect(page.getByText("Check your email")).toBeVisible();

  const findCode = async () => {
    await server.runJobs();
    return (await server.listMails())
      .find(({ to }) => to === patient.email)
      ?.body.match(/\d{6}/)?.[0];
  };
  await expect.poll(findCode).toBeDefined();
  await getField(page, "Code from the email").fill((await findCode())!);
  await getField(page, "New password").fill("a new password");
  await getButton(page, "Set new password").click();

  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
  await expect(otherPhone.getByText("You’ve been signed out")).toBeVisible();
  await expect(getField(otherPhone, "Email")).toHaveValue(patient.email);
});

test("signing out revokes the token and removes the stored files", async ({ api, openApp }) => {
  const patient = await api.createPatient();
  const page = await openApp(patient);
  await openSettings(page);
  await getButton(page, "Sign out").click();
  await expect(page.getByText("Sign out?")).toBeVisible();
  await getButton(page, "Sign out").click();

  await expect(getButton(page, "Create account")).toBeVisible();
  await expect(() => expect(patient.get("/me")).rejects.toThrow("401")).toPass();
  await expect.poll(() => page.evaluate(() => caches.keys())).toEqual([]);
  await page.reload();
  await expect(getButton(page, "Create account")).toBeVisible();
});

test("the app starts offline from its cache after two weeks", async ({ api, clock, openApp }) => {
  const { patient } = await api.createLinkedPair();
  const page = await openApp(patient);
  await openSettings(page);
  await expect(page.getByText("Linked since")).toBeVisible();
  await waitForStoredCache(page, "clinicianName");

  await setOffline(page, true);
  await clock.set("2027-03-15T09:00:00Z");
  await page.reload();
  await openSettings(page);
  await expect(page.getByText("Linked since 1 Mar")).toBeVisible();
  await expect(page.getByText("Offline", { exact: true }).last()).toBeVisible();
});
