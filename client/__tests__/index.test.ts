jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("../registerApp", () => ({ registerApp: jest.fn() }));
jest.mock("../services/notifications", () => ({
  createNotificationService: () => "notifications",
}));
jest.mock("../services/crashReporter", () => ({
  createCrashReporter: () => "crash reporter",
  reportUnhandledRejections: jest.fn(),
}));

function startApp(apiUrl) {
  jest.resetModules();
  require("expo-constants").expoConfig.extra.apiUrl = apiUrl;
  require("../index");
}

test("starts the app with the configured address and the real services", () => {
  startApp("https://api.example.com");
  expect(require("../registerApp").registerApp).toHaveBeenCalledWith({
    apiUrl: "https://api.example.com",
    crashReporter: "crash reporter",
    notifications: "notifications",
    tokenStorage: require("../services/tokenStorage").secureTokenStorage,
    files: require("../services/files").fileService,
    mediaPicker: require("../services/mediaPicker").mediaPicker,
    DateTimePicker: require("../components/NativeDateTimePicker").NativeDateTimePicker,
  });
});

test("sends unhandled rejections to the crash reporter", () => {
  startApp("https://api.example.com");
  const { reportUnhandledRejections } = require("../services/crashReporter");
  expect(reportUnhandledRejections).toHaveBeenCalledWith("crash reporter");
});

test.each([undefined, "http://api.example.com"])("refuses the API address %s", (apiUrl) => {
  expect(() => startApp(apiUrl)).toThrow("API_URL must");
});
