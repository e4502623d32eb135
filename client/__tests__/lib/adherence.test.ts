import {
  computeAdherence,
  computeStreak,
  computeWeeklyAdherence,
  countMissedDays,
  findNextScheduledDate,
  isCountingSession,
  listDayProgress,
} from "../../lib/adherence";
import { getDateInZone } from "../../lib/timeZones";
import {
  buildFacts,
  buildSchedule,
  buildSessionSummary,
  EVERY_DAY,
} from "../support/adherenceFacts";

/** March 2027 starts on a Monday. */
const toMarchDate = (day) => `2027-03-${String(day).padStart(2, "0")}`;
const buildMarchFacts = (days, schedules?) => buildFacts(days.map(toMarchDate), schedules);

const FIRST_WEEK_SCHEDULE = buildSchedule({ effectiveTo: "2027-03-07" });

test.each([
  ["completed", 4, 4, true],
  ["partial", 2, 4, true],
  ["partial", 2, 5, false],
  ["completed", 0, 4, false],
  ["in_progress", 3, 4, false],
])(
  "a %s session with %i of %i exercises counts: %s",
  (status, completedCount, exerciseCount, expected) => {
    const session = buildSessionSummary("2027-03-01", { status, completedCount, exerciseCount });
    expect(isCountingSession(session)).toBe(expected);
  },
);

describe("on a Monday, Wednesday and Friday program", () => {
  test.each([
    ["a missed Friday", [1, 3], 7, 67, 0],
    ["a scheduled day that has not ended", [1, 3], 5, 100, 2],
    ["a session today", [1, 3, 5], 5, 100, 3],
    ["a window that ends yesterday while today is due", [3, 5], 8, 67, 2],
    ["a window that ends today once today counts", [3, 5, 8], 8, 100, 3],
    ["two sessions on one date", [1, 1], 4, 50, 0],
    ["a session on a rest day", [1, 4], 4, 50, 0],
    ["the first day before any session", [], 1, null, 0],
    ["no session at all", [], 7, 0, 0],
  ])("computes adherence and streak for %s", (_name, sessionDays, day, percent, streak) => {
    const facts = buildMarchFacts(sessionDays);
    expect(computeAdherence(facts, toMarchDate(day), 7).percent).toBe(percent);
    expect(computeStreak(facts, toMarchDate(day))).toBe(streak);
  });

  test("gives each date its state", () => {
    const days = listDayProgress(buildMarchFacts([1, 2]), "2027-03-01", "2027-03-08", "2027-03-05");
    expect(days.map((day) => day.state)).toEqual([
      "done",
      "extra",
      "missed",
      "rest",
      "due",
      "rest",
      "rest",
      "upcoming",
    ]);
  });

  test("computes adherence by week without dates that are still open", () => {
    expect(computeWeeklyAdherence(buildMarchFacts([1, 3, 8]), "2027-03-10", 3)).toEqual([
      { startDate: "2027-02-22", percent: null },
      { startDate: "2027-03-01", percent: 67 },
      { startDate: "2027-03-08", percent: 100 },
    ]);
  });

  test("counts the scheduled dates missed since the last counting session", () => {
    expect(countMissedDays(buildMarchFacts([3]), "2027-03-10")).toBe(2);
  });
});

test("rounds half a percent up", () => {
  const facts = buildMarchFacts([8], [buildSchedule({ weekdays: EVERY_DAY })]);
  expect(computeAdherence(facts, "2027-03-08", 28)).toMatchObject({
    scheduledDays: 8,
    percent: 13,
  });
});

test("has no adherence and no streak without a program", () => {
  const facts = buildFacts([], []);
  expect(computeAdherence(facts, "2027-03-08", 7).percent).toBeNull();
  expect(computeStreak(facts, "2027-03-08")).toBe(0);
});

test("counts sessions done out of prescribed, up to each date's prescription", () => {
  const facts = buildMarchFacts([1, 1, 1, 3], [buildSchedule({ sessionsPerDay: 2 })]);
  expect(computeAdherence(facts, "2027-03-07", 7)).toMatchObject({
    percent: 67,
    doneSessions: 3,
    prescribedSessions: 6,
  });
});

test("keeps the schedule of past dates when a new version changes the weekdays", () => {
  const version2 = buildSchedule({ version: 2, effectiveFrom: "2027-03-08", weekdays: [2] });
  const facts = buildMarchFacts([1, 3, 5, 9], [FIRST_WEEK_SCHEDULE, version2]);
  expect(computeAdherence(facts, "2027-03-14", 28)).toMatchObject({
    scheduledDays: 4,
    percent: 100,
  });
});

test("restarts adherence with a new program and continues the streak", () => {
  const newProgram = buildSchedule({ seriesId: "series-2", effectiveFrom: "2027-03-08" });
  const facts = buildMarchFacts([3, 5, 8], [FIRST_WEEK_SCHEDULE, newProgram]);
  expect(computeAdherence(facts, "2027-03-09", 28).percent).toBe(100);
  expect(computeStreak(facts, "2027-03-09")).toBe(3);
});

test("keeps the streak while the next program has not started", () => {
  const newProgram = buildSchedule({ seriesId: "series-2", effectiveFrom: "2027-03-22" });
  const facts = buildMarchFacts([1, 3, 5], [FIRST_WEEK_SCHEDULE, newProgram]);
  expect(computeAdherence(facts, "2027-03-17", 28).percent).toBeNull();
  expect(computeStreak(facts, "2027-03-17")).toBe(3);
});

test("keeps a streak across the end of daylight saving time in Sydney", () => {
  const startInstants = [
    "2027-04-03T00:10+11:00",
    "2027-04-04T23:50+10:00",
    "2027-04-05T00:10+10:00",
  ];
  const facts = buildFacts(
    startInstants.map((instant) => getDateInZone(instant, "Australia/Sydney")),
    [buildSchedule({ effectiveFrom: "2027-04-03", weekdays: EVERY_DAY })],
  );
  expect(computeStreak(facts, "2027-04-05")).toBe(3);
  expect(computeAdherence(facts, "2027-04-05", 7).scheduledDays).toBe(3);
});

test.each([
  ["the date itself", [buildSchedule()], "2027-03-03", "2027-03-03"],
  ["the next week", [buildSchedule()], "2027-03-06", "2027-03-08"],
  ["a later start", [buildSchedule()], "2027-01-01", "2027-03-01"],
  ["nothing after the program ends", [FIRST_WEEK_SCHEDULE], "2027-03-06", null],
  [
    "the next version's weekdays",
    [FIRST_WEEK_SCHEDULE, buildSchedule({ effectiveFrom: "2027-03-08", weekdays: [4] })],
    "2027-03-06",
    "2027-03-11",
  ],
])("finds %s as the next scheduled date", (_name, schedules, fromDate, expected) => {
  expect(findNextScheduledDate(schedules, fromDate)).toBe(expected);
});
