import { useEffect, useEffectEvent, useRef } from "react";

import { useServices } from "../../../hooks/useServices";
import { useSession } from "../../../hooks/useSessionStore";
import { isRepetitionStart } from "../../../lib/exerciseTimeline";
import { getCurrentStep } from "../../../lib/session/activeSession";
import { getCue, getWarningCue } from "../../../lib/session/sessionCues";
import { getRun } from "../../../lib/session/sessionState";
import { playHaptic } from "../../../services/haptics";
import { announceMessage } from "../../../services/screenReader";
import { speakCue, stopSpeaking } from "../../../services/speech";
import { getAnnouncement } from "./getAnnouncement";
import { useVoiceSetting } from "./useVoiceSetting";

/** Speaks, announces and vibrates in time with the session. Renders nothing. */
export function SessionCues(): null {
  const { crashReporter } = useServices();
  const { isVoiceOn } = useVoiceSetting();
  const step = useSession(getCurrentStep);
  const run = useSession(({ state }) => getRun(state));
  const cueText = useSession((session) => getCue(session)?.text);
  const announcement = useSession(getAnnouncement);
  const previousStep = useRef(step);

  const reportError = useEffectEvent((error: unknown) => {
    crashReporter.recordError(error, "speakCue");
  });
  const playCue = useEffectEvent((cue: { text: string; announcement: string | null }) => {
    // With the voice on, a screen reader would say the same words over it.
    if (isVoiceOn) speakCue(cue.text).catch(reportError);
    else if (cue.announcement) announceMessage(cue.announcement);
  });

  useEffect(() => {
    if (cueText && isVoiceOn !== undefined) playCue({ text: cueText, announcement });
  }, [cueText, announcement, isVoiceOn, step]);

  useEffect(() => {
    const warning = step && getWarningCue(step);
    if (!warning || !run || run.pausedAt !== null) return undefined;
    const delayMs = run.endsAt - warning.remainingMs - Date.now();
    if (delayMs <= 0) return undefined;
    const { text } = warning;
    const timer = setTimeout(() => playCue({ text, announcement: text }), delayMs);
    return () => clearTimeout(timer);
  }, [step, run]);

  useEffect(() => {
    if (!isVoiceOn) return undefined;
    return () => void stopSpeaking().catch(reportError);
  }, [isVoiceOn]);

  useEffect(() => {
    if (previousStep.current === step) return;
    if (previousStep.current?.phase === "hold") playHaptic("heavy");
    else if (step && isRepetitionStart(step)) playHaptic("light");
    previousStep.current = step;
  }, [step]);

  return null;
}
