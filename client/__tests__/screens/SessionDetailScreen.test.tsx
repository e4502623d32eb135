import { screen } from "@testing-library/react-native";

import { sessionKeys } from "../../api/sessions";
import { SessionDetailScreen } from "../../screens/sessionDetail/SessionDetailScreen";
import { buildUser } from "../support/builders";
import { buildLog, buildPage, buildSession } from "../support/historyBuilders";
import { mockApi } from "../support/mockApi";
import { renderScreen, setOnline } from "../support/render";

const PARAMS = { patientId: "patient-1", sessionId: "session-2027-03-03" };

async function renderSession(overrides, options = {}) {
  mockApi.onGet("/sessions/session-2027-03-03").reply(200, buildSession("2027-03-03", overrides));
  await renderScreen(SessionDetailScreen, { params: PARAMS, ...options });
  await screen.findByText(/Knee recovery/);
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
