export function buildLog(overrides = {}) {
  return {
    id: "log-1",
    sessionId: "session-2027-03-03",
    prescriptionId: "prescription-1",
    prescriptionKey: "key-1",
    revision: 1,
    completed: true,
    rpe: 4,
    pain: 2,
    note: null,
    skipReason: null,
    loggedAt: "2027-03-03T09:05:00Z",
    order: 0,
    exerciseId: "exercise-1",
    exerciseName: "Heel Slide",
    sets: 3,
    reps: 10,
    holdSeconds: 0,
    bodySide: null,
    ...overrides,
  };
}

export function buildSession(scheduledDate, overrides = {}) {
  return {
    id: `session-${scheduledDate}`,
    patientId: "patient-1",
    programId: "program-1",
    programName: "Knee recovery",
    programVersion: 1,
    status: "completed",
    scheduledDate,
    startedAt: `${scheduledDate}T09:00:00Z`,
    endedAt: `${scheduledDate}T09:21:00Z`,
    exerciseCount: 1,
    logs: [buildLog()],
    ...overrides,
  };
}

export function buildJournalEntry(overrides = {}) {
  return {
    id: "entry-1",
    patientId: "patient-1",
    revision: 1,
    pain: 3,
    fatigue: 4,
    mood: 7,
    notes: "Stiff after the walk",
    createdAt: "2027-03-05T08:00:00.000Z",
    updatedAt: "2027-03-05T08:00:00.000Z",
    ...overrides,
  };
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}
