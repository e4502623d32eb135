import { screen, waitFor } from "@testing-library/react-native";

import type { Exercise } from "../../../api/generated";
import { programKeys } from "../../../api/programs";
import { ExerciseDetailScreen } from "../../../screens/exercise/ExerciseDetailScreen";
import { buildUser } from "../../support/builders";
import {
  buildCustomExercise,
  buildExercise,
  buildPrescription,
  buildProgram,
} from "../../support/exerciseBuilders";
import { pressControl } from "../../support/formActions";
import { mockApi } from "../../support/mockApi";
import { mockFigures } from "../../support/mockFigures";
import { renderScreen, setOnline } from "../../support/render";

beforeEach(mockFigures);

describe("for a patient", () => {
  async function renderPrescription() {
    const prescription = buildPrescription({
      holdSeconds: 30,
      bodySide: "left",
      resistance: "Red band",
      note: "Stop at a right angle",
    });
    const program = buildProgram({ precautions: "No kneeling", prescriptions: [prescription] });
    await setOnline(false);
    await renderScreen(ExerciseDetailScreen, {
      params: { programId: program.id, prescriptionId: prescription.id },
      prepareQueryClient: (client) => client.setQueryData(programKeys.detail(program.id), program),
    });
    await screen.findByRole("heading", { name: "Heel Slide" });
  }

  it("shows the prescription and the cues from the cached program", async () => {
    await renderPrescription();

    for (const label of ["Sets: 3", "Repetitions: 10", "Hold: 30 s"]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    for (const text of [
      "Left",
      "Red band",
      "Stop at a right angle",
      "No kneeling",
      "Lie on your back.",
      "Slide it back slowly.",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("loads the program again on Retry", async () => {
    const program = buildProgram();
    mockApi.onGet(`/programs/${program.id}`).replyOnce(500);
    mockApi.onGet(`/programs/${program.id}`).replyOnce(200, program);
    await renderScreen(ExerciseDetailScreen, {
      params: { programId: program.id, prescriptionId: program.prescriptions[0].id },
    });

    await pressControl("Retry");

    expect(await screen.findByLabelText("Sets: 3")).toBeOnTheScreen();
  });

  it("offers neither the other side nor a clinician's actions", async () => {
    await renderPrescription();

    expect(screen.queryByRole("radio")).toBeNull();
    expect(screen.queryByRole("button", { name: "Exercise actions" })).toBeNull();
  });
});

describe("for a clinician", () => {
  async function renderExercise(exercise: Exercise) {
    mockApi.onGet(`/exercises/${exercise.id}`).reply(200, exercise);
    mockApi.onGet("/stars").reply(200, []);
    const result = await renderScreen(ExerciseDetailScreen, {
      user: buildUser({ role: "clinician" }),
      params: { exerciseId: exercise.id },
    });
    await screen.findByRole("heading", { name: exercise.name });
    return result;
  }

  async function openMenu(exercise: Exercise) {
    const result = await renderExercise(exercise);
    await pressControl("Exercise actions");
    return result;
  }

  it("asks for a patient on Add to a program", async () => {
    const { getCurrentRoute } = await renderExercise(buildExercise());

    await pressControl("Add to a program");

    expect(getCurrentRoute()).toEqual({
      name: "AddToProgram",
      params: { exerciseId: "heel-slide" },
    });
  });

  it("does not offer to add an archived exercise", async () => {
    await renderExercise({ ...buildCustomExercise(), archived: true });

    expect(screen.queryByRole("button", { name: "Add to a program" })).toBeNull();
  });

  it("lets a built-in exercise be copied but not edited", async () => {
    const { getCurrentRoute } = await openMenu(buildExercise());
    expect(screen.queryByRole("button", { name: "Edit exercise" })).toBeNull();

    await pressControl(/^Make a copy/);

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({
        name: "ExerciseEditor",
        params: { sourceExerciseId: "heel-slide" },
      }),
    );
  });

  it("archives a custom exercise after confirmation, and leaves", async () => {
    mockApi.onDelete("/exercises/doorway-stretch").reply(204);
    const { getCurrentRoute } = await openMenu(buildCustomExercise());

    await pressControl("Archive exercise");
    await pressControl("Archive");

    await waitFor(() => expect(getCurrentRoute().name).toBe("PreviousScreen"));
    expect(mockApi.history.delete).toHaveLength(1);
  });
});
