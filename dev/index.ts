// The development entry point for phones.
import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";

import { createDeviceServices } from "../client/deviceServices";
import { registerApp } from "../client/registerApp";
import { createCrashReporter } from "../client/services/crashReporter";
import { getDevApiUrl } from "./apiUrl";
import { consoleCrashReporter } from "./standIns/crashReporter";

registerApp({
  ...createDeviceServices(),
  apiUrl: getDevApiUrl(new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`).hostname),
  crashReporter: isRunningInExpoGo() ? consoleCrashReporter : createCrashReporter(),
});
