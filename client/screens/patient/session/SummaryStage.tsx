import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { ExerciseThumbnail } from "../../../components/figure/ExerciseThumbnail";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { SaveError } from "../../../components/SaveError";
import { SectionLabel } from "../../../components/SectionLabel";
import { useSession, useSessionStore } from "../../../hooks/useSessionStore";
import { formatScores } from "../../../lib/outcomeFormat";
import type { SessionPrescription } from "../../../lib/session/activeSession";
import type { Outcome } from "../../../lib/writes";
import { ResultCard } from "./ResultCard";
import { SessionFrame, type StageProps } from "./SessionFrame";

export function SummaryStage({ onExit, onEnded }: StageProps): ReactElement {
  const { t } = useTranslation("session");
  const store = useSessionStore();
  const session = useSession((current) => current);
  const finish = useMutation({ mutationFn: () => store.endSession(), onSuccess: onEnded });

  return (
    <SessionFrame
      onExit={onExit}
      footer={
        <>
          <SaveError visible={finish.isError} />
          <Button
            label={t("summary.finish")}
            variant="accent"
            size="large"
            onPress={finish.mutate}
          />
        </>
      }
    >
      <ResultCard session={session} />
      <SectionLabel>{t("summary.list")}</SectionLabel>
      <RowGroup>
        {session.program.prescriptions.map((prescription, index) => (
          <OutcomeRow
            key={prescription.id}
            prescription={prescription}
            outcome={session.state.entries[index]?.outcome}
          />
        ))}
      </RowGroup>
      <Button
        label={t("summary.back")}
        variant="outline"
        size="large"
        onPress={() => store.dispatch({ type: "previous" })}
      />
    </SessionFrame>
  );
}

interface OutcomeRowProps {
  prescription: SessionPrescription;
  outcome: Outcome | null | undefined;
}

function OutcomeRow({ prescription, outcome }: OutcomeRowProps): ReactElement {
  const { t } = useTranslation("session");
  const { exercise, bodySide } = prescription;
  const isCompleted = outcome?.completed ?? false;
  const subtitle = [
    t(isCompleted ? "summary.completed" : "summary.skipped"),
    outcome?.skipReason && t(`skip.reasons.${outcome.skipReason}`),
    formatScores({ effort: outcome?.rpe, pain: outcome?.pain }),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <ListRow
      title={exercise.name}
      subtitle={subtitle}
      thumbnail={<ExerciseThumbnail exercise={exercise} side={bodySide} />}
      trailing={
        <Icon
          name={isCompleted ? "check-circle" : "minus-circle"}
          color={isCompleted ? "accent" : "textSubtle"}
        />
      }
    />
  );
}
