import { DEFAULT_TEMPO, type Step, type Tempo } from "../exerciseTimeline";
import { isHighPain } from "../pain";
import type { Outcome } from "../writes";
import { applyRunAction, startStep, type Run, type RunAction } from "./exerciseRun";
import { isFullyLogged, type SessionState, type Stage } from "./sessionState";

export type SessionEvent =
  | { type: "start"; tempo?: Tempo }
  | { type: RunAction | "skip" | "cancelSkip" | "review" | "previous" | "continue" }
  | { type: "editDraft"; changes: Partial<Outcome> }
  | { type: "logSaved"; outcome: Outcome };

const EMPTY_OUTCOME: Outcome = {
  completed: false,
  rpe: null,
  pain: null,
  note: null,
  skipReason: null,
};

/** The saved outcome of the current exercise, if the patient came back to it. */
export function getSavedOutcome(state: SessionState): Outcome | null {
  return state.entries[state.exerciseIndex]?.outcome ?? null;
}

/** The outcome to log when the patient exits with `pain`, or `null` if nothing needs a log. */
export function getExitOutcome(state: SessionState, pain: number | null): Outcome | null {
  if (state.stage.name === "rating") {
    return { ...state.stage.draft, pain: pain ?? state.stage.draft.pain };
  }
  return pain === null ? null : { ...(getSavedOutcome(state) ?? EMPTY_OUTCOME), pain };
}

function createRatingStage(
  state: SessionState,
  completed: boolean,
  interruptedRun: Run | null = null,
): Stage {
  const saved = getSavedOutcome(state) ?? EMPTY_OUTCOME;
  const draft = completed
    ? { ...saved, completed, skipReason: null }
    : { ...saved, completed, rpe: null };
  return { name: "rating", draft, interruptedRun };
}

function enterRun(state: SessionState, run: Run | null): SessionState {
  if (state.stage.name === "run" && state.stage.run === run) return state;
  const stage: Stage = run ? { name: "run", run } : createRatingStage(state, true);
  return { ...state, hasActivity: true, stage };
}

function enterNextExercise(state: SessionState): SessionState {
  return state.exerciseIndex + 1 < state.entries.length
    ? { ...state, exerciseIndex: state.exerciseIndex + 1, stage: { name: "intro" } }
    : { ...state, stage: { name: "summary" } };
}

function recordOutcome(state: SessionState, outcome: Outcome): SessionState {
  const entries = state.entries.map((entry, index) =>
    index === state.exerciseIndex ? { ...entry, outcome } : entry,
  );
  const recorded = { ...state, hasActivity: true, entries };
  return isHighPain(outcome.pain)
    ? { ...recorded, stage: { name: "painNotice" } }
    : enterNextExercise(recorded);
}

function getNextState(
  state: SessionState,
  timeline: readonly Step[],
  event: SessionEvent,
  now: number,
): SessionState {
  const { stage, exerciseIndex } = state;
  switch (event.type) {
    case "start": {
      if (stage.name !== "intro") return state;
      // The first step is a break, which is the same at every tempo.
      const run = startStep(timeline, 0, now);
      return enterRun({ ...state, tempo: event.tempo ?? DEFAULT_TEMPO }, run);
    }
    case "skip": {
      if (stage.name !== "intro" && stage.name !== "run") return state;
      const run = stage.name === "run" ? applyRunAction(timeline, stage.run, "pause", now) : null;
      // Stopping a repeat must not replace the completed log with a skip.
      const isCompleted = getSavedOutcome(state)?.completed ?? false;
      return { ...state, stage: createRatingStage(state, isCompleted, run) };
    }
    case "cancelSkip": {
      if (stage.name !== "rating" || stage.draft.completed) return state;
      const run = stage.interruptedRun;
      return { ...state, stage: run ? { name: "run", run } : { name: "intro" } };
    }
    case "review": {
      const saved = getSavedOutcome(state);
      if (stage.name !== "intro" || !saved) return state;
      return { ...state, stage: createRatingStage(state, saved.completed) };
    }
    case "previous":
      if (stage.name === "summary") return { ...state, stage: { name: "intro" } };
      if (stage.name !== "intro" || exerciseIndex === 0) return state;
      return { ...state, exerciseIndex: exerciseIndex - 1 };
    case "continue": {
      const isLogged = stage.name === "intro" && getSavedOutcome(state) !== null;
      return isLogged || stage.name === "painNotice" ? enterNextExercise(state) : state;
    }
    case "editDraft":
      if (stage.name !== "rating") return state;
      return { ...state, stage: { ...stage, draft: { ...stage.draft, ...event.changes } } };
    case "logSaved":
      return recordOutcome(state, event.outcome);
    default:
      if (stage.name !== "run") return state;
      return enterRun(state, applyRunAction(timeline, stage.run, event.type, now));
  }
}

/**
 * The guided session's transition function. `timeline` belongs to the current exercise.
 * Returns `state` itself when `event` does not apply, as with a second tap on one button.
 */
export function reduceSession(
  state: SessionState,
  timeline: readonly Step[],
  event: SessionEvent,
  now: number,
): SessionState {
  const next = getNextState(state, timeline, event, now);
  return next === state ? state : { ...next, updatedAt: now };
}

/**
 * Ends the session. `logged` is `state` after the exit's own log, if it had one. The exercise
 * and the stage stay as they were, unless that log needs the high-pain notice.
 */
export function endSessionState(
  state: SessionState,
  logged: SessionState,
  now: number,
): SessionState {
  return {
    ...logged,
    status: isFullyLogged(state) ? "completed" : "partial",
    updatedAt: now,
    exerciseIndex: state.exerciseIndex,
    stage: logged.stage.name === "painNotice" ? logged.stage : state.stage,
  };
}
