import { screen } from "@testing-library/react-native";

import { sessionKeys } from "../../api/sessions";
import { SessionDetailScreen } from "../../screens/sessionDetail/SessionDetailScreen";
import { buildUser } from "../support/builders";
import { pressButton } from "../support/formActions";
import { buildLog, buildPage, buildSession } from "../support/historyBuilders";
import { buildErrorReply, mockApi } from "../support/mockApi";
import { renderScreen, setOnline } from "../support/render";

const PARAMS = { patientId: "patient-1", sessionId: "session-2027-03-03" };

async function renderSession(overrides, options = {}) {
  mockApi.onGet("/sessions/session-2027-03-03").reply(200, buildSession("2027-03-03", overrides));
  const harness = await renderScreen(SessionDetailScreen, { params: PARAMS, ...options });
  await screen.findByText(/Knee recovery/);
  return harness;
}

test("shows a clinician each exercise with its scores and note", async () => {
  await renderSession(
    { logs: [buildLog({ note: "Tight at the end" })] },
    { user: buildUser({ role: "clinician" }) },
  );

  expect(screen.getByLabelText(/^Heel Slide, .*Done, Pain 2 · Effort 4$/)).toBeOnTheScreen();
  expect(screen.getByText("Tight at the end")).toBeOnTheScreen();
});

test("totals the highest pain and the mean of the efforts that were given", async () => {
  const logs = [
    buildLog({ pain: 8, rpe: 3 }),
    buildLog({ id: "log-2", pain: 1, rpe: 6 }),
    buildLog({ id: "log-3", pain: null, rpe: null }),
  ];
  await renderSession({ exerciseCount: 3, logs });

  expect(screen.getByLabelText("Highest pain: 8")).toBeOnTheScreen();
  expect(screen.getByLabelText("Average effort: 4.5")).toBeOnTheScreen();
});

test("gives the reason for a skipped exercise", async () => {
  await renderSession({ logs: [buildLog({ completed: false, skipReason: "too_hard" })] });

  expect(screen.getByLabelText(/Skipped · Too hard/)).toBeOnTheScreen();
});

test("says why a short session does not count", async () => {
  await renderSession({ status: "partial", exerciseCount: 4 });

  expect(screen.getByText(/Fewer than half of the exercises/)).toBeOnTheScreen();
  expect(screen.getByText("3 more exercises were not started.")).toBeOnTheScreen();
});

test("opens a session from the cached history while offline", async () => {
  await setOnline(false);
  await renderScreen(SessionDetailScreen, {
    params: PARAMS,
    prepareQueryClient: (queryClient) =>
      queryClient.setQueryData(sessionKeys.history("patient-1"), {
        pages: [buildPage([buildSession("2027-03-03")])],
        pageParams: [null],
      }),
  });

  expect(await screen.findByLabelText(/^Heel Slide/)).toBeOnTheScreen();
});

test("gives a clinician the start time in the patient's time zone", async () => {
  mockApi
    .onGet("/patients/patient-1")
    .reply(200, { id: "patient-1", displayName: "Helen Brandt", timeZone: "Asia/Tokyo" });
  await renderSession({}, { user: buildUser({ role: "clinician" }) });

  expect(await screen.findByText(/^Started 18:00/)).toBeOnTheScreen();
});

test("gives a long duration in hours and minutes", async () => {
  await renderSession({ endedAt: "2027-03-03T14:12:00Z" });

  expect(screen.getByText(/5\sh 12\smin$/)).toBeOnTheScreen();
});

test("calls the remaining exercises of a session in progress still to do", async () => {
  await renderSession({ status: "in_progress", endedAt: null, exerciseCount: 4 });

  expect(screen.getByText("3 exercises are still to do.")).toBeOnTheScreen();
});

test("leads from a session in progress without logs to Today", async () => {
  const { getCurrentRoute } = await renderSession({
    status: "in_progress",
    endedAt: null,
    logs: [],
  });

  await pressButton("Go to Today");

  expect(getCurrentRoute().params).toEqual({ screen: "Today" });
});

test("loads again after a failure", async () => {
  mockApi.onGet("/sessions/session-2027-03-03").reply(...buildErrorReply(500, "internal_error"));
  await renderScreen(SessionDetailScreen, { params: PARAMS });
  await screen.findByText("Couldn’t load this");

  mockApi.onGet("/sessions/session-2027-03-03").reply(200, buildSession("2027-03-03"));
  await pressButton("Retry");

  expect(
    await screen.findByText("1 of 1 exercise done", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test("offers no retry for a session that the clinician can no longer read", async () => {
  mockApi.onGet("/sessions/session-2027-03-03").reply(...buildErrorReply(404, "not_found"));
  await renderScreen(SessionDetailScreen, {
    params: PARAMS,
    user: buildUser({ role: "clinician" }),
  });

  expect(await screen.findByText("Your link with this patient has ended.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});
