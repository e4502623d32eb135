import type { Page } from "@playwright/test";

import { failRequests, openSettings, setOffline, stallRequests } from "../support/app";
import { expect, test } from "../support/screens";

const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh de la Cruz";

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name }).last().click();

test("Settings for a patient", async ({ api, openApp, capture }) => {
  const { patient } = await api.createLinkedPair();
  const page = await openApp(patient);
  await openSettings(page);
  await expect(page.getByText("Linked since")).toBeVisible();
  await capture(page, "settings-patient");

  for (const [button, name] of [
    ["End link", "end-link"],
    ["Sign out", "sign-out"],
    ["Delete account", "delete-account"],
  ]) {
    await pressButton(page, button);
    await capture(page, `settings-${name}`);
    await pressButton(page, "Cancel");
    await expect(page.getByRole("button", { name: "Cancel" })).toBeHidden();
  }
  await capture(page, "settings-patient-bottom");

  await setOffline(page, true);
  await pressButton(page, "Reminder time");
  await capture(page, "settings-reminder-time");
  await pressButton(page, /^Done$/);
  await expect(page.getByText("Couldn't save, retry")).toBeVisible();
  await capture(page, "settings-offline");
});

test("Settings while the clinician loads", async ({ api, openApp, capture }) => {
  const patient = await api.createPatient();
  for (const [name, intercept] of Object.entries({ loading: stallRequests, error: failRequests })) {
    const page = await openApp(patient, { before: (page) => intercept(page, /\/me\/link/) });
    await openSettings(page);
    if (name === "error")
      await expect(page.getByText("Couldn’t load your clinician")).toBeVisible();
    await capture(page, `settings-${name}`);
  }
});

test("Settings for a clinician", async ({ api, openApp, capture }) => {
  const clinician = await api.createClinician({
    displayName: LONG_NAME,
    timeZone: "Europe/Berlin",
  });
  const page = await openApp(clinician, { notificationPermission: "denied" });
  await openSettings(page);
  await capture(page, "settings-clinician");

  await pressButton(page, "Edit name");
  await capture(page, "settings-name");
  await pressButton(page, "Back");

  await pressButton(page, "Time zone");
  await capture(page, "settings-time-zone");
  await page.getByLabel("City or country").fill("zzz");
  await capture(page, "settings-time-zone-no-match");
  await pressButton(page, "Back");

  await pressButton(page, "Disclaimer");
  await capture(page, "settings-disclaimer");
  await pressButton(page, "Back");

  await pressButton(page, "Change password");
  await page.getByLabel("Current password").fill("not the password");
  await page.getByLabel("New password").fill("a new password");
  await pressButton(page, "Save");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "settings-password-error");
});
