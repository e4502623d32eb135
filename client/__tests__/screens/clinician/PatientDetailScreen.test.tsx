import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import type { ComponentProps } from "react";

import { patientKeys } from "../../../api/patients";
import { progressKeys } from "../../../api/progress";
import { TAB_ROLE } from "../../../constants/accessibility";
import { ClinicianEventListener } from "../../../screens/clinician/ClinicianEventListener";
import { PatientDetailScreen } from "../../../screens/clinician/patientDetail/PatientDetailScreen";
import {
  buildAlert,
  buildPatientOverview,
  buildRecommendation,
} from "../../support/clinicianBuilders";
import { pressControl } from "../../support/formActions";
import {
  buildLog,
  buildJournalEntry,
  buildPage,
  buildSession,
} from "../../support/historyBuilders";
import { buildPrescription, buildProgram } from "../../support/exerciseBuilders";
import { buildErrorReply, mockApi } from "../../support/mockApi";
import { mockFigures } from "../../support/mockFigures";
import { setOnline } from "../../support/render";
import { renderClinicianScreen } from "../../support/renderClinicianScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ regionCode: "US" }],
  getCalendars: () => [{ timeZone: "UTC" }],
}));

const PATIENT_PATH = "/patients/patient-1";
const ROUTE_OPTIONS = { params: { patientId: "patient-1" } };
const PROGRAMS = [
  buildProgram({ id: "program-2", version: 2, prescriptions: [buildPrescription({ reps: 12 })] }),
  buildProgram({ status: "archived", prescriptions: [buildPrescription()] }),
];

function ScreenWithListener(props: ComponentProps<typeof PatientDetailScreen>) {
  return (
    <>
      <ClinicianEventListener />
      <PatientDetailScreen {...props} />
    </>
  );
}

function renderPatient({
  patient = buildPatientOverview(),
  recommendations = [] as object[],
  alertsStatus = 200,
} = {}) {
  mockFigures();
  mockApi.onGet(PATIENT_PATH).reply(200, patient);
  mockApi.onGet(`${PATIENT_PATH}/progress`).reply(200, patient.recentProgress);
  mockApi.onGet(`${PATIENT_PATH}/programs`).reply(200, buildPage(PROGRAMS));
  mockApi.onGet(`${PATIENT_PATH}/journal`).reply(200, buildPage([buildJournalEntry()]));
  mockApi.onGet(`${PATIENT_PATH}/recommendations`).reply(() => [200, recommendations]);
  mockApi
    .onGet(`${PATIENT_PATH}/sessions`)
    .reply(({ params, url }) => [
      200,
      params?.cursor || url?.includes("cursor")
        ? buildPage([
            buildSession("2027-03-01", { logs: [buildLog({ note: "From the second page" })] }),
          ])
        : buildPage(
            [buildSession("2027-03-05", { logs: [buildLog({ note: "Easier today" })] })],
            "page-2",
          ),
    ]);
  mockApi.onGet("/alerts").reply(alertsStatus, []);
  return renderClinicianScreen(ScreenWithListener, ROUTE_OPTIONS);
}

test("the copied summary includes notes from every page inside its window", async () => {
  await renderPatient();
  await screen.findByText(/3 notes/);
  await pressControl("Copy summary");
  await screen.findByText("Summary copied");
  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringContaining("- 1 Mar, Heel Slide: From the second page"),
  );
});

test.each([
  ["Edit program", "edit", buildPatientOverview()],
  ["Assign program", "new", buildPatientOverview({ program: null })],
])("%s opens the builder in %s mode", async (name, mode, patient) => {
  const { getCurrentRoute } = await renderPatient({ patient });
  await pressControl(name);
  expect(getCurrentRoute()).toEqual({
    name: "ProgramBuilder",
    params: { patientId: "patient-1", mode },
  });
});

test.each([
  ["Sessions", "Easier today"],
  ["Journal", "Stiff after the walk"],
  ["Versions", "Heel Slide: Reps 10 → 12"],
  ["Exercises", "3 × 12"],
])('the %s section shows "%s"', async (name, expectedText) => {
  await renderPatient();
  await userEvent.press(await screen.findByRole(TAB_ROLE, { name }));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a patient with no program and no score has no summary", async () => {
  const recentProgress = { ...buildPatientOverview({}, []).recentProgress, schedules: [] };
  await renderPatient({
    patient: buildPatientOverview({ program: null, latestPain: null, recentProgress }),
  });

  await screen.findByRole("heading", { name: "Nothing to chart yet" });

  expect(screen.queryByRole("button", { name: "Copy summary" })).not.toBeOnTheScreen();
});

