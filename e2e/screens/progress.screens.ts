import type { Locator } from "@playwright/test";

import { addCalendarDays, getWeekStart, listDates } from "../../client/lib/dates";
import { getDateInZone } from "../../client/lib/timeZones";
import { failRequests, openTab, setOffline, stallRequests } from "../support/app";
import { recordJournalEntry, recordSession } from "../support/history";
import { expect, test } from "../support/screens";
import { pressButton, setScore } from "../support/session";

const HISTORY_REQUESTS = /\/patients\/[^/]+\/(progress|sessions|journal)/;
const LONG_NOTE =
  "Sharp at the front of the knee on the way down, so I stopped after four. Iced it afterwards and it had settled by the evening.";

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: "start" }));
}

test("Progress and session detail", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo("Helen Brandt"));
  await openTab(page, "Progress");
  const sessionRow = page.getByRole("button", { name: /of \d+ exercises/ }).first();
  await expect(sessionRow).toBeVisible();
  await capture(page, "progress-full");

  await pressButton(page, "How these numbers work");
  await capture(page, "progress-explanation");
  await pressButton(page, "Done");

  await setOffline(page, true);
  await scrollToTop(page.getByRole("heading", { name: "Pain and effort" }));
  await capture(page, "progress-offline");

  await sessionRow.click();
  await capture(page, "session-detail-offline");
});

test("Journal and its form", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo("Helen Brandt"));
  await openTab(page, "Journal");
  await expect(page.getByRole("heading", { name: "Entries" })).toBeVisible();
  await capture(page, "journal-full");

  await setOffline(page, true);
  await pressButton(page, "New entry");
  await capture(page, "journal-entry-new");

  await setScore(page, "pain", 8);
  await pressButton(page, "Save entry");
  await capture(page, "journal-entry-invalid");

  await setScore(page, "fatigue", 6);
  await setScore(page, "mood", 3);
  await page.getByRole("textbox", { name: "Notes" }).fill(LONG_NOTE);
  await capture(page, "journal-entry-notes");
  await pressButton(page, "Save entry");
  await capture(page, "journal-entry-high-pain");

  await pressButton(page, "Done");
  await scrollToTop(page.getByRole("heading", { name: "Entries" }));
  await capture(page, "journal-offline");

  await page.getByRole("button", { name: "Edit entry" }).first().click();
  await pressButton(page, "Delete entry");
  await capture(page, "journal-entry-delete");
});

for (const [state, interceptRequests] of [
  ["loading", stallRequests],
  ["error", failRequests],
] as const) {
  test(`Progress and Journal: ${state}`, async ({ api, openApp, capture }) => {
    const page = await openApp(await api.signInDemo("Helen Brandt"), {
      before: (newPage) => interceptRequests(newPage, HISTORY_REQUESTS),
    });
    for (const tab of ["Progress", "Journal"]) {
      await openTab(page, tab);
      if (state === "error")
        await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
      await capture(page, `${tab.toLowerCase()}-${state}`);
    }
  });
}

test("Progress without its history", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo("Helen Brandt"), {
    before: (newPage) => failRequests(newPage, /\/sessions/),
  });
  await openTab(page, "Progress");
  await page.getByRole("button", { name: "Retry" }).scrollIntoViewIfNeeded();
  await capture(page, "progress-history-error");
});

test("Progress and Journal: empty", async ({ api, openApp, capture }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const page = await openApp(patient);
  await openTab(page, "Progress");
  await capture(page, "progress-empty");
  await openTab(page, "Journal");
  await capture(page, "journal-empty");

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

test("Journal: refused entry", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createPatient());
  await page.route(/\/journal\/[^/]+$/, (route) =>
    route.fulfill({
      status: 422,
      headers: { "Access-Control-Allow-Origin": "*" },
      json: { code: "validation_failed", message: "injected refusal", fields: [] },
    }),
  );
  await openTab(page, "Journal");
  await pressButton(page, "New entry");
  for (const noun of ["pain", "fatigue", "mood"]) await setScore(page, noun, 2);
  await page.getByRole("textbox", { name: "Notes" }).fill(LONG_NOTE);
  await pressButton(page, "Save entry");
  await expect(page.getByRole("button", { name: "Review" })).toBeVisible();
  await capture(page, "journal-refused");
});

test("Two years of history", async ({ api, clock, openApp, capture }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const today = getDateInZone(clock.now(), patient.user.timeZone);
  const startDate = addCalendarDays(today, -730);
  const now = clock.now().toISOString();
  await clock.set(`${startDate}T07:00:00Z`);
  const program = await api.assignProgram(clinician, patient, {
    name: "Left total knee replacement, strength and balance, phase two",
    sessionsPerDay: 2,
    prescriptions: [
      "Heel Slide",
      "Glute Bridge",
      "Straight Leg Raise",
      "Wall Slide",
      "Bird Dog",
    ].map((exercise) => ({ exercise })),
  });
  await clock.set(now);
  const pastDates = listDates(startDate, addCalendarDays(today, -2));
  for (const [index, date] of pastDates.entries()) {
    const pain = Math.round(4.5 - index / 240 + Math.sin(index / 25));
    await Promise.all([
      recordSession(patient, program, date, Array(3).fill({ pain, rpe: pain + 1 + (index % 3) })),
      recordJournalEntry(patient, `${date}T19:00:00Z`, {
        pain,
        fatigue: index % 5,
        mood: 10 - pain,
      }),
    ]);
  }
  await recordSession(patient, program, addCalendarDays(today, -1), [
    { pain: 3, rpe: 5 },
    { pain: 4, rpe: 6, note: "Cramp in the last set" },
    { completed: false, skipReason: "pain", pain: 8, note: LONG_NOTE },
  ]);

  const page = await openApp(patient);
  await openTab(page, "Progress");
  await page.getByRole("radio", { name: "All" }).click();
  await scrollToTop(page.getByRole("heading", { name: "Pain and effort" }));
  await capture(page, "progress-two-years");

  await page.getByRole("button", { name: /^Yesterday/ }).click();
  await capture(page, "session-detail-partial");

  await pressButton(page, "Back");
  await openTab(page, "Journal");
  await page.getByRole("radio", { name: "All" }).click();
  const firstYear = getWeekStart(startDate).slice(0, 4);
  await expect(page.getByRole("img", { name: new RegExp(`Mood: .*${firstYear}`) })).toBeVisible();
  await capture(page, "journal-two-years");
});
