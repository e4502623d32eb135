import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/ButtonRow";
import { IconButton } from "../../../components/IconButton";
import { Spacing } from "../../../constants/theme";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { useIsCompact } from "../../../hooks/useIsCompact";
import { useSession, useSessionStore } from "../../../hooks/useSessionStore";
import { isBreak, type Phase } from "../../../lib/exerciseTimeline";
import { getCurrentStep } from "../../../lib/session/activeSession";
import { EXTRA_REST_SECONDS } from "../../../lib/session/exerciseRun";
import { getRun } from "../../../lib/session/sessionState";

const ACTIONS = {
  skip: { type: "skip", labelKey: "skip" },
  completeSet: { type: "completeSet", labelKey: "setDone" },
  startNow: { type: "skipRest", labelKey: "startNow" },
  addRest: { type: "addRest", labelKey: "addRest" },
  skipRest: { type: "skipRest", labelKey: "skipRest" },
  endRest: { type: "skipRest", labelKey: "endRest" },
} as const;

type Action = (typeof ACTIONS)[keyof typeof ACTIONS];

/** "Set done" is not offered during a break, where it would complete a set that has not begun. */
function listActions(breakPhase: Phase | null, isPaused: boolean): [Action, Action] {
  if (breakPhase === null) return [ACTIONS.skip, ACTIONS.completeSet];
  if (breakPhase === "getReady") return [ACTIONS.skip, ACTIONS.startNow];
  return isPaused ? [ACTIONS.skip, ACTIONS.endRest] : [ACTIONS.addRest, ACTIONS.skipRest];
}

export function RunControls(): ReactElement {
  const { t } = useTranslation("session");
  const { dispatch } = useSessionStore();
  const hasLargeText = useHasLargeText();
  // A short screen or large text needs the other rows' height for the figure and the timer.
  const isSingleRow = useIsCompact() || hasLargeText;
  const isPaused = useSession(({ state }) => getRun(state)?.pausedAt !== null);
  const breakPhase = useSession((session) => {
    const step = getCurrentStep(session);
    return step && isBreak(step) ? step.phase : null;
  });

  const [firstButton, secondButton] = listActions(breakPhase, isPaused).map(
    ({ type, labelKey }) => (
      <Button
        key={type}
        label={t(`run.${labelKey}`)}
        accessibilityLabel={
          type === "addRest" ? t("run.addRestLabel", { seconds: EXTRA_REST_SECONDS }) : undefined
        }
        variant="outline"
        size="large"
        style={isSingleRow && styles.rowButton}
        onPress={() => dispatch({ type })}
      />
    ),
  );
  const pauseLabel = t(isPaused ? "run.resume" : "run.pause");
  const pauseProps = {
    icon: isPaused ? "play" : "pause",
    onPress: () => dispatch({ type: isPaused ? "resume" : "pause" }),
  } as const;

  if (isSingleRow) {
    return (
      <View style={styles.row}>
        {firstButton}
        <IconButton {...pauseProps} accessibilityLabel={pauseLabel} variant="primary" size={64} />
        {secondButton}
      </View>
    );
  }
  return (
    <>
      <Button
        {...pauseProps}
        label={pauseLabel}
        variant={isPaused ? "accent" : "primary"}
        size="large"
      />
      <ButtonRow>
        {firstButton}
        {secondButton}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: Spacing.sm },
  rowButton: { flex: 1, paddingHorizontal: Spacing.xs },
});
