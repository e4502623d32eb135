import { getCalendarPage } from "../../lib/calendarPage";
import { buildFacts, buildSchedule } from "../support/adherenceFacts";

// A Friday.
const TODAY = "2027-03-05";

test.each([
  ["a long history ends with this week", "2027-01-04", 0, "2027-02-08", "2027-03-07", true],
  [
    "the page before it reaches the first program",
    "2027-01-11",
    1,
    "2027-01-11",
    "2027-02-07",
    false,
  ],
  [
    "a short history starts with its first week",
    "2027-02-24",
    0,
    "2027-02-22",
    "2027-03-21",
    false,
  ],
  ["a future program starts with this week", "2027-03-17", 0, "2027-03-01", "2027-03-28", false],
])("%s", (_name, effectiveFrom, pageIndex, firstDate, lastDate, hasEarlierPage) => {
  const facts = buildFacts([], [buildSchedule({ effectiveFrom })]);
  expect(getCalendarPage(facts, TODAY, pageIndex)).toEqual({ firstDate, lastDate, hasEarlierPage });
});

test("a session before the first scheduled date is on the page", () => {
  const facts = buildFacts(["2027-02-19"], [buildSchedule({ effectiveFrom: "2027-03-17" })]);
  expect(getCalendarPage(facts, TODAY, 0).firstDate).toBe("2027-02-15");
});
