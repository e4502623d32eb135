import { z } from "zod";

import type { Dose } from "./dose";

export const DEFAULT_REST_SECONDS = 30;

const GET_READY_MS = 8_000;
const CHANGE_SIDE_MS = 15_000;
/** Allowance for reading the cues before an exercise and rating it afterwards. */
const TRANSITION_MS = 40_000;

/** `durationMs` is one direction of the movement, or one whole cycle if `isCyclic`. */
export const tempoSchema = z.object({ durationMs: z.number().positive(), isCyclic: z.boolean() });

export type Tempo = z.infer<typeof tempoSchema>;

export const DEFAULT_TEMPO: Tempo = { durationMs: 2_000, isCyclic: false };

type BreakPhase = "getReady" | "rest" | "changeSide";

/** "cycle" is a whole repetition of a movement that has no turning point, such as a circle. */
export type Phase = BreakPhase | "move" | "hold" | "release" | "cycle";

/** One timed interval. A break carries the `set`, `rep` and `side` of the repetition after it. */
export interface Step {
  phase: Phase;
  durationMs: number;
  /** 1-based, counted per side. */
  set: number;
  /** 1-based, counted per set. */
  rep: number;
  side: "left" | "right" | null;
}

type Interval = Pick<Step, "phase" | "durationMs">;

export function isBreak(step: Step): step is Step & { phase: BreakPhase } {
  return step.phase === "getReady" || step.phase === "rest" || step.phase === "changeSide";
}

export function isRepetitionStart({ phase }: Step): boolean {
  return phase === "move" || phase === "cycle";
}

function sumDurationMs(intervals: readonly Interval[]): number {
  return intervals.reduce((sum, { durationMs }) => sum + durationMs, 0);
}

function buildRepetition({ holdSeconds }: Dose, { durationMs, isCyclic }: Tempo): Interval[] {
  if (isCyclic && holdSeconds === 0) return [{ phase: "cycle", durationMs }];
  const movementMs = isCyclic ? durationMs / 2 : durationMs;
  return [
    { phase: "move", durationMs: movementMs },
    { phase: "hold", durationMs: holdSeconds * 1000 },
    { phase: "release", durationMs: movementMs },
  ];
}

export function getRepetitionMs(dose: Dose, tempo: Tempo): number {
  return sumDurationMs(buildRepetition(dose, tempo));
}

function listSides({ bodySide }: Dose): Step["side"][] {
  return bodySide === "each" ? ["left", "right"] : [bodySide ?? null];
}

function getBreakBefore(dose: Dose, sideIndex: number, set: number): Interval {
  if (set > 1) {
    return { phase: "rest", durationMs: (dose.restSeconds ?? DEFAULT_REST_SECONDS) * 1000 };
  }
  return sideIndex === 0
    ? { phase: "getReady", durationMs: GET_READY_MS }
    : { phase: "changeSide", durationMs: CHANGE_SIDE_MS };
}

/**
 * Lists every interval of an exercise in order. With `bodySide: "each"`, all sets of the left
 * side come first, so that a patient who is lying down turns over once.
 */
export function buildTimeline(dose: Dose, tempo: Tempo = DEFAULT_TEMPO): Step[] {
  const repetition = buildRepetition(dose, tempo);
  const steps: Step[] = [];
  listSides(dose).forEach((side, sideIndex) => {
    for (let set = 1; set <= dose.sets; set += 1) {
      steps.push({ ...getBreakBefore(dose, sideIndex, set), set, rep: 1, side });
      for (let rep = 1; rep <= dose.reps; rep += 1) {
        steps.push(...repetition.map((interval) => ({ ...interval, set, rep, side })));
      }
    }
  });
  return steps.filter((step) => step.durationMs > 0);
}

/** The length of a guided session over `doses` at the default tempo, in whole minutes. */
export function estimateProgramMinutes(doses: readonly Dose[]): number {
  const timedMs = sumDurationMs(doses.flatMap((dose) => buildTimeline(dose)));
  return Math.round((timedMs + doses.length * TRANSITION_MS) / 60_000);
}
