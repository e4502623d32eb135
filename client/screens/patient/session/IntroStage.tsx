import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/ButtonRow";
import { Card } from "../../../components/Card";
import { CueList } from "../../../components/CueList";
import { PrecautionsBanner } from "../../../components/program/PrecautionsBanner";
import { SectionLabel } from "../../../components/SectionLabel";
import { useSession, useSessionStore } from "../../../hooks/useSessionStore";
import { getPrescription } from "../../../lib/session/activeSession";
import { getSavedOutcome } from "../../../lib/session/sessionMachine";
import { DemoCard } from "./DemoCard";
import { ExerciseHeading } from "./ExerciseHeading";
import { SessionFrame, type StageProps } from "./SessionFrame";
import { useIsCompact } from "../../../hooks/useIsCompact";

export function IntroStage({ onExit }: StageProps): ReactElement {
  const { t } = useTranslation("session");
  const { dispatch } = useSessionStore();
  const isCompact = useIsCompact();
  const { exercise, bodySide, note } = useSession(getPrescription);
  const outcome = useSession(({ state }) => getSavedOutcome(state));
  const precautions = useSession(({ program, state }) =>
    state.exerciseIndex === 0 ? program.precautions : null,
  );

  return (
    <SessionFrame onExit={onExit} footer={<IntroControls isLogged={outcome !== null} />}>
      <ExerciseHeading />
      {outcome && (
        <Banner
          tone={outcome.completed ? "success" : "info"}
          message={t(outcome.completed ? "intro.completed" : "intro.skipped")}
          action={{ label: t("intro.review"), onPress: () => dispatch({ type: "review" }) }}
        />
      )}
      <PrecautionsBanner precautions={precautions} />
      {note ? <Banner icon="message-circle" title={t("intro.note")} message={note} /> : null}
      <DemoCard
        exercise={exercise}
        side={bodySide === "each" ? "left" : bodySide}
        minHeight={isCompact ? 150 : 200}
      />
      {exercise.setupCues.length > 0 && (
        <Card>
          <SectionLabel>{t("intro.setup")}</SectionLabel>
          <CueList cues={exercise.setupCues} />
        </Card>
      )}
    </SessionFrame>
  );
}

function IntroControls({ isLogged }: { isLogged: boolean }): ReactElement {
  const { t } = useTranslation("session");
  const { dispatch } = useSessionStore();
  const isFirst = useSession(({ state }) => state.exerciseIndex === 0);
  return (
    <>
      <Button
        label={t(isLogged ? "intro.repeat" : "intro.start")}
        icon={isLogged ? "rotate-ccw" : "play"}
        variant="accent"
        size="large"
        onPress={() => dispatch({ type: "start" })}
      />
      <ButtonRow>
        {!isFirst && (
          <Button
            label={t("intro.previous")}
            accessibilityLabel={t("intro.previousLabel")}
            variant="outline"
            size="large"
            onPress={() => dispatch({ type: "previous" })}
          />
        )}
        <Button
          label={t(isLogged ? "intro.next" : "run.skip")}
          variant="outline"
          size="large"
          onPress={() => dispatch({ type: isLogged ? "continue" : "skip" })}
        />
      </ButtonRow>
    </>
  );
}
