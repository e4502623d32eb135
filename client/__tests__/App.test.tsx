import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";

import { App } from "../App";
import { TAB_ROLE } from "../constants/accessibility";
import { writeCredentials, writeStoredUser } from "../services/credentialStore";
import { getAccountStorageKey } from "../services/storageKeys";
import { buildUser } from "./support/builders";
import { createFakeServices } from "./support/fakeServices";
import { fillFields, pressButton } from "./support/formActions";
import { buildErrorReply, mockApi } from "./support/mockApi";
import "./support/render";

jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
}));

const user = buildUser();
const UNSENT_KEY = getAccountStorageKey(user.id, "unsent");

async function launchApp(storedUser?, prepareServices?) {
  const services = createFakeServices();
  prepareServices?.(services);
  if (storedUser)
    await writeCredentials(services.tokenStorage, { token: "secret", user: storedUser });
  await render(<App services={services} />);
  return services;
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  await AsyncStorage.setItem(UNSENT_KEY, "record");
});
afterEach(() => jest.useRealTimers());

test("signing in stores the token and asks for the disclaimer", async () => {
  const newUser = buildUser({ disclaimerAcceptedAt: null });
  mockApi.onPost("/auth/login").reply(200, { token: "secret", user: newUser });
  const services = await launchApp();
  await pressButton("Sign in");
  await fillFields({ Email: user.email, Password: "a long password" });
  await pressButton("Sign in");

  expect(await screen.findByText("Before you start")).toBeOnTheScreen();
  expect(await services.tokenStorage.read()).toBe("secret");
});

test.each([
  ["patient", ["Today", "Progress", "Journal", "Messages"]],
  ["clinician", ["Patients", "Library", "Alerts", "Messages"]],
])("a %s starts at their tabs with no server", async (role, expectedTabs) => {
  mockApi.onAny().networkError();
  await launchApp(buildUser({ role }));
  for (const name of expectedTabs) {
    expect(await screen.findByRole(TAB_ROLE, { name })).toBeOnTheScreen();
  }
});

test("a token left in the keychain by an earlier install is ignored", async () => {
  await launchApp(undefined, (services) => services.tokenStorage.read.mockResolvedValue("old"));
  expect(await screen.findByRole("button", { name: "Create account" })).toBeOnTheScreen();
});

test("a lost token leads to sign-in, clears files and reminders, and keeps unsent records", async () => {
  await writeStoredUser(user);
  const services = await launchApp();

  expect(await screen.findByLabelText("Email")).toHaveDisplayValue(user.email);
  expect(services.files.clear).toHaveBeenCalled();
  expect(services.notifications.clear).toHaveBeenCalled();
  expect(await AsyncStorage.getItem(UNSENT_KEY)).toBe("record");
});

test("a refused token leads to sign-in and keeps unsent records", async () => {
  mockApi.onAny().reply(...buildErrorReply(401, "unauthenticated"));
  const services = await launchApp(user);

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(user.email);
  expect(await services.tokenStorage.read()).toBeNull();
  expect(await AsyncStorage.getItem(UNSENT_KEY)).toBe("record");
});

test("signing out offline clears files and reminders and keeps unsent records", async () => {
  mockApi.onAny().networkError();
  const services = await launchApp(user);
  await pressButton("Settings");
  await pressButton("Sign out");
  await pressButton("Sign out");

  expect(await screen.findByRole("button", { name: "Create account" })).toBeOnTheScreen();
  expect(services.files.clear).toHaveBeenCalled();
  expect(services.notifications.clear).toHaveBeenCalled();
  expect(await AsyncStorage.getItem(UNSENT_KEY)).toBe("record");
});

test("deleting the account removes its records from the phone", async () => {
  mockApi.onDelete("/me").reply(204);
  await launchApp(user);
  await pressButton("Settings");
  await pressButton("Delete account");
  await pressButton("Delete for good");
  await screen.findByText("Your account has been deleted");
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("a tap on a notification opens its tab from another screen", async () => {
  const services = await launchApp(user);
  await pressButton("Settings");
  await act(() => services.notifications.subscribeToTaps.mock.lastCall[0]("Messages"));
  expect(await screen.findByRole(TAB_ROLE, { name: "Messages", selected: true })).toBeOnTheScreen();
});

test("the tap that launches the app opens its tab", async () => {
  await launchApp(buildUser({ role: "clinician" }), (services) =>
    services.notifications.subscribeToTaps.mockImplementationOnce((listener) => listener("Alerts")),
  );
  expect(await screen.findByRole(TAB_ROLE, { name: "Alerts", selected: true })).toBeOnTheScreen();
});
