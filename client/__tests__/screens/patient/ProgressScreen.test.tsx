import { act, fireEvent, screen } from "@testing-library/react-native";

import { useQueue } from "../../../hooks/useQueue";
import { ProgressScreen } from "../../../screens/patient/progress/ProgressScreen";
import { buildFacts, buildFinishedSessionWrite, buildSchedule } from "../../support/adherenceFacts";
import { buildPage, buildSession } from "../../support/historyBuilders";
import { mockApi } from "../../support/mockApi";
import { renderScreen, setOnline } from "../../support/render";
import { resumeAppAt, startTestsAt } from "../../support/systemTime";

// A Friday.
startTestsAt("2027-03-05T12:00:00Z");

function mockProgress(sessionDates, schedules?) {
  mockApi.onGet("/patients/patient-1/progress").reply(200, buildFacts(sessionDates, schedules));
  mockApi
    .onGet(/\/patients\/patient-1\/sessions/)
    .reply(200, buildPage(sessionDates.map((date) => buildSession(date))));
}

test("shows the streak and both adherence windows", async () => {
  mockProgress(["2027-03-01", "2027-03-03"], [buildSchedule({ effectiveFrom: "2027-02-24" })]);
  await renderScreen(ProgressScreen);

  expect(await screen.findByLabelText("2-day streak")).toBeOnTheScreen();
  expect(screen.getByLabelText("7-day adherence: 67%")).toBeOnTheScreen();
  expect(screen.getByLabelText("28-day adherence: 50%")).toBeOnTheScreen();
});

test("shows no percentage before the first exercise day has ended", async () => {
  mockProgress([], [buildSchedule({ effectiveFrom: "2027-03-05" })]);
  await renderScreen(ProgressScreen);

  expect(await screen.findByLabelText("7-day adherence: no exercise days yet")).toBeOnTheScreen();
  expect(screen.queryByText("0%")).toBeNull();
});

test("shows sessions done out of prescribed for a twice-daily program", async () => {
  mockProgress(["2027-03-01", "2027-03-03"], [buildSchedule({ sessionsPerDay: 2 })]);
  await renderScreen(ProgressScreen);

  expect(await screen.findByText("2 of 4 sessions done in the last 7 days")).toBeOnTheScreen();
});

test("ends the streak when the app resumes after a missed day", async () => {
  mockProgress(["2027-03-01", "2027-03-03"]);
  await renderScreen(ProgressScreen);
  await screen.findByLabelText("2-day streak");

  await resumeAppAt("2027-03-06T07:00:00Z");

  expect(screen.getByLabelText("0-day streak")).toBeOnTheScreen();
  expect(screen.getByLabelText("Friday 5 March 2027: Missed")).toBeOnTheScreen();
});

test("counts and lists a session that is only on the phone", async () => {
  let queue;
  mockProgress(["2027-03-01", "2027-03-03"]);
  await renderScreen(function ScreenWithQueue() {
    queue = useQueue();
    return <ProgressScreen />;
  });
  await screen.findByLabelText("2-day streak");

  mockApi.onPut().networkError();
  await setOnline(false);
  await act(() => queue.enqueue(buildFinishedSessionWrite("2027-03-05")));

  expect(await screen.findByLabelText("3-day streak")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Today.*Saved on this phone/ })).toBeOnTheScreen();
});

test("pages the calendar back to the first program and no further", async () => {
  mockProgress(["2027-02-01"], [buildSchedule({ effectiveFrom: "2027-02-01" })]);
  await renderScreen(ProgressScreen);

  await fireEvent.press(await screen.findByRole("button", { name: "Earlier weeks" }));

  expect(screen.getByLabelText("Monday 1 February 2027: Done")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Earlier weeks" })).toBeDisabled();
});

test("includes earlier scores and program changes in a longer chart range", async () => {
  mockProgress(
    ["2027-01-04", "2027-03-03"],
    [
      buildSchedule({ effectiveFrom: "2027-01-04", effectiveTo: "2027-01-19" }),
      buildSchedule({ effectiveFrom: "2027-01-20", version: 2 }),
    ],
  );
  await renderScreen(ProgressScreen);
  const rangeChip = await screen.findByRole("radio", { name: "3 months" });
  expect(screen.queryByLabelText(/Program updated/)).toBeNull();

  await fireEvent.press(rangeChip);

  expect(screen.getByLabelText(/4 Jan.*Program updated.*20 Jan/)).toBeOnTheScreen();
});

test("opens a session from the history", async () => {
  mockProgress(["2027-03-03"]);
  const { getCurrentRoute } = await renderScreen(ProgressScreen);

  await fireEvent.press(
    await screen.findByRole("button", { name: /^Wed 3 Mar 1 of 1 exercise · 21\smin Pain 2/ }),
  );

  expect(getCurrentRoute()).toEqual({
    name: "SessionDetail",
    params: { patientId: "patient-1", sessionId: "session-2027-03-03" },
  });
});

test("explains what will appear before the first program", async () => {
  mockProgress([], []);
  await renderScreen(ProgressScreen);

  expect(
    await screen.findByRole("heading", { name: "Your progress starts here" }),
  ).toBeOnTheScreen();
});

test("loads again after a failure", async () => {
  await renderScreen(ProgressScreen);
  const retryButton = await screen.findByRole("button", { name: "Retry" });

  mockProgress(["2027-03-03"]);
  await fireEvent.press(retryButton);

  expect(await screen.findByLabelText("1-day streak")).toBeOnTheScreen();
});

test("warns above the cached numbers when a refresh fails", async () => {
  mockProgress(["2027-03-03"]);
  const { queryClient } = await renderScreen(ProgressScreen);
  await screen.findByLabelText("1-day streak");

  mockApi.onGet("/patients/patient-1/progress").networkError();
  await act(() => queryClient.refetchQueries());

  expect(await screen.findByText(/Couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByLabelText("1-day streak")).toBeOnTheScreen();
});

test("names the range when all scores are older than it", async () => {
  mockProgress(["2027-01-04"], [buildSchedule({ effectiveFrom: "2027-01-04" })]);
  await renderScreen(ProgressScreen);

  expect(await screen.findByText("No scores in the last 4 weeks.")).toBeOnTheScreen();
});
