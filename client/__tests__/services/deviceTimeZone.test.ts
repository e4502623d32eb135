import { getCalendars } from "expo-localization";

import { getDeviceTimeZone } from "../../services/deviceTimeZone";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

test("follows the phone into a new zone", () => {
  getCalendars.mockReturnValueOnce([{ timeZone: "Europe/Berlin" }]);
  getCalendars.mockReturnValueOnce([{ timeZone: "Asia/Tokyo" }]);
  expect([getDeviceTimeZone(), getDeviceTimeZone()]).toEqual(["Europe/Berlin", "Asia/Tokyo"]);
});

test("is UTC when the phone reports no zone", () => {
  getCalendars.mockReturnValue([{ timeZone: null }]);
  expect(getDeviceTimeZone()).toBe("UTC");
});
