import { randomUUID } from "node:crypto";

import { failRequests, pressButton, setOffline, waitForHeading } from "../support/app";
import { createPatientWithProgram, HARD_DATA_PROGRAM, PRESCRIPTIONS } from "../support/patients";
import { expect, test } from "../support/screens";
import { completeExercise, runExercise, setScore } from "../support/session";

/** Stops the page's date, and with it the countdown, but not the timers that axe needs. */
async function freezeTimeAfter(page, elapsedMs) {
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + elapsedMs);
  await page.clock.fastForward(elapsedMs);
}

/** Stops the animation clock for good, so that the timer's ring matches its frozen number. */
function freezeAnimations(page) {
  return page.evaluate(() => {
    const frozenTime = performance.now();
    const requestFrame = window.requestAnimationFrame.bind(window);
    performance.now = () => frozenTime;
    window.requestAnimationFrame = (callback) => requestFrame(() => callback(frozenTime));
  });
}

test("session hold", async ({ api, openApp, capture }) => {
  const prescriptions = PRESCRIPTIONS.with(0, { ...PRESCRIPTIONS[0], holdSeconds: 20 });
  const page = await openApp(await createPatientWithProgram(api, { prescriptions }));
  await pressButton(page, "Start session");
  await expect(page.getByRole("img", { name: "Demonstration of Glute Bridge" })).toBeVisible();
  await pressButton(page, "Start exercise");
  await freezeAnimations(page);
  await freezeTimeAfter(page, 18_000);
  await capture(page, "session-hold");
});

test("session run", async ({ api, openApp, capture }) => {
  const page = await openApp(await createPatientWithProgram(api));
  await pressButton(page, "Start session");
  await capture(page, "session-intro");
  await pressButton(page, "Start exercise");
  await pressButton(page, "Start now");
  await freezeTimeAfter(page, 1_000);
  await pressButton(page, "Set done");
  await capture(page, "session-rest");
  await pressButton(page, "Pause");
  await capture(page, "session-paused");
  await pressButton(page, "Exit session");
  await capture(page, "session-exit");
  await page.reload();
  await waitForHeading(page, "Your exercises");
  await capture(page, "today-resume");
});

test("session with a cyclic movement", async ({ api, openApp, capture }) => {
  const prescriptions = [{ exercise: "Pogo Hop", sets: 1, reps: 20, holdSeconds: 0 }];
  const page = await openApp(await createPatientWithProgram(api, { prescriptions }));
  await pressButton(page, "Start session");
  await expect(page.getByRole("img", { name: "Demonstration of Pogo Hop" })).toBeVisible();
  await freezeAnimations(page);
  await pressButton(page, "Start exercise");
  await freezeTimeAfter(page, 13_000);
  await capture(page, "session-cycle");
});

test("session with hard data", async ({ api, openApp, capture }) => {
  const page = await openApp(await createPatientWithProgram(api, HARD_DATA_PROGRAM));
  await pressButton(page, "Start session");
  await capture(page, "session-intro-hard-data");
  await pressButton(page, "Start exercise");
  await freezeTimeAfter(page, 12_000);
  await capture(page, "session-run-hard-data");
});

test("session with a long name and no picture", async ({ api, openApp, capture }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const name = "Assisted single-leg step-down from the bottom stair, slowly";
  await clinician.put(`/exercises/${randomUUID()}`, {
    name,
    region: "knee",
    setupCues: ["Stand on the bottom stair and hold the rail."],
    performanceCues: ["Lower your heel to the floor."],
  });
  await api.assignProgram(clinician, patient, { prescriptions: [{ exercise: name }] });
  const page = await openApp(patient);
  await pressButton(page, "Start session");
  await capture(page, "session-intro-no-picture");
  await pressButton(page, "Start exercise");
  await freezeTimeAfter(page, 13_000);
  await capture(page, "session-long-name");
});

test("session without its figure", async ({ api, openApp, capture }) => {
  const page = await openApp(await createPatientWithProgram(api), {
    before: (newPage) => failRequests(newPage, /\/figures\//),
  });
  await pressButton(page, "Start session");
  await pressButton(page, "Start exercise");
  await freezeTimeAfter(page, 3_000);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture(page, "session-figure-error");
});

test("session under Reduce Motion, offline", async ({ api, openApp, capture }) => {
  const prescriptions = [{ ...PRESCRIPTIONS[1], holdSeconds: 30 }];
  const page = await openApp(await createPatientWithProgram(api, { prescriptions }), {
    reducedMotion: "reduce",
  });
  await pressButton(page, "Start session");
  await expect(page.getByRole("img", { name: "Demonstration of Heel Slide" })).toBeVisible();
  await pressButton(page, "Start exercise");
  await freezeTimeAfter(page, 15_000);
  await capture(page, "session-reduce-motion");
  await setOffline(page, true);
  await capture(page, "session-offline");
});

test("session rating and summary", async ({ api, openApp, capture }) => {
  const page = await openApp(await createPatientWithProgram(api));
  await pressButton(page, "Start session");
  await runExercise(page);
  await capture(page, "session-rating-unset");
  await setScore(page, "effort", 4);
  await setScore(page, "pain", 2);
  await capture(page, "session-rating");
  await pressButton(page, "Save and continue");
  await capture(page, "session-intro-second");
  await completeExercise(page, { effort: 5, pain: 3 });

  await pressButton(page, "Skip");
  await page.getByRole("radio", { name: "It hurts" }).click();
  await setScore(page, "pain", 8);
  await capture(page, "session-skip");
  await setOffline(page, true);
  await pressButton(page, "Skip exercise");
  await capture(page, "session-high-pain-offline");
  await setOffline(page, false);
  await waitForHeading(page, "Sent to your clinician");
  await capture(page, "session-high-pain");
  await pressButton(page, "Continue session");
  await capture(page, "session-summary");
});

test("session summary when complete and when not counted", async ({ api, openApp, capture }) => {
  const prescriptions = PRESCRIPTIONS.slice(0, 1);
  const page = await openApp(await createPatientWithProgram(api, { prescriptions }));
  await pressButton(page, "Start session");
  await pressButton(page, "Skip");
  await pressButton(page, "Skip exercise");
  await capture(page, "session-summary-not-counted");
  await pressButton(page, "Back to last exercise");
  await capture(page, "session-intro-logged");
  await completeExercise(page, { effort: 4, pain: 1 });
  await waitForHeading(page, "Well done!");
  await capture(page, "session-summary-complete");
});
