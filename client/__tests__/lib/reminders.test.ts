import { findLastFinishedDate, listReminders, MAX_PENDING_REMINDERS } from "../../lib/reminders";
import {
  buildFacts,
  buildSchedule,
  buildSessionSummary,
  EVERY_DAY,
} from "../support/adherenceFacts";

const EVENING_SETTINGS = { reminderTime: "18:00", timeZone: "UTC" };
const MONDAY_MORNING = new Date("2027-03-01T09:00:00Z");
const DAILY_FACTS = buildFacts([], [buildSchedule({ weekdays: EVERY_DAY })]);

function listRemindersFor({ schedules, sessions }, settings, now) {
  return listReminders(
    { schedules, finishedDate: findLastFinishedDate(sessions), ...settings },
    now,
  );
}

function listBerlinInstants(reminderTime, now) {
  return listRemindersFor(DAILY_FACTS, { reminderTime, timeZone: "Europe/Berlin" }, new Date(now))
    .slice(0, 2)
    .map((reminder) => reminder.triggerAt.toISOString());
}

test("reminds on scheduled dates only, with the date as the identifier", () => {
  const reminders = listRemindersFor(buildFacts([]), EVENING_SETTINGS, MONDAY_MORNING);
  expect(reminders.slice(0, 3).map((reminder) => reminder.id)).toEqual([
    "reminder-2027-03-01",
    "reminder-2027-03-03",
    "reminder-2027-03-05",
  ]);
});

test.each([
  ["a completed session", {}, "2027-03-03"],
  ["a partial session that counts", { status: "partial", completedCount: 2 }, "2027-03-03"],
  ["a partial session that does not count", { status: "partial", completedCount: 1 }, "2027-03-01"],
])("after %s on Monday the next reminder is on the expected date", (_name, overrides, expected) => {
  const facts = {
    schedules: [buildSchedule()],
    sessions: [buildSessionSummary("2027-03-01", overrides)],
  };
  expect(listRemindersFor(facts, EVENING_SETTINGS, MONDAY_MORNING)[0].date).toBe(expected);
});

test("omits today's reminder once its time has passed", () => {
  const [reminder] = listRemindersFor(
    buildFacts([]),
    EVENING_SETTINGS,
    new Date("2027-03-01T18:00Z"),
  );
  expect(reminder.date).toBe("2027-03-03");
});

test("stops at the end of the program", () => {
  const facts = buildFacts([], [buildSchedule({ effectiveTo: "2027-03-04" })]);
  expect(listRemindersFor(facts, EVENING_SETTINGS, MONDAY_MORNING)).toHaveLength(2);
});

test("stays within the number of notifications that iOS keeps", () => {
  expect(listRemindersFor(DAILY_FACTS, EVENING_SETTINGS, MONDAY_MORNING)).toHaveLength(
    MAX_PENDING_REMINDERS,
  );
});

test("keeps the wall time across a clock change", () => {
  expect(listBerlinInstants("08:00", "2027-03-26T12:00Z")).toEqual([
    "2027-03-27T07:00:00.000Z",
    "2027-03-28T06:00:00.000Z",
  ]);
});

test("reminds once at a time that the clock change skips", () => {
  expect(listBerlinInstants("02:30", "2027-03-27T12:00Z")).toEqual([
    "2027-03-28T01:30:00.000Z",
    "2027-03-29T00:30:00.000Z",
  ]);
});

test("reminds once at a time that the clock change repeats", () => {
  expect(listBerlinInstants("02:30", "2027-10-30T12:00Z")).toEqual([
    "2027-10-31T00:30:00.000Z",
    "2027-11-01T01:30:00.000Z",
  ]);
  expect(listBerlinInstants("02:30", "2027-10-31T01:00Z")[0]).toBe("2027-11-01T01:30:00.000Z");
});
