import * as Notifications from "expo-notifications";

import { createNotificationService } from "../../services/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const buildResponse = (data) => ({ notification: { request: { content: { data } } } });
let service;

beforeEach(() => {
  jest.resetAllMocks();
  service = createNotificationService();
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true, status: "denied" }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads the permission %j as %s", async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await service.getPermission()).toBe(expected);
});

test("creates a channel before it prompts", async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await service.requestPermission()).toBe("granted");
});

test("shows notifications while the app is open", async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("schedules a dated notification on its target's channel", async () => {
  const date = new Date("2027-03-01T18:00:00Z");
  await service.schedule({
    identifier: "reminder-2027-03-01",
    title: "Title",
    body: "Body",
    target: "Today",
    date,
  });

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("Today", {
    name: "Exercise reminders",
    importance: 6,
  });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "reminder-2027-03-01",
    content: { title: "Title", body: "Body", sound: true, data: { target: "Today" } },
    trigger: { type: "date", date, channelId: "Today" },
  });
});

test("presents a notification with no date in its trigger", async () => {
  await service.present({ title: "Title", body: "Body", target: "Alerts" });
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    channelId: "Alerts",
  });
});

test("lists the scheduled identifiers", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: "reminder" }]);
  expect(await service.listScheduledIdentifiers()).toEqual(["reminder"]);
});

test("clears scheduled and delivered notifications", async () => {
  await service.clear();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("reports the tap that launched the app, and consumes it", () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ target: "Alerts" }));
  const listener = jest.fn();
  service.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith("Alerts");
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("reports later taps that have a known target", () => {
  const listener = jest.fn();
  service.subscribeToTaps(listener);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
  handleResponse(buildResponse({ target: "Elsewhere" }));
  handleResponse(buildResponse({ target: "Messages" }));
  expect(listener.mock.calls).toEqual([["Messages"]]);
});
