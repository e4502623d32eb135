import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { registerApp } from "../registerApp";
import { createFakeServices } from "./support/fakeServices";

jest.mock("expo", () => ({ registerRootComponent: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(async () => true) }));
jest.mock("../App", () => ({ App: "App" }));

beforeEach(() => jest.clearAllMocks());

test("registers the app with its services, under the splash screen", () => {
  const services = createFakeServices();
  registerApp(services);
  const [Root] = registerRootComponent.mock.lastCall;
  expect(Root()).toMatchObject({ type: "App", props: { services } });
  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test("starts and reports the fault when the splash screen cannot be kept", async () => {
  const services = createFakeServices();
  const error = new Error("no splash screen");
  preventAutoHideAsync.mockRejectedValueOnce(error);
  registerApp(services);
  await new Promise(process.nextTick);
  expect(registerRootComponent).toHaveBeenCalled();
  expect(services.crashReporter.recordError).toHaveBeenCalledWith(error, "keepSplashScreen");
});
