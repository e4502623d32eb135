import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import {
  openTab,
  pressButton,
  setOffline,
  waitForHeading,
  waitForStoredCache,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { completeExercise, completeSession, setScore } from "./support/session";

const EXERCISE_NAMES = ["Heel Slide", "Glute Bridge", "Wall Slide", "Straight Leg Raise"];

/** Opens Today for a new patient with a Monday, Wednesday and Friday program of 3 × 10 doses. */
async function openToday(api, openApp, exerciseCount: number, holdSeconds = 0) {
  const { clinician, patient } = await api.createLinkedPair();
  const names = EXERCISE_NAMES.slice(0, exerciseCount);
  const program = await api.assignProgram(clinician, patient, {
    weekdays: [1, 3, 5],
    prescriptions: names.map((exercise) => ({ exercise, holdSeconds })),
  });
  const page: Page = await openApp(patient);
  await expect(page.getByRole("button", { name: "Start session" })).toBeVisible();
  return { clinician, patient, program, page };
}

async function listSessions(patient, reader = patient) {
  return (await reader.get(`/patients/${patient.user.id}/sessions`)).items;
}

test("acceptance check 3: hold time", async ({ api, openApp }) => {
  const { page } = await openToday(api, openApp, 1, 30);

  await pressButton(page, "Start session");
  await expect(page.getByRole("button", { name: "Start exercise" })).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await pressButton(page, "Start exercise");
  const timer = page.getByRole("timer");
  await expect(timer).toHaveAccessibleName("Get ready, 8 seconds");
  await page.clock.runFor(8_000);
  // The first movement lasts as long as the exercise's tempo says.
  await expect(async () => {
    await page.clock.runFor(250);
    expect(await timer.textContent()).toMatch(/^Hold/);
  }).toPass({ intervals: [50] });

  await expect(page.getByText("3 × 10, hold 30 s").filter({ visible: true })).toBeVisible();
  await expect(timer).toHaveText("Hold30");
  await page.clock.runFor(1_000);
  await expect(timer).toHaveText("Hold29");
});

test("acceptance check 9: offline session", async ({ api, openApp }) => {
  const { clinician, patient, page } = await openToday(api, openApp, 2);

  await setOffline(page, true);
  await completeSession(page, [{ effort: 4, pain: 2, note: "Easier than last week" }, { pain: 1 }]);
  await waitForHeading(page, "Done for today");
  await expect(page.getByText("Saved on this phone", { exact: true })).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();

  const clinicianPage = await openApp(clinician);
  await clinicianPage.getByRole("button", { name: patient.user.displayName }).click();
  await expect(clinicianPage.getByText("Easier than last week").first()).toBeVisible();
});

test("saves a partial session on exit and returns to Today", async ({ api, openApp }) => {
  const { patient, page } = await openToday(api, openApp, 3);
  await pressButton(page, "Start session");
  await completeExercise(page, { pain: 1 });
  await pressButton(page, "Exit session");
  await pressButton(page, "End session");

  await expect(page.getByText(/^Today counts once/)).toBeVisible();
  await expect.poll(() => listSessions(patient)).toMatchObject([{ status: "partial" }]);
});

test("shows the high-pain notice before leaving when pain ends the session", async ({
  api,
  openApp,
}) => {
  const { page } = await openToday(api, openApp, 2);
  await pressButton(page, "Start session");
  await pressButton(page, "Start exercise");
  await pressButton(page, "Exit session");
  await setScore(page, "pain", 7);
  await pressButton(page, "End session");

  await expect(page.getByText("Sent to your clinician")).toBeVisible();
  await pressButton(page, "Done");
  await expect(page.getByRole("button", { name: "Start session" })).toBeVisible();
});

test("resumes at exercise 3 with both logs after a reload", async ({ api, openApp }) => {
  const { patient, page } = await openToday(api, openApp, 4);
  await pressButton(page, "Start session");
  await completeExercise(page, { pain: 1 });
  await completeExercise(page, { pain: 2 });
  await pressButton(page, "Start exercise");
  await pressButton(page, "Start now");
  await pressButton(page, "Set done");

  await page.reload();
  await pressButton(page, "Resume session");

  await waitForHeading(page, "Exercise 3 of 4");
  await expect(page.getByLabel("Set 2 of 3")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveAccessibleName(/^Paused/);
  await expect
    .poll(() => listSessions(patient))
    .toMatchObject([{ status: "in_progress", logs: [{ pain: 1 }, { pain: 2 }] }]);
});

test("opens cold after a week offline, and keeps a session until it reconnects", async ({
  api,
  openApp,
  clock,
}) => {
  const { patient, page } = await openToday(api, openApp, 1);
  await waitForStoredCache(page, "Heel Slide");
  await waitForStoredCache(page, "drawOrder");

  await setOffline(page, true);
  await clock.set("2027-03-08T09:00:00Z");
  await page.reload();
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await pressButton(page, "Start session");
  await waitForHeading(page, "Get into position");
  await expect(page.getByRole("img", { name: /Heel Slide/ })).toBeVisible();
  await completeExercise(page, { pain: 2 });
  await pressButton(page, "Finish");
  await waitForHeading(page, "Done for today");

  await page.reload();
  await openTab(page, "Progress");
  await expect(page.getByText("1 of 1 exercise")).toBeVisible();
  await setOffline(page, false);
  // In Chromium, a page that was loaded through request interception cannot reach the API.
  await page.reload();
  await expect
    .poll(() => listSessions(patient))
    .toMatchObject([{ status: "completed", scheduledDate: "2027-03-08" }]);
});

test("creates one session and one alert when responses are lost", async ({ api, openApp }) => {
  const { clinician, patient, page } = await openToday(api, openApp, 1);
  const committedWrites = new Set<string>();
  await page.route(/\/(sessions|logs)\//, async (route) => {
    const write = route.request().postData();
    if (!write || committedWrites.has(write)) return route.fallback();
    committedWrites.add(write);
    await route.fetch();
    await route.abort();
  });

  await pressButton(page, "Start session");
  await completeExercise(page, { pain: 8 });
  await expect(page.getByText("Sent to your clinician")).toBeVisible();
  await pressButton(page, "Continue session");
  await pressButton(page, "Finish");
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();

  expect(await listSessions(patient)).toMatchObject([{ status: "completed", logs: [{ pain: 8 }] }]);
  expect(await clinician.get("/alerts")).toHaveLength(1);
});

test("uploads an offline session after the token expires and the patient signs in", async ({
  api,
  openApp,
}) => {
  const { clinician, patient, page } = await openToday(api, openApp, 1);
  await setOffline(page, true);
  await completeSession(page, [{ pain: 2 }]);

  await patient.post("/auth/logout");
  await setOffline(page, false);
  await page.getByLabel("Email").fill(patient.email);
  await page.getByLabel("Password", { exact: true }).fill(patient.password);
  await pressButton(page, "Sign in");

  await expect
    .poll(() => listSessions(patient, clinician))
    .toMatchObject([{ status: "completed" }]);
});

test("accepts an offline session of a version that was replaced meanwhile", async ({
  api,
  openApp,
}) => {
  const { clinician, program, page } = await openToday(api, openApp, 1);
  await setOffline(page, true);
  await completeSession(page, [{ pain: 2 }]);

  const [prescription] = program.prescriptions;
  await clinician.post(`/programs/${program.id}/versions`, {
    id: randomUUID(),
    baseVersion: program.version,
    program: {
      ...program,
      prescriptions: [
        { prescriptionKey: prescription.prescriptionKey, dose: { ...prescription, reps: 12 } },
      ],
    },
  });
  await setOffline(page, false);

  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
  await expect(page.getByText("10 → 12")).toBeVisible();
  await waitForHeading(page, "Done for today");
});
