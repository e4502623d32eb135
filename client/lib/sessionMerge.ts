import type { ExerciseLog, Session, SessionSummary } from "../api/generated";
import { sessionStatusSchema, type SessionWrite, type Write } from "./writes";

/** Status only moves forwards, so a lower one marks a write that a later write has overtaken. */
function isOutdated(next: Pick<Session, "status">, current?: Pick<Session, "status">): boolean {
  const statuses = sessionStatusSchema.options;
  return current !== undefined && statuses.indexOf(next.status) < statuses.indexOf(current.status);
}

/** Overlays the session and log `writes` on `summaries` by session id. Oldest first. */
export function mergeSessionSummaries(
  summaries: readonly SessionSummary[],
  writes: readonly Write[],
): SessionSummary[] {
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
  for (const write of writes) {
    if (write.kind !== "session" && write.kind !== "log") continue;
    const { summary } = write;
    const current = summariesById.get(summary.id);
    if (current && isOutdated(summary, current)) {
      // The server lacks a refused log, but the patient did the exercise.
      const completedCount = Math.max(current.completedCount, summary.completedCount);
      summariesById.set(summary.id, { ...current, completedCount });
    } else {
      summariesById.set(summary.id, summary);
    }
  }
  return [...summariesById.values()];
}

/** Adds `log` to `session`, unless the session has a newer revision of it. */
export function mergeLog(session: Session, log: ExerciseLog): Session {
  if (session.logs.some(({ id, revision }) => id === log.id && revision > log.revision)) {
    return session;
  }
  const logs = [...session.logs.filter(({ id }) => id !== log.id), log];
  return { ...session, logs: logs.sort((first, second) => first.order - second.order) };
}

function buildSession(write: SessionWrite, patientId: string, logs: ExerciseLog[]): Session {
  const { id, body, programName, programVersion, summary } = write;
  const { exerciseCount } = summary;
  return { ...body, id, patientId, programName, programVersion, exerciseCount, logs };
}

/** Overlays the session and log `writes` on `sessions` by id. Newest first. */
export function mergeSessions(
  sessions: readonly Session[],
  writes: readonly Write[],
  patientId: string,
): Session[] {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  for (const write of writes) {
    if (write.kind === "session") {
      const current = sessionsById.get(write.id);
      if (isOutdated(write.body, current)) continue;
      sessionsById.set(write.id, buildSession(write, patientId, current?.logs ?? []));
    } else if (write.kind === "log") {
      const current = sessionsById.get(write.body.sessionId);
      const log = { id: write.id, ...write.body, ...write.prescription };
      if (current) sessionsById.set(current.id, mergeLog(current, log));
    }
  }
  return [...sessionsById.values()].sort(
    (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
  );
}
