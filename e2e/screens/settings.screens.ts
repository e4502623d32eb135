import type { Page } from "@playwright/test";

import { LONG_NAME } from "../support/api";
import { failRequests, openSettings, openTab, setOffline, stallRequests } from "../support/app";
import { expect, test } from "../support/screens";
import { setScore } from "../support/session";

/** Presses the last match, which is the sheet's when a sheet repeats the label of its opener. */
const pressLastButton = (page: Page, name: string | RegExp) =>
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
    await pressLastButton(page, button);
    await capture(page, `settings-${name}`);
    await pressLastButton(page, "Cancel");
    await expect(page.getByRole("button", { name: "Cancel" })).toBeHidden();
  }
  await capture(page, "settings-patient-bottom");

  await setOffline(page, true);
  await pressLastButton(page, "Reminder time");
  await capture(page, "settings-reminder-time");
  await pressLastButton(page, /^Done$/);
  await expect(page.getByText("Couldn't save, retry")).toBeVisible();
  await capture(page, "settings-offline");

  await pressLastButton(page, "Delete account");
  await pressLastButton(page, "Delete for good");
  await expect(page.getByText("Couldn’t delete your account")).toBeVisible();
  await capture(page, "settings-delete-account-error");
});

test("Settings for an unlinked patient with an unsent entry", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createPatient(), { notificationPermission: "undetermined" });
  await failRequests(page, /\/journal\//);
  await openTab(page, "Journal");
  await pressLastButton(page, "New entry");
  for (const noun of ["pain", "fatigue", "mood"]) await setScore(page, noun, 1);
  await pressLastButton(page, "Save entry");
  await openSettings(page);
  await expect(page.getByText("Entry saved")).toBeHidden();
  await capture(page, "settings-unlinked");

  await pressLastButton(page, "Sign out");
  await capture(page, "settings-sign-out-unsent");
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

  await pressLastButton(page, "Sign out");
  await capture(page, "settings-sign-out-clinician");
  await pressLastButton(page, "Cancel");
  await expect(page.getByRole("button", { name: "Cancel" })).toBeHidden();

  await pressLastButton(page, "Edit name");
  await capture(page, "settings-name");
  await pressLastButton(page, "Back");

  await pressLastButton(page, "Time zone");
  await capture(page, "settings-time-zone");
  await page.getByLabel("City or country").fill("zzz");
  await capture(page, "settings-time-zone-no-match");
  await pressLastButton(page, "Back");

  await pressLastButton(page, "Disclaimer");
  await capture(page, "settings-disclaimer");
  await pressLastButton(page, "Back");

  await pressLastButton(page, "Change password");
  await page.getByLabel("Current password").fill("not the password");
  await page.getByLabel("New password").fill("a new password");
  await pressLastButton(page, "Save");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "settings-password-error");
});
