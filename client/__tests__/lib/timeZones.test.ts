import { isTimeZoneSupported } from "../../lib/timeZoneOptions";
import { getDateInZone, getInstantInZone, getTimeInZone } from "../../lib/timeZones";

test.each([
  ["2027-03-01T00:30:00Z", "UTC", "2027-03-01", "00:30"],
  ["2027-03-01T07:59:59Z", "America/Los_Angeles", "2027-02-28", "23:59"],
  ["2027-03-01T08:00:00Z", "America/Los_Angeles", "2027-03-01", "00:00"],
  ["2027-03-01T18:15:00Z", "Asia/Kathmandu", "2027-03-02", "00:00"],
  ["2026-12-31T10:00:00Z", "Pacific/Kiritimati", "2027-01-01", "00:00"],
])("%s in %s is %s %s", (instant, timeZone, date, time) => {
  expect(getDateInZone(instant, timeZone)).toBe(date);
  expect(getTimeInZone(instant, timeZone)).toBe(time);
});

test.each([
  ["an ordinary time", "2027-01-15", "18:00", "America/New_York", "2027-01-15T23:00:00Z"],
  ["a time after a change", "2027-03-28", "08:00", "Europe/Berlin", "2027-03-28T06:00:00Z"],
  ["a skipped time", "2027-03-28", "02:30", "Europe/Berlin", "2027-03-28T01:30:00Z"],
  ["a repeated time", "2027-10-31", "02:30", "Europe/Berlin", "2027-10-31T00:30:00Z"],
  ["a skipped midnight", "2027-09-05", "00:00", "America/Santiago", "2027-09-05T04:00:00Z"],
  ["a half-hour change", "2027-10-03", "02:15", "Australia/Lord_Howe", "2027-10-02T15:45:00Z"],
])("resolves %s", (_name, date, time, timeZone, expected) => {
  expect(getInstantInZone(date, time, timeZone)).toEqual(new Date(expected));
});

describe("on a phone whose zone data is older than the user's zone", () => {
  const { DateTimeFormat } = Intl;

  beforeEach(() =>
    jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
      if (["Europe/Kyiv", "America/Ciudad_Juarez"].includes(options.timeZone)) {
        throw new RangeError("Invalid timezone name");
      }
      return new DateTimeFormat(locale, options);
    }),
  );
  afterEach(() => jest.restoreAllMocks());

  test("a renamed zone uses its earlier name", () => {
    expect(getTimeInZone("2027-03-01T09:00:00Z", "Europe/Kyiv")).toBe("11:00");
  });

  test.each([
    ["Europe/Kyiv", true],
    ["America/Ciudad_Juarez", false],
  ])("%s can be chosen: %s", (timeZone, expected) => {
    expect(isTimeZoneSupported(timeZone)).toBe(expected);
  });

  test("a zone with no other name uses UTC", () => {
    expect(getTimeInZone("2027-03-01T09:00:00Z", "America/Ciudad_Juarez")).toBe("09:00");
  });
});
