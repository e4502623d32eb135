import { randomUUID } from "node:crypto";

import type { Program, SaveJournalEntryRequest, SaveLogRequest } from "../../client/api/generated";
import { addCalendarDays, listDates } from "../../client/lib/dates";
import { getDateInZone } from "../../client/lib/timeZones";
import type { Account, Api } from "./api";
import type { TestClock } from "./fixtures";

/** Saves a session on `scheduledDate`. `outcomes` belong to the program's first exercises. */
export async function recordSession(
  patient: Account,
  program: Program,
  scheduledDate: string,
  outcomes: Partial<SaveLogRequest>[],
) {
  const sessionId = randomUUID();
  const endedAt = `${scheduledDate}T08:21:00Z`;
  await patient.put(`/sessions/${sessionId}`, {
    programId: program.id,
    status: outcomes.length === program.prescriptions.length ? "completed" : "partial",
    scheduledDate,
    startedAt: `${scheduledDate}T08:00:00Z`,
    endedAt,
  });
  for (const [index, outcome] of outcomes.entries()) {
    await patient.put(`/logs/${randomUUID()}`, {
      sessionId,
      prescriptionId: program.prescriptions[index]!.id,
      revision: 1,
      completed: true,
      loggedAt: endedAt,
      ...outcome,
    });
  }
}

/** A linked pair whose patient has a session on each of the last 730 days. */
export async function createPairWithLongHistory(api: Api, clock: TestClock) {
  const { clinician, patient } = await api.createLinkedPair();
  const today = getDateInZone(clock.now(), patient.user.timeZone);
  const startDate = addCalendarDays(today, -730);
  const now = clock.now().toISOString();
  await clock.set(`${startDate}T07:00:00Z`);
  const program = await api.assignProgram(clinician, patient, { sessionsPerDay: 2 });
  await clock.set(now);
  for (const [index, date] of listDates(startDate, addCalendarDays(today, -1)).entries()) {
    const pain = Math.round(4.5 - index / 240 + Math.sin(index / 25));
    await recordSession(patient, program, date, [{ pain, rpe: pain + 1 + (index % 3) }]);
  }
  return { clinician, patient };
}

export function recordJournalEntry(
  patient: Account,
  createdAt: string,
  values: Partial<SaveJournalEntryRequest> = {},
) {
  return patient.put(`/journal/${randomUUID()}`, {
    revision: 1,
    pain: 3,
    fatigue: 4,
    mood: 7,
    createdAt,
    updatedAt: createdAt,
    ...values,
  });
}
