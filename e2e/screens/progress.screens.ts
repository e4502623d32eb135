import { addCalendarDays, listDates } from "../../client/lib/dates";
import { getDateInZone } from "../../client/lib/timeZones";
import {
  failRequests,
  openTab,
  pressButton,
  scrollToTop,
  setOffline,
  stallRequests,
} from "../support/app";
import { recordSession } from "../support/history";
import { expect, test } from "../support/screens";
import { failRefetch } from "../support/screenStates";

const PROGRESS_REQUESTS = /\/patients\/[^/]+\/(progress|sessions)/;

test("Progress", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo("Helen Brandt"));
  await openTab(page, "Progress");
  await expect(page.getByRole("button", { name: /of \d+ exercises/ }).first()).toBeVisible();
  await capture(page, "progress-full");

  await pressButton(page, "How these numbers work");
  await capture(page, "progress-explanation");
  await pressButton(page, "Done");

  await failRefetch(page, PROGRESS_REQUESTS);
  await capture(page, "progress-refresh-error");

  await setOffline(page, true);
  await page.getByRole("img", { name: /^Pain: / }).click();
  await scrollToTop(page.getByRole("img", { name: /: Rest day$/ }).last());
  await capture(page, "progress-offline");
});

test("Progress without data", async ({ api, openApp, capture }) => {
  const patient = await api.signInDemo("Helen Brandt");
  const page = await openApp(patient, { before: (page) => stallRequests(page, PROGRESS_REQUESTS) });
  await openTab(page, "Progress");
  await capture(page, "progress-loading");
  await setOffline(page, true);
  await capture(page, "progress-not-cached");

  for (const [name, urlPattern] of [
    ["error", PROGRESS_REQUESTS],
    ["history-error", /\/sessions/],
  ] as const) {
    const page = await openApp(patient, { before: (page) => failRequests(page, urlPattern) });
    await openTab(page, "Progress");
    await page.getByRole("button", { name: "Retry" }).scrollIntoViewIfNeeded();
    await capture(page, `progress-${name}`);
  }
});

test("Progress before the first session", async ({ api, openApp, capture }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const page = await openApp(patient);
  await openTab(page, "Progress");
  await capture(page, "progress-empty");

  await api.assignProgram(clinician, patient, { weekdays: [1, 3, 5, 6] });
  const travelPage = await openApp(patient, {
    notificationPermission: "undetermined",
    timezoneId: "America/Los_Angeles",
  });
  await scrollToTop(travelPage.getByRole("heading", { name: "Your phone is on Los Angeles time" }));
  await capture(travelPage, "today-reminder-prompts");
  await openTab(travelPage, "Progress");
  await capture(travelPage, "progress-first-day");
});

test("Progress over two years", async ({ api, clock, openApp, capture }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const today = getDateInZone(clock.now(), patient.user.timeZone);
  const startDate = addCalendarDays(today, -730);
  const now = clock.now().toISOString();
  await clock.set(`${startDate}T07:00:00Z`);
  const program = await api.assignProgram(clinician, patient, { sessionsPerDay: 2 });
  await clock.set(now);
  for (const [index, date] of listDates(startDate, addCalendarDays(today, -1)).entries()) {
    const pain = Math.round(4.5 - index / 240 + Math.sin(index / 25));
    await recordSession(patient, program, date, [{ pain, rpe: pain + 1 + (index % 3) }]);
  }

  const page = await openApp(patient);
  await openTab(page, "Progress");
  await expect(page.getByRole("img", { name: "730-day streak" })).toBeVisible();
  await capture(page, "progress-long-streak");

  await page.getByRole("radio", { name: "All" }).click();
  await page.getByRole("img", { name: /^Pain: / }).click();
  await expect(page.getByRole("heading", { name: /^Week of/ })).toBeVisible();
  await scrollToTop(page.getByText("Planned", { exact: true }));
  await capture(page, "progress-two-years");
});
