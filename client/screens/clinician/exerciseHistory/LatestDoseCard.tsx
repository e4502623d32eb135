import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { PatientOverview } from "../../../api/generated";
import { useProgramVersionsQuery } from "../../../api/patients";
import { Card } from "../../../components/Card";
import { ExerciseThumbnail } from "../../../components/figure/ExerciseThumbnail";
import { ListRow } from "../../../components/ListRow";
import { Spacing } from "../../../constants/theme";
import { formatDoseDetails } from "../../../lib/dose";
import { getFirstName } from "../../../lib/names";
import { listPrescribedExercises } from "../../../lib/programHistory";

interface LatestDoseCardProps {
  patient: PatientOverview;
  prescriptionKey: string;
}

/** The dose in the newest program version that contains `prescriptionKey`. */
export function LatestDoseCard({
  patient,
  prescriptionKey,
}: LatestDoseCardProps): ReactElement | null {
  const { t } = useTranslation("patients");
  const navigation = useNavigation();
  const { data: programs = [] } = useProgramVersionsQuery(patient.id);
  const item = listPrescribedExercises(programs).find(
    ({ prescription }) => prescription.prescriptionKey === prescriptionKey,
  );
  if (!item) return null;

  const { exercise, bodySide } = item.prescription;
  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        title={formatDoseDetails(item.prescription)}
        subtitle={t(item.isCurrent ? "exerciseHistory.prescribed" : "exerciseHistory.ended", {
          name: getFirstName(patient.displayName),
        })}
        thumbnail={<ExerciseThumbnail exercise={exercise} side={bodySide} />}
        onPress={() => navigation.navigate("ExerciseDetail", { exerciseId: exercise.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: Spacing.md },
});
