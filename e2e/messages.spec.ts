import { buffer } from "node:stream/consumers";

import type { Page } from "@playwright/test";
import { extractText } from "unpdf";

import { listNotifications, openTab, setOffline } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openThread, sendMessages } from "./support/messages";

const getComposer = (page: Page) => page.getByRole("textbox", { name: "Message" });

test("acceptance check 10: shared PDF", async ({ api, openApp }) => {
  const { clinician, patient } = await api.createLinkedPair();
  await api.assignProgram(clinician, patient, {
    prescriptions: [
      { exercise: "Heel Slide", sets: 2, reps: 12 },
      { exercise: "Glute Bridge", sets: 3, reps: 10, holdSeconds: 30 },
    ],
  });
  const clinicianPage = await openApp(clinician);
  await clinicianPage.getByRole("button", { name: /^Helen Brandt/ }).click();
  await clinicianPage.getByRole("button", { name: "Share PDF" }).click();

  const patientPage = await openApp(patient);
  await openThread(patientPage, "Dana Okafor");
  const download = patientPage.waitForEvent("download");
  await patientPage.getByRole("button", { name: /Open PDF$/ }).click();

  const pdfBytes = new Uint8Array(await buffer(await (await download).createReadStream()));
  const { text } = await extractText(pdfBytes, { mergePages: true });
  for (const expected of [
    "Helen Brandt",
    "Heel Slide",
    "2 × 12",
    "Glute Bridge",
    "3 × 10, hold 30 s",
  ]) {
    expect(text).toContain(expected);
  }
});

test("a message raises a badge and a notification, and its sender sees it read", async ({
  api,
  openApp,
}) => {
  const { clinician, patient } = await api.createLinkedPair();
  const clinicianPage = await openApp(clinician);
  await openThread(clinicianPage, "Helen Brandt");
  await expect(clinicianPage.getByRole("button", { name: "Send" })).toBeVisible();
  await clinicianPage.getByRole("button", { name: "Back" }).click();
  await openTab(clinicianPage, "Patients");

  const patientPage = await openApp(patient);
  await openThread(patientPage, "Dana Okafor");
  await getComposer(patientPage).fill("Is <b>ice</b> all right? 🙂");
  await patientPage.getByRole("button", { name: "Send" }).click();
  await expect(patientPage.getByText("· Sent")).toBeVisible();
  await expect(getComposer(patientPage)).toHaveValue("");

  await expect(clinicianPage.getByRole("tab", { name: "Messages, 1 new" })).toBeVisible();
  expect(await listNotifications(clinicianPage)).toMatchObject([
    { title: "New message", body: "Open Limbwise to read it." },
  ]);

  await openThread(clinicianPage, "Helen Brandt");
  await expect(clinicianPage.getByLabel("Helen Brandt: Is <b>ice</b> all right? 🙂")).toBeVisible();
  await expect(patientPage.getByText("· Read")).toBeVisible();
});

test("without a connection the draft stays, and reconnecting fetches what was missed", async ({
  api,
  server,
  openApp,
}) => {
  const { clinician, patient, link } = await api.createLinkedPair();
  const page = await openApp(patient);
  await openThread(page, "Dana Okafor");
  await getComposer(page).fill("Written in the basement");

  await setOffline(page, true);
  await expect(page.getByRole("button", { name: "No connection" })).toBeDisabled();
  await sendMessages(server.url, clinician, link.id, ["Sent while you were away"]);
  await setOffline(page, false);
  await expect(page.getByLabel("Dana Okafor: Sent while you were away")).toBeVisible();

  await page.reload();
  await openThread(page, "Dana Okafor");
  await expect(getComposer(page)).toHaveValue("Written in the basement");
});

test("scrolling back loads older pages", async ({ api, server, openApp }) => {
  const { clinician, patient, link } = await api.createLinkedPair();
  const texts = Array.from({ length: 70 }, (_, index) => `Message ${index + 1}`);
  await sendMessages(server.url, clinician, link.id, texts);
  const page = await openApp(patient);
  await openThread(page, "Dana Okafor");
  await page.getByLabel("Dana Okafor: Message 70").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByLabel("Dana Okafor: Message 1", { exact: true })).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});

test("an ended link makes the open thread read-only at once", async ({ api, server, openApp }) => {
  const { clinician, patient, link } = await api.createLinkedPair();
  await sendMessages(server.url, clinician, link.id, ["All the best"]);
  const page = await openApp(patient);
  await openThread(page, "Dana Okafor");
  await expect(page.getByRole("button", { name: "Send" })).toBeVisible();

  await clinician.delete(`/links/${link.id}`);
  await expect(getComposer(page)).toBeHidden();
  await expect(page.getByLabel("Dana Okafor: All the best")).toBeVisible();
});
