export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const MON_WED_FRI = [1, 3, 5];

/** By default, Monday, Wednesday and Friday from Monday 1 March 2027. */
export function buildSchedule(overrides = {}) {
  return {
    programId: "program-1",
    seriesId: "series-1",
    version: 1,
    startDate: "2027-03-01",
    effectiveFrom: "2027-03-01",
    effectiveTo: null,
    weekdays: MON_WED_FRI,
    sessionsPerDay: 1,
    ...overrides,
  };
}

export function buildSessionSummary(scheduledDate, overrides = {}) {
  return {
    id: `session-${scheduledDate}`,
    programId: "program-1",
    scheduledDate,
    status: "completed",
    completedCount: 4,
    exerciseCount: 4,
    pain: 2,
    rpe: 4,
    ...overrides,
  };
}

export function buildFacts(sessionDates, schedules = [buildSchedule()]) {
  return { schedules, sessions: sessionDates.map((date) => buildSessionSummary(date)) };
}

/** The queued write that ends a session on `scheduledDate`. */
export function buildFinishedSessionWrite(scheduledDate) {
  const summary = buildSessionSummary(scheduledDate);
  const { id, programId, status } = summary;
  const startedAt = `${scheduledDate}T08:00:00Z`;
  const body = {
    programId,
    status,
    scheduledDate,
    startedAt,
    endedAt: `${scheduledDate}T08:20:00Z`,
  };
  return { kind: "session", id, body, summary, programName: "Knee recovery", programVersion: 1 };
}
