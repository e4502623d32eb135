import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { ProgramHero } from "../../../components/program/ProgramHero";
import { ProgressBar } from "../../../components/ProgressBar";
import { useSession } from "../../../hooks/useSessionStore";
import { getCurrentStep, getPrescription } from "../../../lib/session/activeSession";

export function ResumeCard(): ReactElement {
  const { t } = useTranslation("today");
  const navigation = useNavigation();
  const programName = useSession(({ program }) => program.name);
  const entries = useSession(({ state }) => state.entries);
  const position = useSession((session) => {
    const { stage, exerciseIndex } = session.state;
    if (stage.name === "summary") return t("resume.summary");
    const { exercise, sets } = getPrescription(session);
    const set = getCurrentStep(session)?.set;
    const parts = [
      t("resume.exercise", {
        number: exerciseIndex + 1,
        count: entries.length,
        name: exercise.name,
      }),
      set && t("resume.set", { set, sets }),
    ];
    return parts.filter(Boolean).join("\n");
  });
  const done = entries.filter(({ outcome }) => outcome).length;

  return (
    <ProgramHero eyebrow={t("eyebrow.resume")} title={programName} subtitle={position}>
      {done > 0 && (
        <ProgressBar
          progress={done / entries.length}
          accessibilityLabel={t("resume.progress", { done, total: entries.length })}
        />
      )}
      <Button
        label={t("resume.action")}
        icon="play"
        variant="accent"
        onPress={() => navigation.navigate("GuidedSession")}
      />
    </ProgramHero>
  );
}
