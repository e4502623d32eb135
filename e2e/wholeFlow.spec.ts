import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { createEmailAddress } from "./support/api";
import { pressButton, waitForHeading } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openBuilder } from "./support/library";
import { completeSession } from "./support/session";

async function signUp(page: Page, role: string, name: string) {
  await pressButton(page, "Create account");
  await page.getByRole("radio", { name: role }).click();
  await page.getByLabel("Full name").fill(name);
  await page.getByLabel("Email").fill(createEmailAddress());
  await page.getByLabel("Password", { exact: true }).fill(randomUUID());
  await pressButton(page, "Create account");
  await pressButton(page, "I understand");
}

test("invites, prescribes, exercises and reviews through the screens alone", async ({
  openApp,
}) => {
  const clinician = await openApp();
  await signUp(clinician, "I’m a clinician", "Dana Okafor");
  await clinician.getByRole("button", { name: "Invite patient" }).first().click();
  const code = await clinician.getByLabel(/^Invite code /).innerText();

  const patient = await openApp();
  await signUp(patient, "I’m a patient", "Helen Brandt");
  await patient.getByLabel("Invite code").fill(code.toLowerCase());
  await pressButton(patient, "Link clinician");
  await expect(patient.getByText("No program assigned yet")).toBeVisible();

  await clinician.getByRole("button", { name: /^(Back|Close)$/ }).click();
  await openBuilder(clinician, "Helen Brandt");
  await clinician.getByLabel("Name", { exact: true }).fill("Knee, first week");
  await clinician.getByRole("checkbox", { name: "Monday" }).click();
  await pressButton(clinician, "Add exercises");
  await clinician.getByLabel("Search exercises").fill("heel slide");
  await clinician.getByRole("checkbox", { name: "Heel Slide", exact: true }).click();
  await pressButton(clinician, "Add 1 exercise");
  await clinician.getByRole("button", { name: /^Save and assign/ }).click();

  await waitForHeading(patient, "Knee, first week");
  await completeSession(patient, [{ effort: 4, pain: 2, note: "Stiff at first, then easier" }]);
  await waitForHeading(patient, "Done for today");

  await expect(clinician.getByText("Stiff at first, then easier").first()).toBeVisible();
});
