import type { Dose } from "./dose";

export const DEFAULT_REST_SECONDS = 30;

const GET_READY_MS = 8_000;
const MOVE_MS = 2_000;
const CHANGE_SIDE_MS = 15_000;
/** Allowance for reading the cues before an exercise and rating it afterwards. */
const TRANSITION_MS = 40_000;

export type Phase = "getReady" | "move" | "hold" | "release" | "rest" | "changeSide";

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

export function isBreak({ phase }: Step): boolean {
  return phase === "getReady" || phase === "rest" || phase === "changeSide";
}

function listSides({ bodySide }: Dose): Step["side"][] {
  return bodySide === "each" ? ["left", "right"] : [bodySide ?? null];
}

function getBreakBefore(
  dose: Dose,
  sideIndex: number,
  set: number,
): Pick<Step, "phase" | "durationMs"> {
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
export function buildTimeline(dose: Dose): Step[] {
  const steps: Step[] = [];
  listSides(dose).forEach((side, sideIndex) => {
    for (let set = 1; set <= dose.sets; set += 1) {
      steps.push({ ...getBreakBefore(dose, sideIndex, set), set, rep: 1, side });
      for (let rep = 1; rep <= dose.reps; rep += 1) {
        steps.push(
          { phase: "move", durationMs: MOVE_MS, set, rep, side },
          { phase: "hold", durationMs: dose.holdSeconds * 1000, set, rep, side },
          { phase: "release", durationMs: MOVE_MS, set, rep, side },
        );
      }
    }
  });
  return steps.filter((step) => step.durationMs > 0);
}

/** The length of a guided session over `doses`, in whole minutes. */
export function estimateProgramMinutes(doses: readonly Dose[]): number {
  const timedMs = doses.flatMap(buildTimeline).reduce((sum, step) => sum + step.durationMs, 0);
  return Math.round((timedMs + doses.length * TRANSITION_MS) / 60_000);
}
