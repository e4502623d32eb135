import { screen, userEvent } from "@testing-library/react-native";

import type { Alert } from "../../../api/generated";
import { TAB_ROLE } from "../../../constants/accessibility";
import { AlertsScreen } from "../../../screens/clinician/alerts/AlertsScreen";
import { ClinicianEventListener } from "../../../screens/clinician/ClinicianEventListener";
import { buildAlert, buildPatientOverview, SUNDAY_NOON } from "../../support/clinicianBuilders";
import { buildPage } from "../../support/historyBuilders";
import { buildErrorReply, mockApi } from "../../support/mockApi";
import { renderClinicianScreen } from "../../support/renderClinicianScreen";

const ACKNOWLEDGE_LABEL = "Acknowledge alert for Helen Brandt";

let openAlerts: Alert[];

function renderAlerts(initialAlerts = [buildAlert()]) {
  openAlerts = initialAlerts;
  mockApi.onGet("/alerts").reply(() => [200, openAlerts]);
  mockApi
    .onGet("/alerts/acknowledged")
    .reply(
      200,
      buildPage([
        buildAlert({ id: "alert-0", status: "acknowledged", acknowledgedAt: SUNDAY_NOON }),
      ]),
    );
  mockApi.onGet("/patients").reply(200, [buildPatientOverview()]);
  return renderClinicianScreen(
    <>
      <ClinicianEventListener />
      <AlertsScreen />
    </>,
  );
}

test("an alert shows the patient, exercise, score, time and note", async () => {
  await renderAlerts();
  for (const text of [
    "Helen Brandt",
    "Mini Squat",
    "Pain 8",
    "Today, 11:48",
    "Sharp on the way down",
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("a late alert shows when it was logged and when it arrived", async () => {
  await renderAlerts([buildAlert({ loggedAt: "2027-03-06T18:00:00Z" })]);
  expect(await screen.findByText("High pain · 18 h ago")).toBeOnTheScreen();
  expect(screen.getByText(/Arrived: Today, 11:48/)).toBeOnTheScreen();
});

test("Acknowledge names the revision on screen and closes the alert", async () => {
  mockApi.onPost("/alerts/alert-1/acknowledge", { revision: 3 }).reply(() => {
    openAlerts = [];
    return [204];
  });
  await renderAlerts([buildAlert({ revision: 3 })]);
  await userEvent.press(await screen.findByRole("button", { name: ACKNOWLEDGE_LABEL }));
  expect(await screen.findByRole("heading", { name: "No open alerts" })).toBeOnTheScreen();
});

test("a score that arrived meanwhile keeps the alert open and is shown", async () => {
  mockApi.onPost("/alerts/alert-1/acknowledge").reply(...buildErrorReply(409, "revision_conflict"));
  await renderAlerts();
  const button = await screen.findByRole("button", { name: ACKNOWLEDGE_LABEL });
  openAlerts = [buildAlert({ revision: 2, scores: [{ ...buildAlert().scores[0]!, pain: 9 }] })];
  await userEvent.press(button);
  expect(await screen.findByText(/A new score just arrived/)).toBeOnTheScreen();
  expect(await screen.findByText("Pain 9")).toBeOnTheScreen();
});

test.each([
  ["Edit program", { name: "ProgramBuilder", params: { patientId: "patient-1", mode: "edit" } }],
  ["Message", { name: "Thread", params: { conversationId: "link-1" } }],
])("%s opens its screen for the alert's patient", async (name, expectedRoute) => {
  const { getCurrentRoute } = await renderAlerts();
  await userEvent.press(await screen.findByRole("button", { name }));
  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test("acknowledged alerts stay readable", async () => {
  await renderAlerts([]);
  await userEvent.press(screen.getByRole(TAB_ROLE, { name: "Acknowledged" }));
  expect(await screen.findByText("Acknowledged · Today, 12:00")).toBeOnTheScreen();
});

test("alert:new shows the alert without a refresh", async () => {
  const { socket } = await renderAlerts([]);
  await screen.findByRole("heading", { name: "No open alerts" });
  openAlerts = [buildAlert()];
  await socket.emit({ type: "alert:new", alertId: "alert-1" });
  expect(await screen.findByText("Mini Squat")).toBeOnTheScreen();
});

test("alert:new switches from the acknowledged alerts to the open ones", async () => {
  const { socket } = await renderAlerts([]);
  await userEvent.press(screen.getByRole(TAB_ROLE, { name: "Acknowledged" }));
  openAlerts = [buildAlert()];

  await socket.emit({ type: "alert:new", alertId: "alert-1" });

  expect(await screen.findByRole("button", { name: ACKNOWLEDGE_LABEL })).toBeOnTheScreen();
});

test("alert:new raises a notification with no name, score or note", async () => {
  const { socket, services } = await renderAlerts();
  await socket.emit({ type: "alert:new", alertId: "alert-1" });
  expect(services.notifications.present).toHaveBeenCalledWith({
    identifier: "alert-alert-1",
    title: "New alert",
    body: "Open Limbwise to review it.",
    target: "Alerts",
  });
});

test("a failed refresh warns that the list may be out of date", async () => {
  const { socket } = await renderAlerts([]);
  await screen.findByRole("heading", { name: "No open alerts" });
  mockApi.onGet("/alerts").reply(503);
  await socket.emit({ type: "alert:new", alertId: "alert-1" });
  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
});
