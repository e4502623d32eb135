// The development entry point for phones.
import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";

import { registerApp } from "../client/registerApp";
import { createDeviceServices } from "../client/services/deviceServices";
import type { CrashReporter } from "../client/services/types";
import { getDevApiUrl } from "./apiUrl";
import { consoleCrashReporter } from "./standIns/crashReporter";

function loadCrashReporter(): CrashReporter {
  if (isRunningInExpoGo()) return consoleCrashReporter;
  const crashlytics: typeof import("../client/services/crashReporter") =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing Firebase throws in Expo Go
    require("../client/services/crashReporter");
  return crashlytics.createCrashReporter();
}

registerApp({
  ...createDeviceServices(),
  apiUrl: getDevApiUrl(new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`).hostname),
  crashReporter: loadCrashReporter(),
});
