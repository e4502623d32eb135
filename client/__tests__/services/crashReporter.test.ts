import { inspect } from "node:util";

import { recordError } from "@react-native-firebase/crashlytics";
import { AxiosError } from "axios";
import Constants from "expo-constants";

import { parseErrorResponse } from "../../lib/apiError";
import { createCrashReporter, reportUnhandledRejections } from "../../services/crashReporter";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE_TEXT = "Helen: pain 8, swollen knee";
const PRIVATE_PATTERN = /Helen|pain 8|swollen|secret-token/;
const request = { headers: { Authorization: "Bearer secret-token" }, data: PRIVATE_TEXT };

const firebaseHandler = jest.fn();
let globalHandler;

const dump = (value) => inspect(value, { depth: null, showHidden: true });

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasFirebase = true;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => firebaseHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
});

test.each([
  ["a message", new Error(PRIVATE_TEXT)],
  ["a message that looks like a stack frame", new Error(`Bad note\n    at home ${PRIVATE_TEXT}`)],
  ["a cause", new Error("outer", { cause: new Error(PRIVATE_TEXT) })],
  ["a request", new AxiosError("Network Error", "ERR_NETWORK", request)],
  ["a response", parseErrorResponse(422, { code: "validation_failed", message: PRIVATE_TEXT })],
  ["a thrown string", PRIVATE_TEXT],
  ["a thrown object", request],
])("no health data, token or body reaches Crashlytics through %s", (_source, error) => {
  createCrashReporter().recordError(error, "syncRecords");
  globalHandler(error, true);

  expect(recordError).toHaveBeenCalledTimes(1);
  expect(firebaseHandler).toHaveBeenCalledWith(expect.any(Error), true);
  expect(dump([recordError.mock.calls, firebaseHandler.mock.calls])).not.toMatch(PRIVATE_PATTERN);
});

test("a report keeps the operation, the error's type and its stack frames", () => {
  createCrashReporter().recordError(new RangeError(PRIVATE_TEXT), "render");
  const [, reported] = recordError.mock.calls[0];
  expect(reported.message).toBe("render: RangeError");
  expect(reported.stack).toContain("crashReporter.test.ts");
});

test("a build without Firebase logs the redacted error instead", () => {
  Constants.expoConfig.extra.hasFirebase = false;
  const logError = jest.spyOn(console, "error").mockImplementation();
  createCrashReporter().recordError(new Error(PRIVATE_TEXT), "render");
  expect(logError).toHaveBeenCalledWith(new Error("render: Error"));
  expect(recordError).not.toHaveBeenCalled();
  logError.mockRestore();
});

describe("an unhandled rejection", () => {
  afterEach(() => delete globalThis.HermesInternal);

  test("is reported with its type and without its message", () => {
    const enablePromiseRejectionTracker = jest.fn();
    globalThis.HermesInternal = { enablePromiseRejectionTracker };
    reportUnhandledRejections(createCrashReporter());
    const [{ allRejections, onUnhandled }] = enablePromiseRejectionTracker.mock.calls[0];

    onUnhandled(1, new RangeError(PRIVATE_TEXT));

    expect(allRejections).toBe(true);
    expect(recordError.mock.calls[0][1].message).toBe("unhandledRejection: RangeError");
    expect(dump(recordError.mock.calls)).not.toMatch(PRIVATE_PATTERN);
  });

  test("is not tracked on an engine other than Hermes", () => {
    expect(() => reportUnhandledRejections(createCrashReporter())).not.toThrow();
  });
});
