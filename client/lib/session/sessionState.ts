import { z } from "zod";

import { DEFAULT_TEMPO, tempoSchema } from "../exerciseTimeline";
import { outcomeSchema, sessionStatusSchema } from "../writes";
import { runSchema, type Run } from "./exerciseRun";

const stageSchema = z.discriminatedUnion("name", [
  z.object({ name: z.literal("intro") }),
  z.object({ name: z.literal("run"), run: runSchema }),
  z.object({
    name: z.literal("rating"),
    draft: outcomeSchema,
    /** The paused run that a skip interrupted, restored if the skip is cancelled. */
    interruptedRun: runSchema.nullable(),
  }),
  z.object({ name: z.literal("painNotice") }),
  z.object({ name: z.literal("summary") }),
]);

const entrySchema = z.object({
  /** Fixed when the session is created, so that saving again replaces the log. */
  logId: z.string(),
  revision: z.int(),
  outcome: outcomeSchema.nullable(),
});

/** Times are epoch milliseconds. */
export const sessionStateSchema = z.object({
  id: z.string(),
  status: sessionStatusSchema,
  scheduledDate: z.string(),
  startedAt: z.number(),
  updatedAt: z.number(),
  /** False until an exercise is started or logged. */
  hasActivity: z.boolean(),
  exerciseIndex: z.int().nonnegative(),
  stage: stageSchema,
  /** Fixed when an exercise starts. Release 1.0.0 stored none. */
  tempo: tempoSchema.default(DEFAULT_TEMPO),
  /** One for each prescription, in program order. */
  entries: z.array(entrySchema),
});

export type SessionState = z.infer<typeof sessionStateSchema>;
export type Stage = z.infer<typeof stageSchema>;

const ABANDONMENT_TIMEOUT_MS = 12 * 60 * 60 * 1000;

export function createSessionState(
  exerciseCount: number,
  scheduledDate: string,
  now: number,
  createId: () => string,
): SessionState {
  return {
    id: createId(),
    status: "in_progress",
    scheduledDate,
    startedAt: now,
    updatedAt: now,
    hasActivity: false,
    exerciseIndex: 0,
    stage: { name: "intro" },
    tempo: DEFAULT_TEMPO,
    entries: Array.from({ length: exerciseCount }, () => ({
      logId: createId(),
      revision: 0,
      outcome: null,
    })),
  };
}

/** Pauses a stored run at the start of its step, since the patient has to take position again. */
export function restoreSessionState(state: SessionState): SessionState {
  if (state.stage.name !== "run") return state;
  const { run } = state.stage;
  return {
    ...state,
    stage: { name: "run", run: { ...run, pausedAt: run.endsAt - run.durationMs } },
  };
}

export function isAbandoned(state: SessionState, now: number): boolean {
  return now - state.updatedAt >= ABANDONMENT_TIMEOUT_MS;
}

/** Increments the log revision of the current exercise. */
export function incrementRevision(state: SessionState): SessionState {
  const entries = state.entries.map((entry, index) =>
    index === state.exerciseIndex ? { ...entry, revision: entry.revision + 1 } : entry,
  );
  return { ...state, entries };
}

export function getRun({ stage }: SessionState): Run | null {
  return stage.name === "run" ? stage.run : null;
}

/** Whether every exercise is completed or skipped. */
export function isFullyLogged({ entries }: SessionState): boolean {
  return entries.every(({ outcome }) => outcome !== null);
}
