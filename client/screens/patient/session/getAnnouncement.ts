import { isRepetitionStart } from "../../../lib/exerciseTimeline";
import {
  getCurrentStep,
  getPrescription,
  type ActiveSession,
} from "../../../lib/session/activeSession";
import { getCue } from "../../../lib/session/sessionCues";
import { i18n } from "../../../locales/i18n";

const MIN_ANNOUNCED_HOLD_SECONDS = 10;

/**
 * What a screen reader says in place of the voice. Within a set that is only its start and its
 * long holds, since repetition counts and short holds would keep the screen reader talking.
 */
export function getAnnouncement(session: ActiveSession): string | null {
  const cue = getCue(session);
  if (!cue) return null;
  if (cue.isAnnounced) return cue.text;

  const step = getCurrentStep(session);
  if (step && isRepetitionStart(step)) {
    return step.rep === 1 ? i18n.t("session:speech.startSet", { set: step.set }) : null;
  }
  return getPrescription(session).holdSeconds >= MIN_ANNOUNCED_HOLD_SECONDS ? cue.text : null;
}
