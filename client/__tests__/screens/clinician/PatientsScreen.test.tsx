import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { PatientsScreen } from "../../../screens/clinician/patients/PatientsScreen";
import { buildPatientOverview, SUNDAY_NOON } from "../../support/clinicianBuilders";
import { mockApi } from "../../support/mockApi";
import { renderClinicianScreen } from "../../support/renderClinicianScreen";

const INVITE = { code: "K7M2QX", createdAt: SUNDAY_NOON, expiresAt: "2027-03-14T12:00:00Z" };
const PATIENTS = [
  buildPatientOverview(),
  buildPatientOverview({ id: "patient-2", displayName: "José Müller" }, ["2027-03-01"]),
];

function renderPatients(patients = PATIENTS, invites: object[] = []) {
  mockApi.onGet("/patients").reply(200, patients);
  mockApi.onGet("/invites").reply(200, invites);
  return renderClinicianScreen(PatientsScreen);
}

test("a row states the reason, the latest pain and 7-day adherence", async () => {
  await renderPatients();
  expect(
    await screen.findByRole("button", {
      name: /José Müller No session for 6 days Latest pain 2 7-day adherence 33%/,
    }),
  ).toBeOnTheScreen();
});

test("a row opens the patient", async () => {
  const { getCurrentRoute } = await renderPatients();
  await userEvent.press(await screen.findByRole("button", { name: /Helen Brandt/ }));
  expect(getCurrentRoute()).toEqual({ name: "PatientDetail", params: { patientId: "patient-1" } });
});

test("search ignores case and accents", async () => {
  await renderPatients();
  await screen.findByText("Helen Brandt");
  await fireEvent.changeText(screen.getByLabelText("Search patients"), " MULLER ");
  expect(screen.getByText("José Müller")).toBeOnTheScreen();
  expect(screen.queryByText("Helen Brandt")).not.toBeOnTheScreen();
});

test("the Needs attention filter hides patients who are on track", async () => {
  await renderPatients();
  await userEvent.press(await screen.findByRole("radio", { name: "Needs attention 1" }));
  expect(screen.queryByText("Helen Brandt")).not.toBeOnTheScreen();
});

test("only the first rows of 500 patients are rendered", async () => {
  await renderPatients(
    Array.from({ length: 500 }, (_, index) => buildPatientOverview({ id: `patient-${index}` })),
  );
  expect((await screen.findAllByText("Helen Brandt")).length).toBeLessThan(50);
});

test("the empty state creates an invite and opens its code", async () => {
  mockApi.onPost("/invites").reply(201, INVITE);
  const { getCurrentRoute } = await renderPatients([]);
  await screen.findByRole("heading", { name: "Invite your first patient" });
  await userEvent.press(screen.getByRole("button", { name: "Invite patient" }));
  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: "InvitePatient", params: { code: "K7M2QX" } }),
  );
});

test("a failed invite is reported", async () => {
  mockApi.onPost("/invites").networkError();
  await renderPatients();
  await userEvent.press(screen.getByRole("button", { name: "Invite patient" }));
  expect(await screen.findByText("Couldn’t create an invite, retry")).toBeOnTheScreen();
});

test("a successful retry removes the invite's error", async () => {
  mockApi.onPost("/invites").networkErrorOnce();
  mockApi.onPost("/invites").reply(201, INVITE);
  const { getCurrentRoute } = await renderPatients();
  await userEvent.press(screen.getByRole("button", { name: "Invite patient" }));
  await screen.findByText("Couldn’t create an invite, retry");

  await userEvent.press(screen.getByRole("button", { name: "Invite patient" }));

  await waitFor(() => expect(getCurrentRoute().name).toBe("InvitePatient"));
  expect(screen.queryByText("Couldn’t create an invite, retry")).not.toBeOnTheScreen();
});

test("a revoked invite leaves the list", async () => {
  mockApi.onDelete("/invites/K7M2QX").reply(204);
  await renderPatients(PATIENTS, [INVITE]);
  await userEvent.press(await screen.findByRole("button", { name: "Revoke invite K7M2QX" }));
  await userEvent.press(screen.getByRole("button", { name: "Revoke invite" }));
  await screen.findByText("Invite revoked");
  await waitFor(() => expect(screen.queryByText("K7M2QX")).not.toBeOnTheScreen());
});
