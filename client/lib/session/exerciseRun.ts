import { z } from "zod";

import { isBreak, type Step } from "../exerciseTimeline";

export const EXTRA_REST_SECONDS = 15;

/** A position in an exercise's timeline. Times are epoch milliseconds. */
export const runSchema = z.object({
  stepIndex: z.int().nonnegative(),
  /** The step's duration, including any added rest. */
  durationMs: z.number(),
  endsAt: z.number(),
  pausedAt: z.number().nullable(),
});

export type Run = z.infer<typeof runSchema>;

export type RunAction = "tick" | "pause" | "resume" | "addRest" | "skipRest" | "completeSet";

/** Returns `null` when `stepIndex` is past the end of `timeline`. */
export function startStep(timeline: readonly Step[], stepIndex: number, now: number): Run | null {
  const step = timeline[stepIndex];
  if (!step) return null;
  return { stepIndex, durationMs: step.durationMs, endsAt: now + step.durationMs, pausedAt: null };
}

export function getRemainingMs(run: Run, now: number): number {
  return Math.min(run.durationMs, Math.max(0, run.endsAt - (run.pausedAt ?? now)));
}

/** Moves past every step that ended by `now`. Each step starts when the previous one ended. */
function catchUp(timeline: readonly Step[], run: Run, now: number): Run | null {
  if (run.pausedAt !== null) return run;
  // The clock was set back: restart the step instead of waiting for the clock.
  if (run.endsAt - now > run.durationMs) return { ...run, endsAt: now + run.durationMs };

  let current: Run | null = run;
  while (current && current.endsAt <= now) {
    current = startStep(timeline, current.stepIndex + 1, current.endsAt);
  }
  return current;
}

function findSetEnd(timeline: readonly Step[], stepIndex: number, { set, side }: Step): number {
  const endIndex = timeline.findIndex(
    (step, index) => index > stepIndex && (step.set !== set || step.side !== side),
  );
  return endIndex === -1 ? timeline.length : endIndex;
}

/** Applies `action` at `now`. Returns `null` once the exercise is over. */
export function applyRunAction(
  timeline: readonly Step[],
  previous: Run,
  action: RunAction,
  now: number,
): Run | null {
  const run = catchUp(timeline, previous, now);
  const step = run && timeline[run.stepIndex];
  if (!run || !step) return null;

  switch (action) {
    case "tick":
      return run;
    case "pause":
      return run.pausedAt === null ? { ...run, pausedAt: now } : run;
    case "resume":
      return { ...run, endsAt: now + getRemainingMs(run, now), pausedAt: null };
    case "addRest": {
      if (!isBreak(step)) return run;
      const extraMs = EXTRA_REST_SECONDS * 1000;
      return { ...run, durationMs: run.durationMs + extraMs, endsAt: run.endsAt + extraMs };
    }
    case "skipRest":
      return isBreak(step) ? startStep(timeline, run.stepIndex + 1, now) : run;
    case "completeSet":
      return startStep(timeline, findSetEnd(timeline, run.stepIndex, step), now);
  }
}
