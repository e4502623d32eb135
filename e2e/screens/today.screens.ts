import {
  failRequests,
  pressButton,
  setOffline,
  stallRequests,
  waitForHeading,
} from "../support/app";
import { findFigures } from "../support/library";
import { createPatientWithProgram, HARD_DATA_PROGRAM, PRESCRIPTIONS } from "../support/patients";
import { expect, test } from "../support/screens";
import { completeSession } from "../support/session";

const DAY_MS = 86_400_000;

test("today with history", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo("Helen Brandt"));
  await expect(findFigures(page.getByRole("button", { name: "Heel Slide" }))).toBeVisible();
  await capture(page, "today-full");
  await setOffline(page, true);
  await capture(page, "today-offline");
});

test("today loading and failed", async ({ api, openApp, capture }) => {
  const patient = await createPatientWithProgram(api);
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
  const resting = await openApp(
    await createPatientWithProgram(api, { weekdays: [inThreeDays.getUTCDay()] }),
  );
  await waitForHeading(resting, "Rest day");
  await capture(resting, "today-rest");

  const startDate = inThreeDays.toISOString().slice(0, 10);
  const waiting = await openApp(await createPatientWithProgram(api, { startDate }));
  await waitForHeading(waiting, "Your exercises");
  await capture(waiting, "today-starts-later");
});

test("today twice daily", async ({ api, openApp, capture }) => {
  const prescriptions = PRESCRIPTIONS.slice(0, 1);
  const page = await openApp(
    await createPatientWithProgram(api, { sessionsPerDay: 2, prescriptions }),
  );
  await completeSession(page, [{ effort: 4, pain: 1 }]);
  await capture(page, "today-partly-done");
  await completeSession(page, [{}]);
  await capture(page, "today-done");
});

test("today with hard data", async ({ api, openApp, capture }) => {
  const page = await openApp(await createPatientWithProgram(api, HARD_DATA_PROGRAM));
  await waitForHeading(page, "Your exercises");
  await capture(page, "today-hard-data");
});

test("today before its figures are downloaded", async ({ api, openApp, capture }) => {
  const page = await openApp(await createPatientWithProgram(api), {
    before: (newPage) => stallRequests(newPage, /\/figures\//),
  });
  await waitForHeading(page, "Your exercises");
  await capture(page, "today-figures-loading");
});

test("today with the reminder and time zone offers", async ({ api, openApp, capture }) => {
  const page = await openApp(await createPatientWithProgram(api), {
    notificationPermission: "undetermined",
    timezoneId: "Atlantic/Reykjavik",
  });
  await waitForHeading(page, "Your exercises");
  await capture(page, "today-prompts");
});

test("refused record", async ({ api, openApp, capture }) => {
  const page = await openApp(
    await createPatientWithProgram(api, { prescriptions: PRESCRIPTIONS.slice(0, 1) }),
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

test("error boundary", async ({ api, openApp, capture }) => {
  const page = await openApp(await createPatientWithProgram(api), {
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
