import { screen, waitFor } from "@testing-library/react-native";

import type { Program } from "../../../../api/generated";
import { ProgramBuilderScreen } from "../../../../screens/clinician/builder/ProgramBuilderScreen";
import { buildUser } from "../../../support/builders";
import { buildExercise, buildPrescription, buildProgram } from "../../../support/exerciseBuilders";
import { pressControl } from "../../../support/formActions";
import { mockApi } from "../../../support/mockApi";
import { mockFigures } from "../../../support/mockFigures";
import { buildPatientOverview } from "../../../support/clinicianBuilders";
import { renderScreen } from "../../../support/render";

export const SAVE_LABEL = "Save and assign to Helen";

const EXERCISES = [
  buildExercise({ name: "Heel Slide" }),
  buildExercise({ name: "Glute Bridge", defaultDose: { sets: 2, reps: 12, holdSeconds: 5 } }),
  buildExercise({ name: "Bird Dog" }),
];

export const ACTIVE_PROGRAM = buildProgram({
  startDate: "2020-01-06",
  precautions: "No kneeling",
  prescriptions: EXERCISES.map((exercise) => buildPrescription({ exercise, note: "Go gently" })),
});

export function mockActiveProgram(program: Program | null) {
  mockApi.onGet("/patients/patient-1/program").reply(200, { program });
}

export async function renderBuilder(
  mode: "new" | "edit",
  activeProgram: Program | null = null,
  addedExerciseId?: string,
) {
  mockFigures();
  mockActiveProgram(activeProgram);
  mockApi
    .onGet("/patients/patient-1")
    .reply(200, buildPatientOverview({ id: "patient-1", displayName: "Helen Brandt" }));
  mockApi.onGet("/exercises").reply(200, EXERCISES);
  for (const exercise of EXERCISES) mockApi.onGet(`/exercises/${exercise.id}`).reply(200, exercise);
  mockApi.onGet("/stars").reply(200, []);
  const result = await renderScreen(ProgramBuilderScreen, {
    user: buildUser({ role: "clinician" }),
    params: { patientId: "patient-1", mode, addedExerciseId },
  });
  await screen.findByRole("button", { name: SAVE_LABEL });
  return result;
}

export async function addExercises(...names: string[]) {
  await pressControl("Add exercises");
  for (const name of names) await pressControl(name, "checkbox");
  await pressControl(/^Add \d+ exercises?$/);
}

export function listRowNames() {
  return screen
    .queryAllByRole("button", { name: /^Reorder / })
    .map((handle) => handle.props.accessibilityLabel.replace("Reorder ", ""));
}

/** Presses `buttonName`, lets the save succeed, and returns the request. */
export async function saveProgram(buttonName = SAVE_LABEL) {
  const requestCount = mockApi.history.post.length;
  mockApi.onPost().replyOnce(200, buildProgram({ id: "program-saved" }));
  await pressControl(buttonName);
  await waitFor(() => expect(screen.queryByRole("button", { name: SAVE_LABEL })).toBeNull());
  const { url, data } = mockApi.history.post[requestCount];
  return { url, body: JSON.parse(data) };
}
