import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Session } from "../../../api/generated";
import { ExerciseThumbnail } from "../../../components/figure/ExerciseThumbnail";
import { ListRow } from "../../../components/ListRow";
import { PainBadge } from "../../../components/PainBadge";
import { useIsNarrow } from "../../../hooks/useIsNarrow";
import { formatDoseDetails } from "../../../lib/dose";
import type { ExerciseHistoryItem } from "../../../lib/programHistory";

interface PrescribedExerciseRowProps {
  patientId: string;
  item: ExerciseHistoryItem;
  /** Newest first. */
  sessions: readonly Session[];
}

export function PrescribedExerciseRow({
  patientId,
  item: { prescription, isCurrent },
  sessions,
}: PrescribedExerciseRowProps): ReactElement {
  const { t } = useTranslation("patients");
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { exercise, prescriptionKey, bodySide } = prescription;
  const pain =
    sessions
      .flatMap(({ logs }) => logs)
      .find((log) => log.prescriptionKey === prescriptionKey && log.pain !== null)?.pain ?? null;
  const subtitle = isCurrent ? formatDoseDetails(prescription) : t("exerciseHistory.notCurrent");

  return (
    <ListRow
      title={exercise.name}
      subtitle={subtitle}
      thumbnail={<ExerciseThumbnail exercise={exercise} side={bodySide} />}
      badges={
        pain !== null && (
          <PainBadge pain={pain} accessibilityLabel={t("row.latestPain", { pain })} />
        )
      }
      showChevron={pain === null || !isNarrow}
      onPress={() =>
        navigation.navigate("ExerciseHistory", {
          patientId,
          prescriptionKey,
          exerciseName: exercise.name,
        })
      }
    />
  );
}
