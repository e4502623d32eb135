import Constants from "expo-constants";
import { z } from "zod";

import { createDeviceServices } from "./deviceServices";
import { registerApp } from "./registerApp";
import { createCrashReporter, reportUnhandledRejections } from "./services/crashReporter";

const apiUrlSchema = z
  .string("API_URL must be set when the app is built")
  .startsWith("https://", "API_URL must start with https://");

const crashReporter = createCrashReporter();
reportUnhandledRejections(crashReporter);

registerApp({
  crashReporter,
  apiUrl: apiUrlSchema.parse(Constants.expoConfig?.extra?.apiUrl),
  ...createDeviceServices(),
});