test("one Retry reloads every part that failed", async () => {
  mockApi.onGet(`${PATIENT_PATH}/progress`).replyOnce(503);
  mockApi.onGet(`${PATIENT_PATH}/recommendations`).replyOnce(503);
  await renderPatient({ recommendations: [buildRecommendation()] });
  await screen.findByRole("heading", { name: "Couldn’t load this" });

  await pressControl("Retry");

  expect(await screen.findByText("Consider increasing reps to 12")).toBeOnTheScreen();
});

test("an open alert is shown even when the list of alerts fails to load", async () => {
  const openAlert = { pain: 8, exerciseName: "Mini Squat", loggedAt: "2027-03-07T11:48:00Z" };
  await renderPatient({ patient: buildPatientOverview({ openAlert }), alertsStatus: 503 });

  await screen.findByRole("button", { name: "Retry" });

  expect(screen.getByText("Pain 8 on Mini Squat · 12 min ago")).toBeOnTheScreen();
});

test("alert:new updates the latest pain on the open screen", async () => {
  const { socket } = await renderPatient();
  await screen.findByLabelText("Pain: 2");
  const alert = buildAlert();
  mockApi.onGet("/alerts").reply(200, [alert]);
  mockApi
    .onGet(PATIENT_PATH)
    .reply(200, buildPatientOverview({ latestPain: { pain: 8, loggedAt: alert.loggedAt } }));

  await socket.emit({ type: "alert:new", alertId: alert.id });

  expect(await screen.findByLabelText("Pain: 8")).toBeOnTheScreen();
});

test("a recommendation shows its rule, scores and basis", async () => {
  await renderPatient({ recommendations: [buildRecommendation()] });
  await screen.findByRole("heading", { name: "Consider increasing reps to 12" });
  for (const text of [
    /in each of the last 3 logs/,
    /Pain 3, 2, 1 · effort 4, 4, 4/,
    /Silbernagel.*not these exact thresholds/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ["Apply", "apply", "Heel Slide is now 3 × 12"],
  ["Dismiss", "dismiss", "Suggestion dismissed"],
])("%s closes the recommendation", async (label, action, expectedToast) => {
  const recommendations = [buildRecommendation()];
  mockApi.onPost(`/recommendations/recommendation-1/${action}`).reply(() => {
    recommendations.pop();
    return [204];
  });
  await renderPatient({ recommendations });
  await pressControl(`${label} suggestion for Heel Slide`);
  await screen.findByText(expectedToast);
  await waitFor(() =>
    expect(screen.queryByText("Consider increasing reps to 12")).not.toBeOnTheScreen(),
  );
});

test("a suggestion to reduce is never collapsed behind a progression", async () => {
  const reduction = buildRecommendation({
    id: "recommendation-2",
    kind: "regress",
    text: "Consider reducing sets to 2",
  });
  await renderPatient({ recommendations: [buildRecommendation(), reduction] });
  expect(await screen.findByText("Consider reducing sets to 2")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Show 1 more suggestion" })).toBeOnTheScreen();
});

test("retrying a failed PDF repeats the request with the same message id", async () => {
  mockApi.onPost("/programs/program-1/pdf").networkErrorOnce();
  mockApi.onPost("/programs/program-1/pdf").reply(200, {});
  await renderPatient();
  await pressControl("Share PDF");
  await pressControl("Retry");
  await screen.findByText("PDF sent to Helen Brandt");
  const [firstBody, secondBody] = mockApi.history.post.map(({ data }) => JSON.parse(data));
  expect(firstBody).toEqual({ id: expect.any(String), paperSize: "letter" });
  expect(secondBody).toEqual(firstBody);
});

test("End link asks first, then leaves the screen and removes the cached records", async () => {
  mockApi.onDelete("/links/link-1").reply(204);
  const { getCurrentRoute, queryClient } = await renderPatient();
  await pressControl("More actions");
  await pressControl("End link");
  await screen.findByRole("heading", { name: "End your link with Helen Brandt?" });
  expect(mockApi.history.delete).toHaveLength(0);
  mockApi.onGet(/patient-1/).reply(...buildErrorReply(404, "not_found"));
  await pressControl("End link");
  await waitFor(() => expect(getCurrentRoute().name).toBe("PreviousScreen"));
  expect(queryClient.getQueryData(["journal", "patient-1"])).toBeUndefined();
});

test("the cached calendar marks no day after its fetch as missed", async () => {
  const patient = buildPatientOverview({}, ["2027-03-01"]);
  await setOnline(false);
  await renderClinicianScreen(PatientDetailScreen, {
    ...ROUTE_OPTIONS,
    prepareQueryClient(queryClient) {
      queryClient.setQueryData(patientKeys.list, [patient]);
      queryClient.setQueryData(progressKeys.detail(patient.id), patient.recentProgress, {
        updatedAt: Date.parse("2027-03-02T09:00:00Z"),
      });
    },
  });
  expect(await screen.findByLabelText("Monday 1 March 2027: Done")).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/: Missed$/)).toEqual([]);
});
