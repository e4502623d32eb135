import { getCalendars } from "expo-localization";

import {
  formatDate,
  formatDateTime,
  formatLongDate,
  formatRelativeDate,
  formatRelativeTime,
  formatTimeOfDay,
  formatWeekdays,
} from "../../lib/dateFormat";

jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [{ uses24hourClock: true }]),
}));

const TODAY = "2027-01-15";

test.each([
  ["2027-01-13", "Wed 13 Jan"],
  ["2026-12-30", "Wed 30 Dec 2026"],
])("formats %s as %s", (date, expected) => {
  expect(formatDate(date, TODAY)).toBe(expected);
});

test("spells out a long date", () => {
  expect(formatLongDate("2027-01-13")).toBe("Wednesday 13 January 2027");
});

test.each([
  [[0, 5, 1], "Mon, Fri, Sun"],
  [[0, 1, 2, 3, 4, 5, 6], "Every day"],
])("formats weekdays %j as %s", (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});

test.each([
  ["2027-01-15", "today"],
  ["2027-01-14", "yesterday"],
  ["2027-01-16", "tomorrow"],
  ["2027-01-09", "Sat"],
  ["2027-01-08", "8 Jan"],
])("formats %s relative to today as %s", (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});

test("formats a date and time in the given zone", () => {
  expect(formatDateTime("2027-01-15T02:05:00Z", "America/New_York", TODAY)).toBe(
    "Yesterday, 21:05",
  );
});

test.each([
  ["2027-01-15T12:00:30Z", "just now"],
  ["2027-01-15T11:48:00Z", "12 min ago"],
  ["2027-01-15T08:10:00Z", "3 h ago"],
  ["2027-01-14T12:00:00Z", "yesterday"],
])("formats %s relative to noon as %s", (instant, expected) => {
  expect(formatRelativeTime(instant, "2027-01-15T12:00:00Z", "UTC")).toBe(expected);
});

test.each([
  ["18:05", true, "18:05"],
  ["18:05", null, "18:05"],
  ["18:05", false, "6:05\u00a0pm"],
  ["00:30", false, "12:30\u00a0am"],
])("shows %s with uses24hourClock %s as %s", (time, uses24hourClock, expected) => {
  getCalendars.mockReturnValueOnce([{ uses24hourClock }]);
  expect(formatTimeOfDay(time)).toBe(expected);
});
