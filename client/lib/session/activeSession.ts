import { z } from "zod";

import type { Exercise } from "../../api/generated";
import { REGIONS } from "../../constants/regions";
import { bodySideSchema } from "../dose";
import { buildTimeline, type Step, type Tempo } from "../exerciseTimeline";
import { reduceSession, type SessionEvent } from "./sessionMachine";
import type { SessionState } from "./sessionState";

/** The fields of an exercise that the session's screens depend on. */
const exerciseSchema = z.object({
  id: z.string(),
  name: z.string(),
  region: z.enum(REGIONS),
  setupCues: z.array(z.string()),
  performanceCues: z.array(z.string()),
});

const prescriptionSchema = z.object({
  id: z.string(),
  prescriptionKey: z.string(),
  order: z.int(),
  sets: z.int(),
  reps: z.int(),
  holdSeconds: z.int(),
  bodySide: bodySideSchema.nullable(),
  restSeconds: z.int().nullable(),
  resistance: z.string().nullable(),
  note: z.string().nullable(),
  exercise: z.custom<Exercise>((value) => exerciseSchema.safeParse(value).success),
});

/** The copy of a program version that a session keeps, so that a new version cannot alter it. */
export const sessionProgramSchema = z.object({
  id: z.string(),
  name: z.string(),
  version: z.int(),
  precautions: z.string().nullable(),
  prescriptions: z.array(prescriptionSchema),
});

export type SessionProgram = z.infer<typeof sessionProgramSchema>;
export type SessionPrescription = z.infer<typeof prescriptionSchema>;

export interface ActiveSession {
  program: SessionProgram;
  state: SessionState;
}

const timelines = new WeakMap<SessionPrescription, { tempo: Tempo; steps: readonly Step[] }>();

export function getPrescription(
  { program, state }: ActiveSession,
  exerciseIndex: number = state.exerciseIndex,
): SessionPrescription {
  const prescription = program.prescriptions[exerciseIndex];
  if (!prescription) throw new RangeError(`exerciseIndex ${exerciseIndex} has no prescription`);
  return prescription;
}

/** Memoized, so that a step keeps its identity between events. */
function getTimeline(session: ActiveSession): readonly Step[] {
  const prescription = getPrescription(session);
  const { tempo } = session.state;
  const cached = timelines.get(prescription);
  if (cached?.tempo === tempo) return cached.steps;
  const steps = buildTimeline(prescription, tempo);
  timelines.set(prescription, { tempo, steps });
  return steps;
}

/** The running or paused step, or `null` in any other stage. */
export function getCurrentStep(session: ActiveSession): Step | null {
  const { stage } = session.state;
  return stage.name === "run" ? (getTimeline(session)[stage.run.stepIndex] ?? null) : null;
}

/** Returns `session` itself when `event` changes nothing. */
export function applySessionEvent(
  session: ActiveSession,
  event: SessionEvent,
  now: number,
): ActiveSession {
  const state = reduceSession(session.state, getTimeline(session), event, now);
  return state === session.state ? session : { ...session, state };
}
