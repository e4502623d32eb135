import { summarizeOutcomes } from "../outcomeTotals";
import type { LogWrite, SessionWrite } from "../writes";
import { getPrescription, type ActiveSession } from "./activeSession";

export function summarizeSession({ program, state }: ActiveSession): SessionWrite["summary"] {
  return {
    id: state.id,
    programId: program.id,
    scheduledDate: state.scheduledDate,
    status: state.status,
    exerciseCount: state.entries.length,
    ...summarizeOutcomes(state.entries.flatMap(({ outcome }) => outcome ?? [])),
  };
}

export function buildSessionWrite(session: ActiveSession): SessionWrite {
  const { program, state } = session;
  // A clock that was set back must not end the session before its start.
  const endedAt = new Date(Math.max(state.updatedAt, state.startedAt)).toISOString();
  return {
    kind: "session",
    id: state.id,
    body: {
      programId: program.id,
      scheduledDate: state.scheduledDate,
      startedAt: new Date(state.startedAt).toISOString(),
      endedAt: state.status === "in_progress" ? null : endedAt,
      status: state.status,
    },
    summary: summarizeSession(session),
    programName: program.name,
    programVersion: program.version,
  };
}

export function buildLogWrite(session: ActiveSession, exerciseIndex: number): LogWrite {
  const { state } = session;
  const entry = state.entries[exerciseIndex];
  if (!entry?.outcome) throw new RangeError(`exerciseIndex ${exerciseIndex} has no outcome`);
  const { id, prescriptionKey, order, exercise, sets, reps, holdSeconds, bodySide } =
    getPrescription(session, exerciseIndex);
  return {
    kind: "log",
    id: entry.logId,
    body: {
      ...entry.outcome,
      note: entry.outcome.note?.trim() || null,
      sessionId: state.id,
      prescriptionId: id,
      revision: entry.revision,
      loggedAt: new Date(state.updatedAt).toISOString(),
    },
    summary: summarizeSession(session),
    prescription: {
      prescriptionKey,
      order,
      exerciseId: exercise.id,
      exerciseName: exercise.name,
      sets,
      reps,
      holdSeconds,
      bodySide,
    },
  };
}
