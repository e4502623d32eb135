import { randomUUID } from "node:crypto";

import { applySessionEvent } from "../../lib/session/activeSession";
import { createSessionState } from "../../lib/session/sessionState";
import { createSessionStorage } from "../../services/session/sessionStorage";
import { buildExercise, buildPrescription, buildProgram } from "./exerciseBuilders";

export const MONDAY = "2027-03-01";
const RATED_OUTCOME = { completed: true, rpe: 4, pain: 2, note: null, skipReason: null };

const EXERCISE_NAMES = ["Heel Slide", "Glute Bridge", "Wall Slide", "Calf Raise"];

/** A Monday, Wednesday and Friday program with one prescription for each item of `doses`. */
export function buildSessionProgram(doses = [{}, {}], overrides = {}) {
  const prescriptions = doses.map((dose, index) =>
    buildPrescription({
      order: index,
      exercise: buildExercise({ name: EXERCISE_NAMES[index] }),
      ...dose,
    }),
  );
  return buildProgram({
    startDate: MONDAY,
    effectiveFrom: MONDAY,
    prescriptions,
    ...overrides,
  });
}

/** A session of `program` that began now and has received `events`. */
export function buildActiveSession(program = buildSessionProgram(), events = []) {
  const state = createSessionState(program.prescriptions.length, MONDAY, Date.now(), randomUUID);
  return events.reduce((session, event) => applySessionEvent(session, event, Date.now()), {
    program,
    state,
  });
}

export function buildLogEvent(outcome = {}) {
  return { type: "logSaved", outcome: { ...RATED_OUTCOME, ...outcome } };
}

export function storeActiveSession(userId, program, events) {
  return createSessionStorage(userId).saveSession(buildActiveSession(program, events));
}
