import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getCachedTempo } from "../../../api/figures";
import type { BodySide, Exercise } from "../../../api/generated";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/ButtonRow";
import { Card } from "../../../components/Card";
import { CueList } from "../../../components/CueList";
import { ExerciseCues } from "../../../components/exercises/ExerciseCues";
import { IconButton } from "../../../components/IconButton";
import { PrecautionsBanner } from "../../../components/program/PrecautionsBanner";
import { SectionLabel } from "../../../components/SectionLabel";
import { Size, Spacing } from "../../../constants/theme";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { useIsCompact } from "../../../hooks/useIsCompact";
import { useSession, useSessionStore } from "../../../hooks/useSessionStore";
import { getPrescription } from "../../../lib/session/activeSession";
import { getSavedOutcome } from "../../../lib/session/sessionMachine";
import type { Outcome } from "../../../lib/writes";
import { ExerciseHeading } from "./ExerciseHeading";
import { SessionDemo } from "./SessionDemo";
import { SessionFrame, type StageProps } from "./SessionFrame";

export function IntroStage({ onExit }: StageProps): ReactElement {
  const { t } = useTranslation("session");
  const { dispatch } = useSessionStore();
  const { exercise, bodySide, note } = useSession(getPrescription);
  const outcome = useSession(({ state }) => getSavedOutcome(state));
  const precautions = useSession(({ program, state }) =>
    state.exerciseIndex === 0 ? program.precautions : null,
  );

  return (
    <SessionFrame onExit={onExit} footer={<IntroControls outcome={outcome} />}>
      <ExerciseHeading isDoseInWords />
      {outcome && (
        <Banner
          tone={outcome.completed ? "success" : "info"}
          message={t(outcome.completed ? "intro.completed" : "intro.skipped")}
          action={{ label: t("intro.review"), onPress: () => dispatch({ type: "review" }) }}
        />
      )}
      <PrecautionsBanner precautions={precautions} />
      {note ? <Banner icon="message-circle" title={t("intro.note")} message={note} /> : null}
      <Instructions exercise={exercise} side={bodySide} />
    </SessionFrame>
  );
}

/** The demonstration and the set-up cues. Without a picture, the words describe the movement too. */
function Instructions({
  exercise,
  side,
}: {
  exercise: Exercise;
  side: BodySide | null;
}): ReactElement {
  const { t } = useTranslation("session");
  const isCompact = useIsCompact();
  if (!exercise.mediaId && !exercise.figureId) return <ExerciseCues exercise={exercise} />;
  return (
    <>
      <SessionDemo exercise={exercise} side={side} minHeight={isCompact ? 150 : 200} />
      {exercise.setupCues.length > 0 && (
        <Card>
          <SectionLabel>{t("intro.setup")}</SectionLabel>
          <CueList cues={exercise.setupCues} />
        </Card>
      )}
    </>
  );
}

function IntroControls({ outcome }: { outcome: Outcome | null }): ReactElement {
  const { t } = useTranslation("session");
  const { dispatch } = useSessionStore();
  const queryClient = useQueryClient();
  const prescription = useSession(getPrescription);
  // A short screen needs the second row's height for the set-up cues.
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const isFirst = useSession(({ state }) => state.exerciseIndex === 0);
  const isLogged = outcome !== null;
  const startProps = {
    label: t(outcome?.completed ? "intro.repeat" : "intro.start"),
    variant: "accent",
    size: "large",
    onPress: () => dispatch({ type: "start", tempo: getCachedTempo(queryClient, prescription) }),
  } as const;
  const previousProps = {
    accessibilityLabel: t("intro.previousLabel"),
    onPress: () => dispatch({ type: "previous" }),
  };
  const nextButton = (
    <Button
      label={t(isLogged ? "intro.next" : "run.skip")}
      variant="outline"
      size="large"
      onPress={() => dispatch({ type: isLogged ? "continue" : "skip" })}
    />
  );

  if (isCompact && !hasLargeText) {
    return (
      <View style={styles.row}>
        {!isFirst && (
          <IconButton
            {...previousProps}
            icon="chevron-left"
            variant="tonal"
            size={Size.sessionTouchTarget}
          />
        )}
        <Button {...startProps} style={styles.start} />
        {nextButton}
      </View>
    );
  }
  return (
    <>
      <Button {...startProps} icon={outcome?.completed ? "rotate-ccw" : "play"} />
      <ButtonRow>
        {!isFirst && (
          <Button {...previousProps} label={t("intro.previous")} variant="outline" size="large" />
        )}
        {nextButton}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: Spacing.sm },
  start: { flex: 1, paddingHorizontal: Spacing.xs },
});
