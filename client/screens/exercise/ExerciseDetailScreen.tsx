import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useExerciseQuery } from "../../api/exercises";
import type { FigureSide } from "../../api/figures";
import type { Exercise, Prescription, Program } from "../../api/generated";
import { useProgramQuery } from "../../api/programs";
import { Banner } from "../../components/Banner";
import { Chip } from "../../components/Chip";
import { ChipRow } from "../../components/ChipRow";
import { DemoCard } from "../../components/exercises/DemoCard";
import { ExerciseCues } from "../../components/exercises/ExerciseCues";
import { RegionLabel } from "../../components/exercises/RegionLabel";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { Skeleton, SkeletonRows } from "../../components/Skeleton";
import { Text } from "../../components/Text";
import { Radius, Spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import type { StackScreenProps } from "../../navigation/routes";
import { AboutCard } from "./AboutCard";
import { ClinicianActions } from "./ClinicianActions";
import { PrescriptionCard } from "./PrescriptionCard";

const FIGURE_SIDES: FigureSide[] = ["left", "right"];

export function ExerciseDetailScreen({ route }: StackScreenProps<"ExerciseDetail">): ReactElement {
  const { t } = useTranslation("library");
  const { exerciseId, programId, prescriptionId } = route.params;
  const isClinician = useCurrentUser().role === "clinician";
  const exerciseQuery = useExerciseQuery(exerciseId);
  const programQuery = useProgramQuery(programId);
  const program = programQuery.data;
  const prescription = program?.prescriptions.find(({ id }) => id === prescriptionId);
  // The program's copy is the one whose media was downloaded ahead, so it also works offline.
  const exercise = prescription?.exercise ?? exerciseQuery.data;

  const skeleton = (
    <>
      <Skeleton width="60%" height={36} />
      <Skeleton height={260} radius={Radius.card} />
      <SkeletonRows count={3} leading="none" />
    </>
  );

  return (
    <Screen
      title={t("detail.title")}
      leading="back"
      trailing={isClinician && exercise && <ClinicianActions exercise={exercise} />}
      onRefresh={prescription ? programQuery.refetch : exerciseQuery.refetch}
    >
      <QueryState query={{ ...exerciseQuery, data: exercise }} skeleton={skeleton}>
        {(data) => (
          <ExerciseDetail
            exercise={data}
            program={program}
            prescription={prescription}
            isClinician={isClinician}
          />
        )}
      </QueryState>
    </Screen>
  );
}

interface ExerciseDetailProps {
  exercise: Exercise;
  program: Program | undefined;
  prescription: Prescription | undefined;
  isClinician: boolean;
}

function ExerciseDetail({
  exercise,
  program,
  prescription,
  isClinician,
}: ExerciseDetailProps): ReactElement {
  const { t } = useTranslation("library");
  const [selectedSide, setSelectedSide] = useState<FigureSide>("right");
  const prescribedSide = FIGURE_SIDES.find((side) => side === prescription?.bodySide);
  const canSelectSide =
    exercise.hasSides && exercise.figureId !== null && !exercise.mediaId && !prescribedSide;
  const setup = [
    exercise.position && t(`positions.${exercise.position}`),
    exercise.equipment.map((item) => t(`equipment.${item}`)).join(", "),
  ];

  return (
    <>
      <View style={styles.heading}>
        <Text variant="title" role="heading">
          {exercise.name}
        </Text>
        <RegionLabel region={exercise.region} detail={setup.filter(Boolean).join(" · ")} />
      </View>
      {isClinician && exercise.archived && <Banner icon="archive" message={t("detail.archived")} />}
      <DemoCard exercise={exercise} side={prescribedSide ?? selectedSide} />
      {canSelectSide && (
        <ChipRow wrap role="radiogroup" accessibilityLabel={t("detail.sideShown")}>
          {FIGURE_SIDES.map((side) => (
            <Chip
              key={side}
              role="radio"
              label={t(`detail.showSide.${side}`)}
              selected={side === selectedSide}
              onPress={() => setSelectedSide(side)}
            />
          ))}
        </ChipRow>
      )}
      {program && prescription && (
        <PrescriptionCard program={program} prescription={prescription} />
      )}
      <ExerciseCues exercise={exercise} />
      {isClinician && <AboutCard exercise={exercise} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: Spacing.xs },
});
