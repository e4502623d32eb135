import type { Page } from "@playwright/test";

import type { PatientOverview } from "../../client/api/generated";
import { addCalendarDays } from "../../client/lib/dates";
import { getDateInZone } from "../../client/lib/timeZones";
import { LONG_NAME } from "../support/api";
import {
  failRequests,
  openTab,
  pressButton,
  REQUEST_STATES,
  scrollToTop,
  setOffline,
  stallRequests,
  waitForHeading,
  waitForRequestState,
} from "../support/app";
import { createPairWithLongHistory, recordSession } from "../support/history";
import { expect, test } from "../support/screens";

const CLINICIAN_NAME = "Dana Okafor";

async function openPatient(page: Page, name: string) {
  await page.getByRole("searchbox").fill(name);
  await page.getByRole("button", { name }).click();
}

async function openFirstExercise(page: Page) {
  await openTab(page, "Exercises");
  await page.getByRole("button", { name: /×/ }).first().click();
}

test("patients", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo(CLINICIAN_NAME));
  await expect(page.getByText("Marta Silva")).toBeVisible();
  await capture(page, "patients-full");
  await setOffline(page, true);
  await capture(page, "patients-offline");
  await page.getByRole("searchbox").fill("nobody");
  await capture(page, "patients-no-matches");
});

test("patients, 500 with long names", async ({ api, openApp, capture }) => {
  const clinician = await api.signInDemo(CLINICIAN_NAME);
  const demoPatients = await clinician.get<PatientOverview[]>("/patients");
  const json = Array.from({ length: 500 }, (_, index) => ({
    ...demoPatients[index % demoPatients.length],
    id: `patient-${index}`,
    displayName: index < demoPatients.length ? LONG_NAME : `Patient ${index}`,
  }));
  const page = await openApp(clinician, {
    before: (newPage) =>
      newPage.route(/\/patients$/, async (route) =>
        route.fulfill({ response: await route.fetch(), json }),
      ),
  });
  await expect(page.getByRole("heading", { name: "Needs attention" })).toBeVisible();
  await capture(page, "patients-500");
});

test("an invite fails, and then is redeemed", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createClinician());
  await expect(page.getByText("Invite your first patient")).toBeVisible();
  await failRequests(page, /\/invites$/);
  await pressButton(page, "Invite patient");
  await expect(page.getByText("Couldn’t create an invite, retry").first()).toBeVisible();
  await capture(page, "invite-error");
  await page.unroute(/\/invites$/);
  await pressButton(page, "Invite patient");
  const code = await page.getByRole("group", { name: "Invite code" }).textContent();
  await (await api.createPatient()).post("/me/link", { code });
  await waitForHeading(page, "Helen Brandt has joined");
  await expect(page.getByText("Couldn’t create an invite, retry").first()).toBeHidden();
  await capture(page, "invite-redeemed");
});

test("an invite that is being created", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createClinician());
  await waitForHeading(page, "Invite your first patient");
  await stallRequests(page, /\/invites$/);
  await pressButton(page, "Invite patient");
  await capture(page, "invite-loading");
});

test("a new clinician invites a patient", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createClinician(), {
    notificationPermission: "undetermined",
  });
  await expect(page.getByText("Invite your first patient")).toBeVisible();
  await capture(page, "patients-empty");
  await pressButton(page, "Invite patient");
  await expect(page.getByRole("button", { name: "Copy code" })).toBeVisible();
  await capture(page, "invite-full");
  await setOffline(page, true);
  await capture(page, "invite-offline");
  await setOffline(page, false);
  await pressButton(page, "Back");
  await capture(page, "patients-pending-invite");
  await page.getByRole("button", { name: /^Revoke invite/ }).click();
  await capture(page, "invite-revoke");
  await pressButton(page, "Cancel");
  await openTab(page, "Alerts");
  await capture(page, "alerts-empty");
  await openTab(page, "Acknowledged");
  await capture(page, "alerts-acknowledged-empty");
});

for (const [state, interceptRequests] of REQUEST_STATES) {
  test(`patients and alerts, ${state}`, async ({ api, openApp, capture }) => {
    const page = await openApp(await api.signInDemo(CLINICIAN_NAME), {
      before: (newPage) => interceptRequests(newPage, /\/(patients|alerts)/),
    });
    await waitForRequestState(page, state);
    await capture(page, `patients-${state}`);
    await openTab(page, "Alerts");
    await waitForRequestState(page, state);
    await capture(page, `alerts-${state}`);
  });

  test(`patient detail, ${state}`, async ({ api, openApp, capture }) => {
    const page = await openApp(await api.signInDemo(CLINICIAN_NAME), {
      before: (newPage) => interceptRequests(newPage, /\/patients\/.+/),
    });
    await openPatient(page, "Helen Brandt");
    await waitForRequestState(page, state);
    await capture(page, `patient-detail-${state}`);
  });

  test(`exercise history, ${state}`, async ({ api, openApp, capture }) => {
    const page = await openApp(await api.signInDemo(CLINICIAN_NAME), {
      before: (newPage) => interceptRequests(newPage, /\/prescriptions\/.+\/logs/),
    });
    await openPatient(page, "Helen Brandt");
    await openFirstExercise(page);
    await waitForRequestState(page, state);
    await capture(page, `exercise-history-${state}`);
  });

  // Only this route opens an exercise that is not already cached.
  test(`exercise detail from its history, ${state}`, async ({ api, openApp, capture }) => {
    const page = await openApp(await api.signInDemo(CLINICIAN_NAME), {
      before: (newPage) => interceptRequests(newPage, /\/exercises(\/[^/]+)?$/),
    });
    await openPatient(page, "Helen Brandt");
    await openFirstExercise(page);
    await expect(page.getByRole("heading", { name: "Every log" })).toBeVisible();
    await page.getByRole("button", { name: /×.*Helen/ }).click();
    await waitForRequestState(page, state);
    await capture(page, `exercise-detail-${state}`);
  });
}

