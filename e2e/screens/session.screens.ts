import { failRequests, setOffline, stallRequests } from "../support/app";
import { expect, test } from "../support/screens";
import {
  completeExercise,
  completeSession,
  pressButton,
  runExercise,
  setScore,
} from "../support/session";

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const DAY_MS = 86_400_000;
const PRESCRIPTIONS = [
  { exercise: "Glute Bridge", sets: 3, reps: 10, holdSeconds: 5 },
  { exercise: "Heel Slide", sets: 3, reps: 12, holdSeconds: 0, bodySide: "each" },
  { exercise: "Straight Leg Raise", sets: 2, reps: 10, holdSeconds: 0, bodySide: "right" },
];

async function createPatient(api, program = {}) {
  const { clinician, patient } = await api.createLinkedPair();
  await api.assignProgram(clinician, patient, {
    name: "Knee, weeks 3–6",
    weekdays: EVERY_DAY,
    prescriptions: PRESCRIPTIONS,
    ...program,
  });
  return patient;
}

async function waitForHeading(page, name) {
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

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

test("today with history", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo("Helen Brandt"));
  await waitForHeading(page, "Your exercises");
  await capture(page, "today-full");
  await setOffline(page, true);
  await capture(page, "today-offline");
});

test("today loading and failed", async ({ api, openApp, capture }) => {
  const patient = await createPatient(api);
  const loading = await openApp(patient, { before: (page) => stallRequests(page, /\/program$/) });
  await expect(loading.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capture(loading, "today-loading");
  await setOffline(loading, true);
  await capture(loading, "today-offline-uncached");
  const failed = await openApp(patient, { before: (page) => failRequests(page, /\/program$/) });
  await expect(failed.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture(failed, "today-error");
});

test("today before a program", async ({ api, openApp, capture }) => {
  const patient = await api.createPatient();
  const page = await openApp(patient);
  await waitForHeading(page, "Link your clinician");
  await capture(page, "link-clinician");
  await page.getByLabel("Invite code").fill("K7M4PX");
  await pressButton(page, "Link clinician");
  await expect(page.getByText("Code not found or expired")).toBeVisible();
  await capture(page, "link-clinician-error");

  const linkedPage = await openApp((await api.createLinkedPair()).patient);
  await waitForHeading(linkedPage, "No program assigned yet");
  await capture(linkedPage, "today-empty");
});

test("today without a session due", async ({ api, openApp, capture, clock }) => {
  const inThreeDays = new Date(clock.now().getTime() + 3 * DAY_MS);
  const resting = await openApp(await createPatient(api, { weekdays: [inThreeDays.getUTCDay()] }));
  await waitForHeading(resting, "Rest day");
  await capture(resting, "today-rest");

  const startDate = inThreeDays.toISOString().slice(0, 10);
  const waiting = await openApp(await createPatient(api, { startDate }));
  await waitForHeading(waiting, "Your exercises");
  await capture(waiting, "today-starts-later");
});

test("today twice daily", async ({ api, openApp, capture }) => {
  const prescriptions = PRESCRIPTIONS.slice(0, 1);
  const page = await openApp(await createPatient(api, { sessionsPerDay: 2, prescriptions }));
  await pressButton(page, "Start session");
  await completeExercise(page, { effort: 4, pain: 1 });
  await waitForHeading(page, "Well done!");
  await capture(page, "session-summary-complete");
  await pressButton(page, "Finish");
  await waitForHeading(page, "Your exercises");
  await capture(page, "today-partly-done");
  await completeSession(page, [{}]);
  await capture(page, "today-done");
});

test("today and session with hard data", async ({ api, openApp, capture }) => {
  const prescriptions = Array.from({ length: 30 }, (_, index) => ({
    ...PRESCRIPTIONS[(index + 1) % PRESCRIPTIONS.length],
    sets: 10,
    reps: 50,
    holdSeconds: 120,
    resistance: "green band, doubled",
    note: "Keep the movement small for now and stop before the knee starts to pull.",
  }));
  const page = await openApp(
    await createPatient(api, {
      name: "Right total knee replacement, weeks 3–6, home and pool phase",
      precautions: "No kneeling or twisting on the right knee. Use your frame on the stairs.",
      prescriptions,
    }),
  );
  await waitForHeading(page, "Your exercises");
  await capture(page, "today-hard-data");
  await pressButton(page, "Start session");
  await capture(page, "session-intro-hard-data");
  await pressButton(page, "Start exercise");
  await freezeTimeAfter(page, 12_000);
  await capture(page, "session-run-hard-data");
});

test("session hold", async ({ api, openApp, capture }) => {
  const page = await openApp(await createPatient(api));
  await pressButton(page, "Start session");
  await pressButton(page, "Start exercise");
  await expect(page.getByRole("img", { name: "Demonstration of Glute Bridge" })).toBeVisible();
  await freezeAnimations(page);
  await freezeTimeAfter(page, 39_000);
  await capture(page, "session-hold");
});

test("session run", async ({ api, openApp, capture }) => {
  const page = await openApp(await createPatient(api));
  await pressButton(page, "Start session");
  await capture(page, "session-intro");
  await pressButton(page, "Start exercise");
  await freezeTimeAfter(page, 39_000);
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

test("session under Reduce Motion, offline", async ({ api, openApp, capture }) => {
  const prescriptions = [{ ...PRESCRIPTIONS[1], holdSeconds: 30 }];
  const page = await openApp(await createPatient(api, { prescriptions }), {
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

test("exercise detail from Today", async ({ api, openApp, capture }) => {
  const page = await openApp(await createPatient(api));
  await page.getByRole("button", { name: /^Heel Slide/ }).click();
  await pressButton(page, "Pause demonstration");
  await setOffline(page, true);
  await capture(page, "exercise-patient-offline");
});

test("error boundary", async ({ api, openApp, capture }) => {
  const page = await openApp(await createPatient(api), {
    before: (newPage) =>
      newPage.route(/\/program$/, async (route) => {
        const response = await route.fetch();
        const { program } = await response.json();
        // Today cannot render a program without a name.
        await route.fulfill({ response, json: { program: { ...program, name: null } } });
      }),
  });
  await waitForHeading(page, "Something went wrong");
  await capture(page, "error-boundary");
});

test("session rating and summary", async ({ api, openApp, capture }) => {
  const page = await openApp(await createPatient(api));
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

test("refused record", async ({ api, openApp, capture }) => {
  const page = await openApp(
    await createPatient(api, { prescriptions: PRESCRIPTIONS.slice(0, 1) }),
  );
  await page.route(/\/logs\//, (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), pain: 11 } }),
  );
  await completeSession(page, [{ effort: 4, pain: 2, note: "A little tight at the top" }]);
  await expect(page.getByText("Couldn't save, retry")).toBeVisible();
  await capture(page, "today-refused");
  await pressButton(page, "Review");
  await capture(page, "today-refused-review");
});
