import { createEmailAddress } from "../support/api";
import { failRequests, setOffline } from "../support/app";
import { expect, test } from "../support/screens";

test("Welcome and sign-in", async ({ openApp, capture }) => {
  const page = await openApp();
  await expect(page.getByRole("heading", { name: "Limbwise" })).toBeVisible();
  await capture(page, "welcome");

  await page.getByRole("button", { name: "Sign in" }).click();
  await capture(page, "sign-in-empty");
  await page.getByLabel("Email").fill(createEmailAddress());
  await page.getByLabel("Password", { exact: true }).fill("not the password");
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "sign-in-error");

  await setOffline(page, true);
  await page.getByRole("button", { name: "Sign in" }).click();
  await capture(page, "sign-in-offline");
  await setOffline(page, false);

  await page.getByRole("button", { name: "Forgot password?" }).click();
  await capture(page, "forgot-password");
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("Code from the email")).toBeVisible();
  await capture(page, "reset-password");
  await page.getByLabel("Code from the email").fill("000000");
  await page.getByLabel("New password", { exact: true }).fill("a long password");
  await page.getByRole("button", { name: "Set new password" }).click();
  await expect(page.getByText("That code is wrong or has expired.")).toBeVisible();
  await capture(page, "reset-password-error");
});

test("Sign-up and disclaimer", async ({ openApp, capture }) => {
  const page = await openApp();
  const submit = page.getByRole("button", { name: "Create account" });
  await submit.click();
  await capture(page, "sign-up-empty");
  await submit.click();
  await capture(page, "sign-up-invalid");

  await page.getByRole("radio", { name: "I’m a patient" }).click();
  await page.getByLabel("Full name").fill("Helen Brandt");
  await page.getByLabel("Email").fill(createEmailAddress());
  await page.getByLabel("Password", { exact: true }).fill("a long password");
  await capture(page, "sign-up-full");
  await submit.click();

  await expect(page.getByText("Before you start")).toBeVisible();
  await capture(page, "disclaimer");
  await failRequests(page, /\/me$/);
  await page.getByRole("button", { name: "I understand" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "disclaimer-error");
});
