import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/ButtonRow";
import { IconButton } from "../../../components/IconButton";
import { Spacing } from "../../../constants/theme";
import { useIsCompact } from "../../../hooks/useIsCompact";
import { useSession, useSessionStore } from "../../../hooks/useSessionStore";
import { getCurrentStep } from "../../../lib/session/activeSession";
import { EXTRA_REST_SECONDS } from "../../../lib/session/exerciseRun";
import { getRun } from "../../../lib/session/sessionState";

export function RunControls(): ReactElement {
  const { t } = useTranslation("session");
  const { dispatch } = useSessionStore();
  // A short screen needs the second row's height for the figure.
  const isSingleRow = useIsCompact();
  const isPaused = useSession(({ state }) => getRun(state)?.pausedAt !== null);
  const isResting = useSession((session) => {
    const phase = getCurrentStep(session)?.phase;
    return phase === "rest" || phase === "changeSide";
  });
  const skipAction = { type: "skip", label: t("run.skip") } as const;
  const addRestAction = {
    type: "addRest",
    label: t("run.addRest"),
    accessibilityLabel: t("run.addRestLabel", { seconds: EXTRA_REST_SECONDS }),
  } as const;
  // "Set done" is not offered during a rest, where it would complete a set that has not begun.
  const actions = isResting
    ? ([
        isPaused ? skipAction : addRestAction,
        { type: "skipRest", label: t(isPaused ? "run.endRest" : "run.skipRest") },
      ] as const)
    : ([skipAction, { type: "completeSet", label: t("run.setDone") }] as const);

  const [firstButton, secondButton] = actions.map(({ type, ...labels }) => (
    <Button
      key={type}
      {...labels}
      variant="outline"
      size="large"
      style={isSingleRow && styles.rowButton}
      onPress={() => dispatch({ type })}
    />
  ));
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
