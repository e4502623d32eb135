import { screen } from "@testing-library/react-native";

import { ProgramBuilderScreen } from "../../../screens/clinician/builder/ProgramBuilderScreen";
import { ExerciseHistoryScreen } from "../../../screens/clinician/exerciseHistory/ExerciseHistoryScreen";
import { PatientDetailScreen } from "../../../screens/clinician/patientDetail/PatientDetailScreen";
import { pressControl } from "../../support/formActions";
import { buildErrorReply, mockApi } from "../../support/mockApi";
import { renderClinicianScreen } from "../../support/renderClinicianScreen";

test.each([
  ["Patient detail", PatientDetailScreen, {}],
  ["Exercise history", ExerciseHistoryScreen, { prescriptionKey: "key-1", exerciseName: "Squat" }],
  ["the builder", ProgramBuilderScreen, { mode: "edit" }],
])("%s leads back to the list once the link has ended", async (_name, component, params) => {
  mockApi.onGet().reply(...buildErrorReply(404, "not_found"));
  const { getCurrentRoute } = await renderClinicianScreen(component, {
    params: { patientId: "patient-1", ...params },
  });
  await screen.findByRole("heading", { name: "No longer linked" });

  await pressControl("Back to patients");

  expect(getCurrentRoute()).toEqual({ name: "ClinicianTabs", params: { screen: "Patients" } });
});
