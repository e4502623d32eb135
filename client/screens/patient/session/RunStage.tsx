import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/Text";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { useIsCompact } from "../../../hooks/useIsCompact";
import { useSession } from "../../../hooks/useSessionStore";
import { isBreak, type Phase, type Step } from "../../../lib/exerciseTimeline";
import { getCurrentStep, getPrescription } from "../../../lib/session/activeSession";
import type { Run } from "../../../lib/session/exerciseRun";
import { getPerformanceCue } from "../../../lib/session/sessionCues";
import { getRun } from "../../../lib/session/sessionState";
import { ExerciseHeading } from "./ExerciseHeading";
import { RunControls } from "./RunControls";
import { RunTimer } from "./RunTimer";
import { SessionDemo } from "./SessionDemo";
import { SessionFrame, type StageProps } from "./SessionFrame";
import { useRunProgress } from "./useRunProgress";

/** The figure's position at the start and end of a phase: 0 and 2 are the start pose, 1 the end pose. */
const POSE_RANGES: Record<Phase, [number, number]> = {
  getReady: [0, 0],
  move: [0, 1],
  hold: [1, 1],
  release: [1, 2],
  cycle: [0, 2],
  rest: [0, 0],
  changeSide: [0, 0],
};

interface RunProps {
  run: Run;
  step: Step;
}

export function RunStage({ onExit }: StageProps): ReactElement {
  const isCompact = useIsCompact();
  // On a short screen, a heading in large text would push the timer out of view.
  const isHeadingLast = useHasLargeText() && isCompact;
  return (
    <SessionFrame onExit={onExit} footer={<RunControls />}>
      {!isHeadingLast && <ExerciseHeading />}
      <RunContent />
      {isHeadingLast && <ExerciseHeading />}
    </SessionFrame>
  );
}

/** The only part of the stage that renders on each step. */
function RunContent(): ReactElement | null {
  const run = useSession(({ state }) => getRun(state));
  const step = useSession(getCurrentStep);
  // Large text makes the stage scroll, and the timer is the part that must stay in view.
  const isTimerFirst = useHasLargeText();
  if (!run || !step) return null;
  const demo = <RunDemo run={run} step={step} minHeight={isTimerFirst ? 200 : 90} />;
  const timer = <RunTimer run={run} step={step} />;
  return (
    <>
      {isTimerFirst ? timer : demo}
      <RunCaption step={step} />
      {isTimerFirst ? demo : timer}
    </>
  );
}

function RunDemo({ run, step, minHeight }: RunProps & { minHeight: number }): ReactElement {
  const { t } = useTranslation("session");
  const { exercise } = useSession(getPrescription);
  const [from, to] = POSE_RANGES[step.phase];
  const progress = useRunProgress(run, from, to);
  return (
    <SessionDemo
      exercise={exercise}
      side={step.side}
      progress={progress}
      isVideoPaused={run.pausedAt !== null || isBreak(step)}
      minHeight={minHeight}
      label={step.side && t(`run.side.${step.side}`)}
    />
  );
}

function RunCaption({ step }: Pick<RunProps, "step">): ReactElement {
  const { t } = useTranslation("session");
  const isCompact = useIsCompact();
  const cue = useSession((session) => getPerformanceCue(session, step));

  return (
    <View style={[styles.caption, isCompact && styles.compactCaption]}>
      <Text variant={isCompact ? "body" : "bodyLarge"} align="center">
        {isBreak(step) ? t(`run.caption.${step.phase}`, { set: step.set }) : cue}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines high, so that the figure keeps its size when the cue changes.
  caption: { justifyContent: "center", minHeight: 52 },
  compactCaption: { minHeight: 44, marginVertical: -6 },
});
