import { randomUUID } from "node:crypto";

import type { Program, SaveJournalEntryRequest, SaveLogRequest } from "../../client/api/generated";
import type { Account } from "./api";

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
