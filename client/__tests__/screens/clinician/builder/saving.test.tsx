import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { patientKeys } from "../../../../api/patients";
import { programKeys } from "../../../../api/programs";
import { ProgramBuilderScreen } from "../../../../screens/clinician/builder/ProgramBuilderScreen";
import { buildUser } from "../../../support/builders";
import { buildPatientOverview } from "../../../support/clinicianBuilders";
import { buildProgram } from "../../../support/exerciseBuilders";
import { pressControl } from "../../../support/formActions";
import { buildErrorReply, mockApi } from "../../../support/mockApi";
import { mockFigures } from "../../../support/mockFigures";
import { renderScreen } from "../../../support/render";
import {
  ACTIVE_PROGRAM,
  addExercises,
  listRowNames,
  mockActiveProgram,
  renderBuilder,
  SAVE_LABEL,
  saveProgram,
} from "./renderBuilder";

const getNameField = () => screen.getByLabelText("Name");

async function renderRenamedProgram() {
  const result = await renderBuilder("edit", ACTIVE_PROGRAM);
  await userEvent.paste(getNameField(), "Knee, phase 2");
  return result;
}

it("edits the latest version when the cached one was replaced, as by a recommendation", async () => {
  const programResponse = Promise.withResolvers();
  mockFigures();
  mockApi.onGet("/patients/patient-1/program").reply(() => programResponse.promise);
  const { queryClient } = await renderScreen(ProgramBuilderScreen, {
    user: buildUser({ role: "clinician" }),
    params: { patientId: "patient-1", mode: "edit" },
    prepareQueryClient(client) {
      client.setQueryData(patientKeys.list, [buildPatientOverview()]);
      client.setQueryData(programKeys.active("patient-1"), ACTIVE_PROGRAM, { updatedAt: 1 });
    },
  });
  // The program is the last request still in flight.
  await waitFor(() => expect(queryClient.isFetching()).toBe(1));

  programResponse.resolve([200, { program: { ...ACTIVE_PROGRAM, id: "program-2", version: 2 } }]);
  await pressControl("Sunday", "checkbox");

  expect((await saveProgram()).body.baseVersion).toBe(2);
});

describe("a failed save", () => {
  async function failToSave() {
    await renderRenamedProgram();
    mockApi.onPost().networkErrorOnce();
    await pressControl(SAVE_LABEL);
    await screen.findByText("Couldn't save, retry");
    return JSON.parse(mockApi.history.post[0].data);
  }

  it("is retried with the same input and request id", async () => {
    const failedBody = await failToSave();

    expect((await saveProgram()).body).toEqual(failedBody);
  });

  it("gets a new request id once the program has changed", async () => {
    const failedBody = await failToSave();
    await pressControl("Sunday", "checkbox");

    expect((await saveProgram()).body.id).not.toBe(failedBody.id);
  });
});

describe("a version conflict", () => {
  const [first, ...others] = ACTIVE_PROGRAM.prescriptions;
  const NEXT_VERSION = buildProgram({
    ...ACTIVE_PROGRAM,
    id: "program-2",
    version: 2,
    prescriptions: [{ ...first, reps: 12 }, ...others],
  });

  async function causeConflict(activeProgram: typeof NEXT_VERSION | null) {
    await renderRenamedProgram();
    mockActiveProgram(activeProgram);
    mockApi.onPost().replyOnce(...buildErrorReply(409, "version_conflict"));
    await pressControl(SAVE_LABEL);
    await screen.findByText("This program has changed");
  }

  it("shows what changed and keeps the input", async () => {
    await causeConflict(NEXT_VERSION);
    expect(await screen.findByText("Heel Slide: Reps 10 → 12")).toBeOnTheScreen();

    await pressControl("Keep editing");

    expect(getNameField()).toHaveDisplayValue("Knee, phase 2");
  });

  it("names a changed precaution, which saving would overwrite", async () => {
    await causeConflict({ ...NEXT_VERSION, precautions: "No weight on the left leg" });

    expect(await screen.findByText("Precautions changed")).toBeOnTheScreen();
  });

  it("can be saved on top of the latest version", async () => {
    await causeConflict(NEXT_VERSION);

    expect((await saveProgram("Replace it with mine")).body).toMatchObject({
      baseVersion: 2,
      program: { name: "Knee, phase 2" },
    });
  });

  it("can be resolved by loading the latest version", async () => {
    await causeConflict(NEXT_VERSION);

    await pressControl("Edit the latest version instead");
    await pressControl("Sunday", "checkbox");

    expect((await saveProgram()).body).toMatchObject({
      baseVersion: 2,
      program: { name: ACTIVE_PROGRAM.name },
    });
  });

  it("becomes a new program when the edited one has ended", async () => {
    await causeConflict(null);

    const { url, body } = await saveProgram("Assign mine");

    expect(url).toBe("/patients/patient-1/programs");
    expect(body.program.startDate).not.toBe(ACTIVE_PROGRAM.startDate);
  });
});

describe("the draft", () => {
  const listDraftKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes("programDraft"));

  it("survives a restart of the app", async () => {
    const { unmount } = await renderBuilder("new");
    await userEvent.paste(getNameField(), "Knee");
    await addExercises("Bird Dog");
    await unmount();

    await renderBuilder("new");

    expect(getNameField()).toHaveDisplayValue("Knee");
    expect(listRowNames()).toEqual(["Bird Dog"]);
  });

  it("keeps the base version that it started from", async () => {
    await (await renderRenamedProgram()).unmount();

    await renderBuilder("edit", { ...ACTIVE_PROGRAM, id: "program-2", version: 2 });

    expect((await saveProgram()).body.baseVersion).toBe(1);
  });

  it("says when the program has changed since it was started", async () => {
    await (await renderRenamedProgram()).unmount();

    await renderBuilder("edit", { ...ACTIVE_PROGRAM, id: "program-2", version: 2 });

    expect(screen.getByText(/Helen’s program has changed since/)).toBeOnTheScreen();
  });

  it("can be discarded", async () => {
    await (await renderRenamedProgram()).unmount();
    await renderBuilder("edit", ACTIVE_PROGRAM);

    await pressControl("Discard draft");

    expect(getNameField()).toHaveDisplayValue(ACTIVE_PROGRAM.name);
    expect(await listDraftKeys()).toEqual([]);
  });

  it("is removed by a successful save", async () => {
    await renderRenamedProgram();
    expect(await listDraftKeys()).toHaveLength(1);

    await saveProgram();

    expect(await listDraftKeys()).toEqual([]);
  });

  it("makes leaving ask first when it could not be stored", async () => {
    const { goBack } = await renderBuilder("new");
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk full"));
    await pressControl("Monday", "checkbox");
    await screen.findByText(/couldn’t be kept on the phone/);

    await goBack();

    expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
  });
});
