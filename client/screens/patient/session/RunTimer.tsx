import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ProgressRing } from "../../../components/ProgressRing";
import { Text } from "../../../components/Text";
import { Fonts, Spacing } from "../../../constants/theme";
import { useFontScale } from "../../../hooks/useFontScale";
import { useIsCompact } from "../../../hooks/useIsCompact";
import { useSession } from "../../../hooks/useSessionStore";
import { isBreak, isRepetitionStart, type Step } from "../../../lib/exerciseTimeline";
import { getPrescription } from "../../../lib/session/activeSession";
import type { Run } from "../../../lib/session/exerciseRun";
import { announceMessage } from "../../../services/screenReader";
import { useRemainingSeconds } from "./useRemainingSeconds";
import { useRunProgress } from "./useRunProgress";

const RING_SIZE = 196;
const COMPACT_RING_SIZE = 128;
/** The width of a two-digit counter at the default text size. */
const MIN_COUNTER_WIDTH = 38;

interface RunTimerProps {
  run: Run;
  step: Step;
}

export function RunTimer({ run, step }: RunTimerProps): ReactElement {
  const { t } = useTranslation("session");
  const { sets, reps } = useSession(getPrescription);
  return (
    <View style={styles.row}>
      <Counter name={t("run.set")} value={step.set} total={sets} />
      <TimerRing run={run} step={step} />
      <Counter name={t("run.rep")} value={step.rep} total={reps} />
    </View>
  );
}

function useRingSize(): number {
  const countersWidth = 2 * MIN_COUNTER_WIDTH * useFontScale();
  const availableWidth = useWindowDimensions().width - 2 * Spacing.lg - countersWidth;
  return Math.min(useIsCompact() ? COMPACT_RING_SIZE : RING_SIZE, availableWidth);
}

/** The ring fills while the patient moves, then empties over the hold, the return or the break. */
function TimerRing({ run, step }: RunTimerProps): ReactElement {
  const { holdSeconds } = useSession(getPrescription);
  const size = useRingSize();
  const isAfterHold = step.phase === "release" && holdSeconds > 0;
  const isFilling = isRepetitionStart(step);
  const progress = useRunProgress(run, isFilling || isAfterHold ? 0 : 1, isFilling ? 1 : 0);
  const isCounting = run.pausedAt === null && !isBreak(step);
  return (
    <ProgressRing
      progress={progress}
      size={size}
      strokeWidth={size / 16}
      color={isCounting ? "accent" : "textSubtle"}
    >
      <TimerReadout run={run} step={step} holdSeconds={holdSeconds} ringSize={size} />
    </ProgressRing>
  );
}

interface TimerReadoutProps extends RunTimerProps {
  holdSeconds: number;
  ringSize: number;
}

/** Counts down a hold or a break. An exercise without a hold shows its repetition instead. */
function TimerReadout({ run, step, holdSeconds, ringSize }: TimerReadoutProps): ReactElement {
  const { t } = useTranslation("session");
  const seconds = useRemainingSeconds(run);
  const isPaused = run.pausedAt !== null;
  const isCountdown = step.phase === "hold" || isBreak(step);
  const isHoldIdle = !isCountdown && holdSeconds > 0;
  const idleSeconds = step.phase === "move" ? holdSeconds : 0;
  const movementValue = isHoldIdle ? idleSeconds : step.rep;
  const value = isCountdown ? seconds : movementValue;
  const phase = t(isPaused ? "run.paused" : `run.phase.${step.phase}`);
  const fontSize = ringSize * (value < 100 ? 0.44 : 0.34);
  const status = isCountdown ? t("run.timer.remaining", { phase, count: seconds }) : phase;
  const announceStatus = (): void => announceMessage(status);

  // A screen reader re-reads the focused element whenever its label changes, so the label is
  // constant throughout a set, a break or a pause.
  function getLabel(): string {
    if (isPaused) return status;
    if (isBreak(step)) return t("run.timer.break", { phase, count: run.durationMs / 1000 });
    return holdSeconds > 0 ? t("run.timer.hold", { count: holdSeconds }) : t("run.timer.name");
  }

  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={getLabel()}
      accessibilityHint={t("run.timer.hint")}
      // A double tap arrives as onAccessibilityTap on iOS, and as the activate action on Android.
      onAccessibilityTap={announceStatus}
      accessibilityActions={[{ name: "activate", label: t("run.timer.action") }]}
      onAccessibilityAction={announceStatus}
      style={styles.readout}
    >
      <Text
        aria-hidden
        variant="label"
        color={isPaused || isBreak(step) ? "text" : "accent"}
        allowFontScaling={false}
        style={{ fontSize: ringSize / 11, lineHeight: ringSize / 9 }}
      >
        {phase}
      </Text>
      <Text
        aria-hidden
        variant="numberLarge"
        color={isHoldIdle || isPaused ? "textSubtle" : "text"}
        allowFontScaling={false}
        style={[styles.value, { fontSize, lineHeight: fontSize * 1.1 }]}
      >
        {value}
      </Text>
    </View>
  );
}

function Counter(props: { name: string; value: number; total: number }): ReactElement {
  const { t } = useTranslation("session");
  const { name, value, total } = props;
  return (
    <View
      accessible
      role="group"
      accessibilityLabel={t("run.counter", { name, value, total })}
      style={styles.counter}
    >
      <Text variant="label">{name}</Text>
      <View style={styles.fraction}>
        <Text variant="numberMedium" style={styles.counterValue}>
          {value}
        </Text>
        <Text variant="number" color="textSubtle">{`/${total}`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  readout: { alignItems: "center", paddingTop: 6 },
  // From a metre away, the monospaced font's dotted zero reads as an eight.
  value: { fontFamily: Fonts.bodyStrong, fontVariant: ["tabular-nums"] },
  counter: { flex: 1, alignItems: "center" },
  // Large text wraps the total under the value, so that the counters stay beside the ring.
  fraction: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
  },
  counterValue: { fontSize: 28, lineHeight: 36 },
});
