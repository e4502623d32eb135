import {
  addCalendarDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekStart,
  listDates,
} from "./dates";

/** The dates on which one program version's weekdays apply. `effectiveTo` is inclusive. */
export interface ScheduleFacts {
  seriesId: string;
  effectiveFrom: CalendarDate;
  effectiveTo?: CalendarDate | null;
  weekdays: readonly number[];
  sessionsPerDay: number;
}

export interface SessionFacts {
  scheduledDate: CalendarDate;
  status: "in_progress" | "completed" | "partial";
  completedCount: number;
  exerciseCount: number;
}

export interface AdherenceFacts {
  /** Non-overlapping ranges, oldest first. */
  schedules: readonly ScheduleFacts[];
  sessions: readonly SessionFacts[];
}

/** `due` is today before it counts; `extra` is a rest day with a counting session. */
export type DayState = "done" | "missed" | "due" | "upcoming" | "rest" | "extra";

export interface DayProgress {
  date: CalendarDate;
  state: DayState;
  doneSessions: number;
  /** 0 on a rest day. */
  prescribedSessions: number;
}

export interface Adherence {
  /** A whole percent, or null when the window has no scheduled date. */
  percent: number | null;
  countedDays: number;
  scheduledDays: number;
  /** Sessions beyond a date's prescribed number are excluded. */
  doneSessions: number;
  prescribedSessions: number;
}

export interface WeeklyAdherence {
  startDate: CalendarDate;
  percent: number | null;
}

/** A session counts once it has ended with at least half of its exercises completed. */
export function isCountingSession(session: SessionFacts): boolean {
  return session.status !== "in_progress" && 2 * session.completedCount >= session.exerciseCount;
}

/** Finds the range that contains `date`, whether or not `date` is one of its weekdays. */
function findSchedule<Schedule extends ScheduleFacts>(
  schedules: readonly Schedule[],
  date: CalendarDate,
): Schedule | undefined {
  return schedules.find(
    ({ effectiveFrom, effectiveTo }) => effectiveFrom <= date && date <= (effectiveTo ?? date),
  );
}

/** Finds the first scheduled date on or after `fromDate`. */
export function findNextScheduledDate(
  schedules: readonly ScheduleFacts[],
  fromDate: CalendarDate,
): CalendarDate | null {
  for (const { effectiveFrom, effectiveTo, weekdays } of schedules) {
    if (effectiveTo && effectiveTo < fromDate) continue;
    const firstDate = effectiveFrom > fromDate ? effectiveFrom : fromDate;
    const scheduledDate = listDates(firstDate, addCalendarDays(firstDate, DAYS_PER_WEEK - 1)).find(
      (date) => date <= (effectiveTo ?? date) && weekdays.includes(getWeekday(date)),
    );
    if (scheduledDate) return scheduledDate;
  }
  return null;
}

function getDayState(day: Omit<DayProgress, "state">, today: CalendarDate): DayState {
  if (day.prescribedSessions === 0) return day.doneSessions > 0 ? "extra" : "rest";
  if (day.doneSessions > 0) return "done";
  if (day.date === today) return "due";
  return day.date < today ? "missed" : "upcoming";
}

/** Indexes the sessions once, so that reading a date does not scan the whole history. */
function createDayReader(
  facts: AdherenceFacts,
  today: CalendarDate,
): (date: CalendarDate) => DayProgress {
  const sessionCounts = new Map<CalendarDate, number>();
  for (const { scheduledDate } of facts.sessions.filter(isCountingSession)) {
    sessionCounts.set(scheduledDate, (sessionCounts.get(scheduledDate) ?? 0) + 1);
  }
  return (date) => {
    const schedule = findSchedule(facts.schedules, date);
    const day = {
      date,
      doneSessions: sessionCounts.get(date) ?? 0,
      prescribedSessions: schedule?.weekdays.includes(getWeekday(date))
        ? schedule.sessionsPerDay
        : 0,
    };
    return { ...day, state: getDayState(day, today) };
  };
}

export function getDayProgress(
  facts: AdherenceFacts,
  date: CalendarDate,
  today: CalendarDate,
): DayProgress {
  return createDayReader(facts, today)(date);
}

export function listDayProgress(
  facts: AdherenceFacts,
  from: CalendarDate,
  to: CalendarDate,
  today: CalendarDate,
): DayProgress[] {
  return listDates(from, to).map(createDayReader(facts, today));
}

/** Keeps the ranges of the newest program only, since a new program restarts adherence. */
function selectNewestSeries({ schedules, sessions }: AdherenceFacts): AdherenceFacts {
  const newestSeriesId = schedules.at(-1)?.seriesId;
  return { sessions, schedules: schedules.filter(({ seriesId }) => seriesId === newestSeriesId) };
}

function summarizeDays(days: DayProgress[]): Adherence {
  const summary = { countedDays: 0, scheduledDays: 0, doneSessions: 0, prescribedSessions: 0 };
  for (const day of days) {
    if (day.state !== "done" && day.state !== "missed") continue;
    summary.scheduledDays += 1;
    summary.countedDays += day.state === "done" ? 1 : 0;
    summary.doneSessions += Math.min(day.doneSessions, day.prescribedSessions);
    summary.prescribedSessions += day.prescribedSessions;
  }
  const { countedDays, scheduledDays } = summary;
  const percent = scheduledDays === 0 ? null : Math.round((100 * countedDays) / scheduledDays);
  return { ...summary, percent };
}

/** The window of `windowDays` dates ends today, or yesterday while today is still due. */
export function computeAdherence(
  facts: AdherenceFacts,
  today: CalendarDate,
  windowDays: number,
): Adherence {
  const readDay = createDayReader(selectNewestSeries(facts), today);
  const lastDate = readDay(today).state === "due" ? addCalendarDays(today, -1) : today;
  return summarizeDays(listDates(addCalendarDays(lastDate, 1 - windowDays), lastDate).map(readDay));
}

/** Lists the last `weekCount` Monday-to-Sunday weeks, oldest first, the current one included. */
export function computeWeeklyAdherence(
  facts: AdherenceFacts,
  today: CalendarDate,
  weekCount: number,
): WeeklyAdherence[] {
  const readDay = createDayReader(selectNewestSeries(facts), today);
  return Array.from({ length: weekCount }, (_, index) => {
    const startDate = addCalendarDays(getWeekStart(today), (index + 1 - weekCount) * DAYS_PER_WEEK);
    const days = listDates(startDate, addCalendarDays(startDate, DAYS_PER_WEEK - 1)).map(readDay);
    return { startDate, percent: summarizeDays(days).percent };
  });
}

/** Counts back from `today` the consecutive scheduled dates whose outcome is `outcome`. */
function countConsecutiveDays(
  facts: AdherenceFacts,
  today: CalendarDate,
  outcome: "done" | "missed",
): number {
  const readDay = createDayReader(facts, today);
  const firstDate = facts.schedules[0]?.effectiveFrom ?? today;
  let dayCount = 0;
  for (let date = today; date >= firstDate; date = addCalendarDays(date, -1)) {
    const { state } = readDay(date);
    if (state === outcome) dayCount += 1;
    else if (state === "done" || state === "missed") break;
  }
  return dayCount;
}

/** The streak runs across all programs, and `today` cannot break it. */
export function computeStreak(facts: AdherenceFacts, today: CalendarDate): number {
  return countConsecutiveDays(facts, today, "done");
}

/** Counts the newest program's consecutive missed dates, back from `today`. */
export function countMissedDays(facts: AdherenceFacts, today: CalendarDate): number {
  return countConsecutiveDays(selectNewestSeries(facts), today, "missed");
}
