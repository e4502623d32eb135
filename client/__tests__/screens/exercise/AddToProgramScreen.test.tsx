import { fireEvent, screen } from "@testing-library/react-native";

import { AddToProgramScreen } from "../../../screens/exercise/AddToProgramScreen";
import { buildPatientOverview } from "../../support/clinicianBuilders";
import { pressControl } from "../../support/formActions";
import { mockApi } from "../../support/mockApi";
import { renderClinicianScreen } from "../../support/renderClinicianScreen";

const PATIENTS = [
  buildPatientOverview(),
  buildPatientOverview({ id: "patient-2", displayName: "Arun Mehta", program: null }),
];

function renderPatients(patients = PATIENTS) {
  mockApi.onGet("/patients").reply(200, patients);
  return renderClinicianScreen(AddToProgramScreen, { params: { exerciseId: "heel-slide" } });
}

it.each([
  ["the program of a patient who has one", /Helen Brandt/, "patient-1", "edit"],
  ["a new program for a patient who has none", /Arun Mehta/, "patient-2", "new"],
])("opens %s", async (_, name, patientId, mode) => {
  const { getCurrentRoute } = await renderPatients();

  await pressControl(name);

  expect(getCurrentRoute()).toEqual({
    name: "ProgramBuilder",
    params: { patientId, mode, addedExerciseId: "heel-slide" },
  });
});

it("narrows the list to the search text", async () => {
  await renderPatients();

  await fireEvent.changeText(await screen.findByLabelText("Search patients"), "arun");

  expect(screen.getByText("Arun Mehta")).toBeOnTheScreen();
  expect(screen.queryByText("Helen Brandt")).toBeNull();
});

it("leads a clinician without patients to the Patients tab", async () => {
  const { getCurrentRoute } = await renderPatients([]);

  await pressControl("Go to Patients");

  expect(getCurrentRoute()).toEqual({ name: "ClinicianTabs", params: { screen: "Patients" } });
});
