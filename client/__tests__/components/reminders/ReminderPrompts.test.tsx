import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ReminderPrompts } from "../../../components/reminders/ReminderPrompts";
import { getDeviceTimeZone } from "../../../services/deviceTimeZone";
import { buildFacts } from "../../support/adherenceFacts";
import { buildUser } from "../../support/builders";
import { createFakeServices } from "../../support/fakeServices";
import { mockApi } from "../../support/mockApi";
import { renderScreen } from "../../support/render";
import { resumeAppAt, startTestsAt } from "../../support/systemTime";

jest.mock("../../../services/deviceTimeZone");

const PERMISSION_TITLE = "Would a reminder help?";

startTestsAt("2027-03-01T09:00:00Z");

async function renderPrompts({
  facts = buildFacts([]),
  deviceZone = "Europe/London",
  profileZone = "Europe/London",
} = {}) {
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue("undetermined");
  jest.mocked(getDeviceTimeZone).mockReturnValue(deviceZone);
  mockApi.onGet("/patients/patient-1/progress").reply(200, facts);
  const app = await renderScreen(<ReminderPrompts />, {
    services,
    user: buildUser({ timeZone: profileZone }),
  });
  await waitFor(() => expect(app.queryClient.isFetching() + app.queryClient.isMutating()).toBe(0));
  return app;
}

test("asks the system for permission only after the patient accepts", async () => {
  const { notifications } = (await renderPrompts()).services;
  const acceptButton = await screen.findByRole("button", { name: "Remind me" });
  expect(notifications.requestPermission).not.toHaveBeenCalled();

  await fireEvent.press(acceptButton);

  await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalledTimes(1));
});

test("does not offer reminders before there is a program", async () => {
  await renderPrompts({ facts: buildFacts([], []), deviceZone: "Asia/Tokyo" });

  await screen.findByText("Your phone is on Tokyo time");
  expect(screen.queryByText(PERMISSION_TITLE)).toBeNull();
});

test("repeats a declined offer two weeks later", async () => {
  await renderPrompts();
  await fireEvent.press(await screen.findByRole("button", { name: "Not now" }));
  await waitFor(() => expect(screen.queryByText(PERMISSION_TITLE)).toBeNull());

  await resumeAppAt("2027-03-15T09:00:00Z");

  expect(screen.getByText(PERMISSION_TITLE)).toBeOnTheScreen();
});

test("follows the phone into a new zone when the patient accepts", async () => {
  mockApi.onPatch("/me").reply(200, buildUser({ timeZone: "America/New_York" }));
  await renderPrompts();

  jest.mocked(getDeviceTimeZone).mockReturnValue("America/New_York");
  await resumeAppAt("2027-03-02T09:00:00Z");
  await fireEvent.press(await screen.findByRole("button", { name: "Switch" }));

  await waitFor(() => expect(screen.queryByText("Your phone is on New York time")).toBeNull());
  expect(JSON.parse(mockApi.history.patch[0].data)).toEqual({ timeZone: "America/New_York" });
});

test("does not repeat a declined zone after a restart", async () => {
  const { unmount } = await renderPrompts({ deviceZone: "Asia/Tokyo" });
  await fireEvent.press(await screen.findByRole("button", { name: "Keep as is" }));
  await unmount();

  await renderPrompts({ deviceZone: "Asia/Tokyo" });

  await screen.findByText(PERMISSION_TITLE);
  expect(screen.queryByText("Your phone is on Tokyo time")).toBeNull();
});