test("patient detail", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo(CLINICIAN_NAME));
  await openPatient(page, "Helen Brandt");
  await expect(page.getByRole("button", { name: "Copy summary" })).toBeVisible();
  await capture(page, "patient-detail-full");
  for (const section of ["Charts", "Sessions", "Journal", "Versions", "Exercises"]) {
    await openTab(page, section);
    await scrollToTop(page.getByRole("tab", { name: section }));
    await capture(page, `patient-detail-${section.toLowerCase()}`);
  }
});

test("patient detail over two years", async ({ api, clock, openApp, capture }) => {
  const { clinician, patient } = await createPairWithLongHistory(api, clock);
  const page = await openApp(clinician);
  await openPatient(page, patient.user.displayName);
  await expect(page.getByRole("button", { name: "Copy summary" })).toBeVisible();
  await capture(page, "patient-detail-two-years");
  await page.getByRole("radio", { name: "All" }).first().click();
  await scrollToTop(page.getByRole("tab", { name: "Charts" }));
  await capture(page, "patient-detail-two-years-charts");
  await openTab(page, "Sessions");
  await scrollToTop(page.getByRole("tab", { name: "Sessions" }));
  await capture(page, "patient-detail-two-years-sessions");
});

test("exercise history", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo(CLINICIAN_NAME));
  await openPatient(page, "Helen Brandt");
  await openFirstExercise(page);
  await expect(page.getByRole("heading", { name: "Every log" })).toBeVisible();
  await capture(page, "exercise-history-full");
  await page.getByRole("img", { name: /^Pain:/ }).click();
  await expect(page.getByRole("heading", { name: "Pain and effort" })).toBeHidden();
  await capture(page, "exercise-history-selected-date");
  await setOffline(page, true);
  await capture(page, "exercise-history-offline");
});

test("exercise history with no logs and a long name", async ({ api, openApp, capture }) => {
  const clinician = await api.createClinician();
  const patient = await api.createPatient({ displayName: LONG_NAME });
  await api.link(clinician, patient);
  await api.assignProgram(clinician, patient);
  const page = await openApp(clinician);
  await openPatient(page, LONG_NAME);
  await openFirstExercise(page);
  await expect(page.getByText("Not logged yet")).toBeVisible();
  await capture(page, "exercise-history-empty");
});

test("session detail for a clinician", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo(CLINICIAN_NAME));
  await openPatient(page, "Marta Silva");
  await openTab(page, "Sessions");
  await page
    .getByRole("button", { name: /of \d+ exercises/ })
    .first()
    .click();
  await expect(page.getByRole("group", { name: /^Highest pain/ })).toBeVisible();
  await capture(page, "session-detail-clinician");
});

test("patient detail with an open alert", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo(CLINICIAN_NAME));
  await openPatient(page, "Marta Silva");
  await expect(page.getByRole("button", { name: "Copy summary" })).toBeVisible();
  await capture(page, "patient-detail-alert");
  await setOffline(page, true);
  await pressButton(page, "Share PDF");
  await capture(page, "patient-detail-offline");
  await pressButton(page, "More actions");
  await capture(page, "patient-detail-menu");
});

test("patient detail with no program and a long name", async ({ api, openApp, capture }) => {
  const clinician = await api.createClinician();
  const link = await api.link(clinician, await api.createPatient({ displayName: LONG_NAME }));
  const page = await openApp(clinician);
  await openPatient(page, LONG_NAME);
  await expect(page.getByText("Nothing to chart yet")).toBeVisible();
  await capture(page, "patient-detail-empty");
  await pressButton(page, "More actions");
  await pressButton(page, "End link");
  await expect(page.getByRole("dialog", { name: "End your link" })).toBeVisible();
  await capture(page, "patient-detail-end-link");
  await pressButton(page, "Cancel");

  await clinician.delete(`/links/${link.id}`);
  await waitForHeading(page, "No longer linked");
  await capture(page, "patient-detail-unlinked");
});

test("an alert with several scores and a long name", async ({ api, openApp, capture }) => {
  const clinician = await api.createClinician();
  const patient = await api.createPatient({ displayName: LONG_NAME });
  await api.link(clinician, patient);
  const startDate = addCalendarDays(getDateInZone(Date.now(), patient.user.timeZone), -1);
  const program = await api.assignProgram(clinician, patient, {
    startDate,
    prescriptions: [{ exercise: "Straight Leg Raise" }, { exercise: "Heel Slide" }],
  });
  await recordSession(patient, program, startDate, [
    { pain: 7, rpe: 8, note: "It caught at the top of every lift, and still ached an hour later." },
    { pain: 10, completed: false, skipReason: "pain" },
  ]);
  const page = await openApp(clinician);
  await openTab(page, "Alerts");
  await expect(page.getByText("Pain 10", { exact: true }).last()).toBeVisible();
  await capture(page, "alerts-long");
});

test("alerts", async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signInDemo(CLINICIAN_NAME));
  await openTab(page, "Alerts");
  await expect(page.getByRole("button", { name: "Acknowledge alert" }).first()).toBeVisible();
  await capture(page, "alerts-full");
  await setOffline(page, true);
  await capture(page, "alerts-offline");
  await setOffline(page, false);
  await openTab(page, "Acknowledged");
  await capture(page, "alerts-acknowledged");
});
