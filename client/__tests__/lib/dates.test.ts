import {
  addCalendarDays,
  countDaysBetween,
  getWeekday,
  getWeekStart,
  listDates,
} from "../../lib/dates";

test.each([
  ["2027-01-31", 1, "2027-02-01"],
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-01-01", -1, "2026-12-31"],
  ["2027-03-27", 2, "2027-03-29"],
])("%s plus %i days is %s", (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
  expect(countDaysBetween(date, expected)).toBe(dayCount);
});

test("numbers Sunday as weekday 0", () => {
  expect(getWeekday("2027-03-07")).toBe(0);
});

test.each(["2027-03-01", "2027-03-04", "2027-03-07"])("the week of %s starts on Monday", (date) => {
  expect(getWeekStart(date)).toBe("2027-03-01");
});

test("lists a range inclusively", () => {
  expect(listDates("2027-02-27", "2027-03-01")).toEqual(["2027-02-27", "2027-02-28", "2027-03-01"]);
});

test("lists nothing for a reversed range", () => {
  expect(listDates("2027-03-02", "2027-03-01")).toEqual([]);
});
