import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Exercise } from "../../client/api/generated";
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
import { LONG_NOTE, refetchStaleData } from "../support/screenStates";

const CORS_HEADERS = { "Access-Control-Allow-Origin": "*" };
const SESSION_REQUEST = /\/sessions\/[^/]+$/;

async function openSession(page: Page, name: RegExp = /of \d+ exercises/) {
  await openTab(page, "Progress");
  await page.getByRole("button", { name }).first().click();
  await expect(page.getByText(/exercises done$/)).toBeVisible();
}

/** The screen requests a session by its id only once the loaded history no longer has it. */
async function removeFromHistory(page: Page) {
  await page.route(/\/patients\/[^/]+\/sessions/, (route) =>
    route.fulfill({ headers: CORS_HEADERS, json: { items: [], nextCursor: null } }),
  );
  await refetchStaleData(page);
  await expect(page.getByText(/exercises done$/)).toBeHidden();
}

test("Session detail", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo("Helen Brandt"));
  await openSession(page);
  await capture(page, "session-detail-full");
  await setOffline(page, true);
  await scrollToTop(page.getByRole("heading", { name: "Exercises", exact: true }));
  await capture(page, "session-detail-offline");
});

test("Session detail without data", async ({ api, openApp, capture }) => {
  const patient = await api.signInDemo("Helen Brandt");
  const loadingPage = await openApp(patient);
  await openSession(loadingPage);
  await stallRequests(loadingPage, SESSION_REQUEST);
  await removeFromHistory(loadingPage);
  await capture(loadingPage, "session-detail-loading");

  const page = await openApp(patient);
  await openSession(page);
  await failRequests(page, SESSION_REQUEST);
  await removeFromHistory(page);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture(page, "session-detail-error");

  await page.route(SESSION_REQUEST, (route) =>
    route.fulfill({
      status: 404,
      headers: CORS_HEADERS,
      json: { code: "not_found", message: "injected refusal", fields: [] },
    }),
  );
  await pressButton(page, "Retry");
  await expect(page.getByText("This session isn’t available")).toBeVisible();
  await capture(page, "session-detail-unavailable");
});

test("Session detail of an unfinished session", async ({ api, clock, openApp, capture }) => {
  const { clinician, patient } = await api.createLinkedPair();
  const exercises = await clinician.get<Exercise[]>("/exercises");
  const longestFirst = exercises.toSorted(
    (first, second) => second.name.length - first.name.length,
  );
  const program = await api.assignProgram(clinician, patient, {
    name: "Left total knee replacement, strength and balance, phase two",
    prescriptions: longestFirst.slice(0, 30).map(({ name }) => ({ exercise: name })),
  });
  const today = getDateInZone(clock.now(), patient.user.timeZone);
  await clock.set(`${today}T10:00:00Z`);
  await recordSession(patient, program, today, [
    { completed: false, skipReason: "pain", pain: 8, note: LONG_NOTE },
    { pain: 4, rpe: 6, note: "Cramp in the last set" },
    { pain: 3, rpe: 5 },
  ]);
  await patient.put(`/sessions/${randomUUID()}`, {
    programId: program.id,
    status: "in_progress",
    scheduledDate: today,
    startedAt: clock.now().toISOString(),
    endedAt: null,
  });

  const page = await openApp(patient);
  await openSession(page, /Ended early/);
  await capture(page, "session-detail-partial");
  await pressButton(page, "Back");
  await openSession(page, /In progress/);
  await capture(page, "session-detail-empty");
});
