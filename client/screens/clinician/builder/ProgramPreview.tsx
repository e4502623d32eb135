import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgramHero } from "../../../components/program/ProgramHero";
import { ProgramOverview } from "../../../components/program/ProgramOverview";
import { ScreenOverlay } from "../../../components/ScreenOverlay";
import { formatWeekdays } from "../../../lib/dateFormat";
import { formatFrequency, formatProgramDetails } from "../../../lib/programFormat";
import { useBuilder } from "./BuilderContext";
import { ExerciseSheet, useExerciseSheet } from "./ExerciseSheet";

/** The unsaved program, drawn with the components of the patient's Today screen. */
export function ProgramPreview({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("builder");
  const { editor, patientName } = useBuilder();
  const { name, weekdays, sessionsPerDay, prescriptions } = editor.values;
  const exerciseSheet = useExerciseSheet();

  const details = [
    formatProgramDetails(prescriptions),
    weekdays.length > 0 && formatWeekdays(weekdays),
    sessionsPerDay > 1 && formatFrequency(sessionsPerDay),
  ];

  return (
    <ScreenOverlay title={t("preview.title")} onClose={onClose}>
      <ProgramHero
        eyebrow={t("preview.eyebrow", { name: patientName })}
        title={name.trim() || t("newTitle")}
        subtitle={details.filter(Boolean).join(" · ")}
      />
      <ProgramOverview
        program={editor.values}
        onPressPrescription={({ exercise, bodySide }) => exerciseSheet.open(exercise, bodySide)}
      />
      <ExerciseSheet {...exerciseSheet.props} />
    </ScreenOverlay>
  );
}
