/** The server's limits on a program. */
export const PROGRAM_LIMITS = {
  nameLength: 100,
  precautionsLength: 2000,
  prescriptionCount: 50,
  startDateDistanceDays: 366,
  sessionsPerDay: { min: 1, max: 5 },
  sets: { min: 1, max: 10 },
  reps: { min: 1, max: 50 },
  holdSeconds: { min: 0, max: 120 },
  restSeconds: { min: 0, max: 300 },
  resistanceLength: 100,
  noteLength: 1000,
} as const;
