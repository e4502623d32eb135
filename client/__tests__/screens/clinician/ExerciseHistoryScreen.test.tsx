import { screen } from "@testing-library/react-native";

import type { ExerciseLog, Program } from "../../../api/generated";
import { ExerciseHistoryScreen } from "../../../screens/clinician/exerciseHistory/ExerciseHistoryScreen";
import { buildPatientOverview } from "../../support/clinicianBuilders";
import { buildPrescription, buildProgram } from "../../support/exerciseBuilders";
import { pressControl } from "../../support/formActions";
import { buildLog, buildPage } from "../../support/historyBuilders";
import { mockApi } from "../../support/mockApi";
import { mockFigures } from "../../support/mockFigures";
import { renderClinicianScreen } from "../../support/renderClinicianScreen";

function renderHistory(logs: ExerciseLog[], programs: Program[] = []) {
  mockFigures();
  mockApi.onGet("/patients/patient-1/programs").reply(200, buildPage(programs));
  mockApi.onGet("/patients/patient-1").reply(200, buildPatientOverview());
  mockApi.onGet("/patients/patient-1/prescriptions/key-1/logs").reply(200, buildPage(logs));
  return renderClinicianScreen(ExerciseHistoryScreen, {
    params: { patientId: "patient-1", prescriptionKey: "key-1", exerciseName: "Heel Slide" },
  });
}

test.each([
  ["active", "Prescribed to Helen"],
  ["archived", "No longer prescribed to Helen"],
] as const)('the dose of an %s program is labelled "%s"', async (status, expectedText) => {
  const prescriptions = [buildPrescription({ prescriptionKey: "key-1", reps: 12 })];
  await renderHistory([], [buildProgram({ status, prescriptions })]);
  expect(
    await screen.findByRole("button", { name: new RegExp(`3 × 12 ${expectedText}`) }),
  ).toBeOnTheScreen();
});

test("the chart marks a change of dose", async () => {
  await renderHistory([
    buildLog({ reps: 12, loggedAt: "2027-03-05T09:00:00Z" }),
    buildLog({ id: "log-0", loggedAt: "2027-03-03T09:00:00Z" }),
  ]);
  expect(await screen.findByRole("img", { name: /To 3 × 12 on 5 Mar/ })).toBeOnTheScreen();
});

test("a skipped log shows its reason and note", async () => {
  await renderHistory([
    buildLog({ completed: false, skipReason: "too_hard", note: "Knee gave way" }),
  ]);
  expect(await screen.findByText(/^Skipped · Too hard/)).toBeOnTheScreen();
  expect(screen.getByText("Knee gave way")).toBeOnTheScreen();
});

test("a log opens its session", async () => {
  const { getCurrentRoute } = await renderHistory([buildLog({ sessionId: "session-7", pain: 6 })]);

  await pressControl(/Pain 6/);

  expect(getCurrentRoute()).toEqual({
    name: "SessionDetail",
    params: { patientId: "patient-1", sessionId: "session-7" },
  });
});

test("an exercise with no logs says so", async () => {
  await renderHistory([]);
  expect(await screen.findByRole("heading", { name: "Not logged yet" })).toBeOnTheScreen();
});
