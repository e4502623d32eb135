import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useExerciseQuery } from "../../api/exercises";
import { useProgramQuery } from "../../api/programs";
import { Button } from "../../components/Button";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { Skeleton, SkeletonRows } from "../../components/Skeleton";
import { Radius } from "../../constants/theme";
import type { StackScreenProps } from "../../navigation/routes";
import { ClinicianActions } from "./ClinicianActions";
import { ExerciseDetail, type ExerciseDetailProps } from "./ExerciseDetail";

export function ExerciseDetailScreen({ route }: StackScreenProps<"ExerciseDetail">): ReactElement {
  const { params } = route;
  return "prescriptionId" in params ? (
    <PrescribedExercise {...params} />
  ) : (
    <LibraryExercise {...params} />
  );
}

/** A patient's view. It uses the program's copy of the exercise, which is stored with its media. */
function PrescribedExercise(params: { programId: string; prescriptionId: string }): ReactElement {
  const query = useProgramQuery(params.programId);
  const program = query.data;
  const prescription = program?.prescriptions.find(({ id }) => id === params.prescriptionId);
  const detail = prescription && {
    exercise: prescription.exercise,
    prescription,
    precautions: program?.precautions,
  };
  return <DetailFrame query={query} detail={detail} />;
}

/** A clinician's view. */
function LibraryExercise({ exerciseId }: { exerciseId: string }): ReactElement {
  const { t } = useTranslation("library");
  const navigation = useNavigation();
  const query = useExerciseQuery(exerciseId);
  const exercise = query.data;
  return (
    <DetailFrame
      query={query}
      detail={exercise && { exercise }}
      trailing={exercise && <ClinicianActions exercise={exercise} />}
      footer={
        exercise &&
        !exercise.archived && (
          <Button
            label={t("detail.addToProgram.open")}
            icon="plus"
            onPress={() => navigation.navigate("AddToProgram", { exerciseId })}
          />
        )
      }
    />
  );
}

interface DetailFrameProps extends Pick<ComponentProps<typeof Screen>, "trailing" | "footer"> {
  query: UseQueryResult;
  detail: ExerciseDetailProps | undefined;
}

function DetailFrame({ query, detail, ...screenProps }: DetailFrameProps): ReactElement {
  const { t } = useTranslation("library");
  return (
    <Screen title={t("detail.title")} leading="back" onRefresh={query.refetch} {...screenProps}>
      <QueryState
        query={{ data: detail, isError: query.isError, refetch: query.refetch }}
        skeleton={
          <>
            <Skeleton width="60%" height={36} />
            <Skeleton height={260} radius={Radius.card} />
            <SkeletonRows count={3} leading="none" />
          </>
        }
      >
        {(loadedDetail) => <ExerciseDetail {...loadedDetail} />}
      </QueryState>
    </Screen>
  );
}
