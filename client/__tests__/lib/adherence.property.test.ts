import * as fc from "fast-check";

import { computeAdherence, computeStreak } from "../../lib/adherence";
import { getDateInZone, getInstantInZone } from "../../lib/timeZones";
import { buildSchedule, buildSessionSummary } from "../support/adherenceFacts";

const RUN_OPTIONS = { seed: 20270403, numRuns: 300 };
const ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "America/Santiago",
  "Australia/Sydney",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];

/** Each start precedes a clock change in several of `ZONES` by at most three weeks. */
const START_DATES = ["2027-03-08", "2027-03-22", "2027-08-30", "2027-09-27", "2027-10-25"];

const timeArbitrary = fc.constantFrom("00:00", "00:30", "02:30", "12:00", "23:30", "23:59");
const dayArbitrary = fc.record({
  time: timeArbitrary,
  completedCounts: fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 3 }),
});
const historyArbitrary = fc.record({
  timeZone: fc.constantFrom(...ZONES),
  startDate: fc.constantFrom(...START_DATES),
  currentTime: timeArbitrary,
  versions: fc.array(
    fc.record({
      isNewProgram: fc.boolean(),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      days: fc.array(dayArbitrary, { minLength: 1, maxLength: 20, size: "max" }),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});

/**
 * Builds the facts through the zone conversions, and a reference model with one record per date
 * through UTC arithmetic alone. The last date is today.
 */
function simulateHistory({ timeZone, startDate, currentTime, versions }) {
  const facts = { schedules: [], sessions: [] };
  const records = [];
  const convertDate = (date, time) =>
    getDateInZone(getInstantInZone(date, time, timeZone), timeZone);
  let seriesIndex = 0;
  for (const { isNewProgram, weekdays, days } of versions) {
    if (isNewProgram) seriesIndex += 1;
    for (const { time, completedCounts } of days) {
      const utcDate = new Date(Date.parse(startDate) + records.length * 86_400_000);
      const date = utcDate.toISOString().slice(0, 10);
      records.push({
        date,
        seriesIndex,
        isScheduled: weekdays.includes(utcDate.getUTCDay()),
        isCounted: completedCounts.some((count) => count >= 3),
      });
      for (const completedCount of completedCounts) {
        facts.sessions.push(
          buildSessionSummary(convertDate(date, time), { completedCount, exerciseCount: 5 }),
        );
      }
    }
    facts.schedules.push(
      buildSchedule({
        seriesId: `series-${seriesIndex}`,
        effectiveFrom: records.at(-days.length).date,
        effectiveTo: facts.schedules.length === versions.length - 1 ? null : records.at(-1).date,
        weekdays,
      }),
    );
  }
  const lastRecord = records.at(-1);
  const isTodayDue = lastRecord.isScheduled && !lastRecord.isCounted;
  return {
    facts,
    today: convertDate(lastRecord.date, currentTime),
    closedRecords: isTodayDue ? records.slice(0, -1) : records,
    newestSeriesIndex: seriesIndex,
  };
}

test.each([7, 28])("%i-day adherence matches the reference model in every zone", (windowDays) => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      const { facts, today, closedRecords, newestSeriesIndex } = simulateHistory(history);
      const scheduledRecords = closedRecords
        .slice(-windowDays)
        .filter((record) => record.isScheduled && record.seriesIndex === newestSeriesIndex);
      const scheduledDays = scheduledRecords.length;
      const countedDays = scheduledRecords.filter((record) => record.isCounted).length;
      expect(computeAdherence(facts, today, windowDays)).toMatchObject({
        scheduledDays,
        countedDays,
        percent: scheduledDays
          ? Math.floor((200 * countedDays + scheduledDays) / (2 * scheduledDays))
          : null,
      });
    }),
    RUN_OPTIONS,
  );
});

test("the streak matches the reference model in every zone", () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      const { facts, today, closedRecords } = simulateHistory(history);
      const outcomes = closedRecords
        .filter((record) => record.isScheduled)
        .map((record) => record.isCounted);
      expect(computeStreak(facts, today)).toBe(outcomes.length - 1 - outcomes.lastIndexOf(false));
    }),
    RUN_OPTIONS,
  );
});

test("the last 8 days give the same 7-day adherence as the whole history", () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      const { facts, today } = simulateHistory(history);
      const firstDate = new Date(Date.parse(today) - 7 * 86_400_000).toISOString().slice(0, 10);
      const recentFacts = {
        schedules: facts.schedules.filter(({ effectiveTo }) => (effectiveTo ?? today) >= firstDate),
        sessions: facts.sessions.filter(({ scheduledDate }) => scheduledDate >= firstDate),
      };
      expect(computeAdherence(recentFacts, today, 7)).toEqual(computeAdherence(facts, today, 7));
    }),
    RUN_OPTIONS,
  );
});
