import { i18n } from "../../locales/i18n";
import { describeDose } from "../dose";
import { getRepetitionMs, isBreak, type Step } from "../exerciseTimeline";
import { getCurrentStep, getPrescription, type ActiveSession } from "./activeSession";

const HOLD_WARNING_SECONDS = 10;
const BREAK_WARNING_SECONDS = 4;
const MIN_WARNED_BREAK_SECONDS = 15;
const MIN_CUE_DISPLAY_MS = 8_000;

export interface Cue {
  text: string;
  /** False for the cues within a set, which would keep a screen reader talking. */
  isAnnounced: boolean;
}

function getStepText({ phase, set, rep, side, durationMs }: Step, hasHold: boolean): string | null {
  const sideName = side ? i18n.t(`session:run.side.${side}`) : "";
  switch (phase) {
    case "getReady":
      return side
        ? i18n.t("session:speech.getReadySide", { side: sideName })
        : i18n.t("session:speech.getReady");
    case "move":
    case "cycle":
      return String(rep);
    case "hold":
      return i18n.t("session:speech.hold");
    case "release":
      return hasHold ? i18n.t("session:speech.release") : null;
    case "rest":
      return i18n.t("session:speech.rest", { set: set - 1, seconds: durationMs / 1000 });
    case "changeSide":
      return i18n.t("session:speech.changeSide", { side: sideName });
  }
}

/** The cue to show or say in `step`. Each set starts at the next cue, and each stays long enough to read. */
export function getPerformanceCue(session: ActiveSession, { set, rep }: Step): string | undefined {
  const prescription = getPrescription(session);
  const cues = prescription.exercise.performanceCues;
  const repetitionMs = getRepetitionMs(prescription, session.state.tempo);
  const repsPerCue = Math.ceil(MIN_CUE_DISPLAY_MS / repetitionMs);
  return cues[(set - 1 + Math.floor((rep - 1) / repsPerCue)) % cues.length];
}

/** What to say on reaching the session's current stage or step. */
export function getCue(session: ActiveSession): Cue | null {
  const { stage } = session.state;
  const prescription = getPrescription(session);
  const announce = (text: string): Cue => ({ text, isAnnounced: true });

  if (stage.name === "intro") {
    const { name, setupCues } = prescription.exercise;
    const text = i18n.t("session:speech.intro", { name, dose: describeDose(prescription) });
    return announce([text, ...setupCues].join(" "));
  }
  if (stage.name === "summary") return announce(i18n.t("session:speech.sessionDone"));
  if (stage.name === "rating" && stage.draft.completed) {
    return announce(i18n.t("session:speech.exerciseDone"));
  }
  if (stage.name === "run" && stage.run.pausedAt !== null) {
    return announce(i18n.t("session:speech.paused"));
  }
  const step = getCurrentStep(session);
  const text = step && getStepText(step, prescription.holdSeconds > 0);
  if (!text) return null;
  if (!isBreak(step)) return { text, isAnnounced: false };
  return announce([text, getPerformanceCue(session, step)].filter(Boolean).join(" "));
}

/** What to say shortly before a long hold or break ends. */
export function getWarningCue(step: Step): { text: string; remainingMs: number } | null {
  if (step.phase === "hold" && step.durationMs >= 2 * HOLD_WARNING_SECONDS * 1000) {
    const text = i18n.t("session:speech.secondsLeft", { seconds: HOLD_WARNING_SECONDS });
    return { text, remainingMs: HOLD_WARNING_SECONDS * 1000 };
  }
  if (isBreak(step) && step.durationMs >= MIN_WARNED_BREAK_SECONDS * 1000) {
    const text = i18n.t("session:speech.nextSet", { set: step.set });
    return { text, remainingMs: BREAK_WARNING_SECONDS * 1000 };
  }
  return null;
}
