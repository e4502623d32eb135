import {
  failRequests,
  openTab,
  pressButton,
  scrollToTop,
  setOffline,
  stallRequests,
} from "../support/app";
import { createPairWithLongHistory } from "../support/history";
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
  const { patient } = await createPairWithLongHistory(api, clock);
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
