import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { useUnsentRecordCount } from "../../../hooks/useUnsentRecordCount";
import { ChangePasswordScreen } from "../../../screens/settings/ChangePasswordScreen";
import { DisclaimerScreen } from "../../../screens/settings/DisclaimerScreen";
import { EditNameScreen } from "../../../screens/settings/EditNameScreen";
import { SettingsScreen } from "../../../screens/settings/SettingsScreen";
import { TimeZoneScreen } from "../../../screens/settings/TimeZoneScreen";
import { buildUser } from "../../support/builders";
import { createFakeServices } from "../../support/fakeServices";
import { fillFields, pressButton } from "../../support/formActions";
import { buildErrorReply, mockApi } from "../../support/mockApi";
import { renderScreen } from "../../support/render";

jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Europe/Berlin" }] }));
jest.mock("../../../hooks/useUnsentRecordCount", () => ({
  useUnsentRecordCount: jest.fn(() => 0),
}));

const link = { id: "link-1", clinicianName: "Dana Okafor", createdAt: "2027-01-04T09:00:00Z" };

const listProfileChanges = () => mockApi.history.patch.map(({ data }) => JSON.parse(data));

function renderWithPermission(permission) {
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue(permission);
  return renderScreen(SettingsScreen, { services });
}

beforeEach(() => {
  mockApi.onGet("/me/link").reply(200, { link });
  mockApi.onPatch("/me").reply(({ data }) => [200, buildUser(JSON.parse(data))]);
});

describe("Settings", () => {
  test("saves the reminder time", async () => {
    await renderScreen(SettingsScreen);
    await pressButton(/^Reminder time/);
    await fillFields({ "Reminder time": "07:45" });
    await waitFor(() => expect(listProfileChanges()).toEqual([{ reminderTime: "07:45" }]));
    expect(await screen.findByText("07:45")).toBeOnTheScreen();
  });

  test("a failed change to alert mail reverts and can be retried", async () => {
    mockApi.onPatch("/me").networkError();
    await renderScreen(SettingsScreen, { user: buildUser({ role: "clinician" }) });
    const getSwitch = () => screen.getByLabelText("Email me pain alerts");
    await fireEvent(getSwitch(), "valueChange", false);
    await screen.findByText("Couldn't save, retry");
    await waitFor(() => expect(getSwitch().props.value ?? getSwitch().props.on).toBe(true));

    await pressButton("Retry");
    await waitFor(() =>
      expect(listProfileChanges()).toEqual([
        { alertMailEnabled: false },
        { alertMailEnabled: false },
      ]),
    );
  });

  test("a denied permission shows a banner that opens system settings", async () => {
    await renderWithPermission("denied");
    await pressButton("Open phone settings");
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test("asks for a permission that was never requested", async () => {
    await renderWithPermission("undetermined");
    await pressButton("On this phone, Turn on");
    expect(await screen.findByRole("button", { name: "On this phone, On" })).toBeOnTheScreen();
  });

  test("changes the theme", async () => {
    await renderScreen(SettingsScreen);
    await fireEvent.press(screen.getByRole("radio", { name: "Dark" }));
    expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
  });

  test("ends the link only after confirmation", async () => {
    mockApi.onDelete("/links/link-1").reply(204);
    await renderScreen(SettingsScreen);
    await pressButton("End link");
    expect(screen.getByText("End your link with Dana Okafor?")).toBeOnTheScreen();
    expect(mockApi.history.delete).toEqual([]);

    await pressButton("End link");
    expect(await screen.findByText("Link ended")).toBeOnTheScreen();
  });

  test("exports through the share sheet", async () => {
    const { services } = await renderScreen(SettingsScreen);
    await pressButton(/^Export my data/);
    await waitFor(() =>
      expect(services.files.share).toHaveBeenCalledWith("limbwise-data.json", {
        mimeType: "application/json",
      }),
    );
    expect(services.files.download).toHaveBeenCalledWith("/me/export", "limbwise-data.json");
  });

  test("sign-out warns of unsent records", async () => {
    useUnsentRecordCount.mockReturnValue(2);
    const { auth } = await renderScreen(SettingsScreen);
    await pressButton("Sign out");
    expect(screen.getByText("2 records haven’t been sent")).toBeOnTheScreen();
    expect(auth.signOut).not.toHaveBeenCalled();
  });

  test.each([
    ["patient", /^Unfinished entries and messages stay on this phone/],
    ["clinician", /unsent messages and program drafts will be removed/],
  ])("sign-out tells a %s what happens to drafts", async (role, expected) => {
    await renderScreen(SettingsScreen, { user: buildUser({ role }) });
    await pressButton("Sign out");
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("a failed deletion says so and stays signed in", async () => {
    mockApi.onDelete("/me").networkError();
    const { auth } = await renderScreen(SettingsScreen);
    await pressButton("Delete account");
    await pressButton("Delete for good");
    expect(await screen.findByText(/Couldn’t delete your account/)).toBeOnTheScreen();
    expect(auth.signOut).not.toHaveBeenCalled();
  });
});

test("a saved name closes its form without asking", async () => {
  const { getCurrentRoute } = await renderScreen(EditNameScreen);
  await fillFields({ "Full name": "Helen Müller " });
  await pressButton("Save");
  await waitFor(() => expect(getCurrentRoute().name).toBe("PreviousScreen"));
  expect(listProfileChanges()).toEqual([{ displayName: "Helen Müller" }]);
});

test("a wrong current password is named and the new one is kept", async () => {
  mockApi.onPut("/me/password").reply(...buildErrorReply(401, "invalid_credentials"));
  await renderScreen(ChangePasswordScreen);
  await fillFields({ "Current password": "wrong", "New password": "a new password" });
  await pressButton("Save");
  expect(await screen.findByText("That isn’t your current password")).toBeOnTheScreen();
  expect(screen.getByLabelText("New password")).toHaveDisplayValue("a new password");
});

describe("Time zone", () => {
  test("offers the phone's zone and marks the current one", async () => {
    await renderScreen(TimeZoneScreen);
    expect(
      screen.getByRole("button", { name: /^Berlin, This phone’s time zone/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^UTC/ })).toBeSelected();
  });

  test("finds a zone by another city in it", async () => {
    await renderScreen(TimeZoneScreen);
    await fillFields({ "City or country": "osaka" });
    await pressButton(/^Tokyo/);
    await waitFor(() => expect(listProfileChanges()).toEqual([{ timeZone: "Asia/Tokyo" }]));
  });
});

test("the disclaimer can be read again", async () => {
  await renderScreen(DisclaimerScreen);
  expect(screen.getByText(/is not a medical device/)).toBeOnTheScreen();
});
