import { format, parseISO } from "date-fns";

import { addCalendarDays, getWeekStart, listDates } from "../../client/lib/dates";
import { getDateInZone } from "../../client/lib/timeZones";
import {
  failRequests,
  openTab,
  pressButton,
  scrollToTop,
  setOffline,
  stallRequests,
} from "../support/app";
import { recordJournalEntry } from "../support/history";
import { expect, test } from "../support/screens";
import { failRefetch, LONG_NOTE } from "../support/screenStates";
import { setScore } from "../support/session";

const JOURNAL_REQUESTS = /\/patients\/[^/]+\/journal/;

test("Journal and its form", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo("Helen Brandt"));
  await openTab(page, "Journal");
  await expect(page.getByRole("heading", { name: "Entries" })).toBeVisible();
  await capture(page, "journal-full");

  await failRefetch(page, JOURNAL_REQUESTS);
  await capture(page, "journal-refresh-error");

  await setOffline(page, true);
  await pressButton(page, "New entry");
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
});

test("Journal without data", async ({ api, openApp, capture }) => {
  const patient = await api.createPatient();
  const states = [
    { name: "empty", text: "How are you feeling?" },
    { name: "loading", intercept: stallRequests },
    { name: "error", intercept: failRequests, text: "Couldn’t load this" },
  ];
  for (const { name, intercept, text } of states) {
    const page = await openApp(patient, {
      before: async (page) => intercept?.(page, JOURNAL_REQUESTS),
    });
    await openTab(page, "Journal");
    if (text) await expect(page.getByText(text)).toBeVisible();
    await capture(page, `journal-${name}`);
  }
});

test("Journal: unfinished and refused entry", async ({ api, openApp, capture }) => {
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
  await capture(page, "journal-entry-new");
  for (const noun of ["pain", "fatigue", "mood"]) await setScore(page, noun, 2);
  await page.getByRole("textbox", { name: "Notes" }).fill(LONG_NOTE);
  await pressButton(page, "Close");
  await capture(page, "journal-entry-discard");

  await page.reload();
  await openTab(page, "Journal");
  await pressButton(page, "New entry");
  await expect(page.getByText("We kept your unfinished entry")).toBeVisible();
  await capture(page, "journal-entry-restored");

  await pressButton(page, "Save entry");
  await expect(page.getByRole("button", { name: "Review" })).toBeVisible();
  await capture(page, "journal-refused");
});

test("Journal: editing an entry", async ({ api, clock, openApp, capture }) => {
  const patient = await api.createPatient();
  await recordJournalEntry(patient, clock.now().toISOString(), {
    notes: `Très raide ce matin 😣\n\n${LONG_NOTE} ${"Ow".padEnd(70, "w")}`,
  });
  const page = await openApp(patient);
  await openTab(page, "Journal");
  const editButton = page.getByRole("button", { name: "Edit entry" });
  await expect(editButton).toBeVisible();
  await capture(page, "journal-first-entry");

  await editButton.click();
  await pressButton(page, "Delete entry");
  await capture(page, "journal-entry-delete");
  await pressButton(page, "Cancel");

  await page.clock.fastForward("25:00:00");
  await expect(page.getByRole("button", { name: "Save as a new entry" })).toBeVisible();
  await capture(page, "journal-entry-expired");
});

test("Journal: unfinished edit", async ({ api, clock, openApp, capture }) => {
  const patient = await api.createPatient();
  await recordJournalEntry(patient, clock.now().toISOString());
  const page = await openApp(patient);
  await openTab(page, "Journal");
  await page.getByRole("button", { name: "Edit entry" }).click();
  await page.getByRole("textbox", { name: "Notes" }).fill(LONG_NOTE);

  await page.reload();
  await openTab(page, "Journal");
  await expect(page.getByRole("button", { name: "Continue editing" })).toBeVisible();
  await capture(page, "journal-unfinished-edit");

  await pressButton(page, "Continue editing");
  await expect(page.getByText("We kept your unsaved changes")).toBeVisible();
  await capture(page, "journal-entry-restored-edit");
});

test("Journal over two years", async ({ api, clock, openApp, capture }) => {
  const patient = await api.createPatient();
  const today = getDateInZone(clock.now(), patient.user.timeZone);
  const startDate = addCalendarDays(today, -730);
  for (const [index, date] of listDates(startDate, addCalendarDays(today, -1)).entries()) {
    const pain = Math.round(4.5 - index / 240 + Math.sin(index / 25));
    const scores = { pain, fatigue: index % 5, mood: 10 - pain };
    await recordJournalEntry(patient, `${date}T19:00:00Z`, scores);
  }

  const page = await openApp(patient);
  await openTab(page, "Journal");
  await page.getByRole("radio", { name: "All" }).click();
  const firstWeek = format(parseISO(getWeekStart(startDate)), "d MMM yyyy");
  await expect(page.getByText(firstWeek, { exact: true })).toBeVisible();
  await capture(page, "journal-two-years");
});
