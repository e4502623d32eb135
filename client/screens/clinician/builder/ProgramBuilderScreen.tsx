import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useExerciseQuery } from "../../../api/exercises";
import { usePatientQuery } from "../../../api/patients";
import { useActiveProgramQuery } from "../../../api/programs";
import { QueryState } from "../../../components/QueryState";
import { Screen } from "../../../components/Screen";
import { Skeleton, SkeletonRows } from "../../../components/Skeleton";
import { Radius } from "../../../constants/theme";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { hasErrorCode } from "../../../lib/apiError";
import type { StackScreenProps } from "../../../navigation/routes";
import { getProgramDraftKey, readProgramDraft } from "../../../services/programDraftStore";
import { UnlinkedPatientScreen } from "../UnlinkedPatientScreen";
import { ProgramBuilder } from "./ProgramBuilder";

export function ProgramBuilderScreen({ route }: StackScreenProps<"ProgramBuilder">): ReactElement {
  const { t } = useTranslation("builder");
  const { patientId, mode, addedExerciseId } = route.params;
  const draftKey = getProgramDraftKey(useCurrentUser().id, patientId, mode);
  const patientQuery = usePatientQuery(patientId);
  const programQuery = useActiveProgramQuery(patientId);
  const exerciseQuery = useExerciseQuery(addedExerciseId);
  const draftQuery = useQuery({
    queryKey: ["programDraft", draftKey],
    queryFn: () => readProgramDraft(draftKey),
    networkMode: "always",
    gcTime: 0,
    refetchOnMount: "always",
    meta: { persist: false },
  });

  // A cached result would predate the edits made during the last visit.
  const storedDraft = draftQuery.isFetchedAfterMount ? draftQuery.data : undefined;

  // The form copies the program once, so it waits for one attempt to replace a stale version.
  const [isProgramSettled, setIsProgramSettled] = useState(false);
  if (!isProgramSettled && (!programQuery.isFetching || programQuery.failureCount > 0)) {
    setIsProgramSettled(true);
  }

  if (hasErrorCode(patientQuery.error, "not_found")) return <UnlinkedPatientScreen />;

  if (
    isProgramSettled &&
    patientQuery.data &&
    programQuery.data !== undefined &&
    storedDraft !== undefined &&
    (!addedExerciseId || exerciseQuery.data)
  ) {
    return (
      <ProgramBuilder
        key={draftKey}
        patient={patientQuery.data}
        activeProgram={programQuery.data}
        editedProgram={mode === "edit" ? programQuery.data : null}
        draftKey={draftKey}
        storedDraft={storedDraft}
        addedExercise={exerciseQuery.data}
      />
    );
  }

  const queries = [
    patientQuery,
    programQuery,
    draftQuery,
    ...(addedExerciseId ? [exerciseQuery] : []),
  ];
  return (
    <Screen title={t(mode === "edit" ? "editTitle" : "newTitle")} leading="close">
      <QueryState
        query={{
          data: undefined,
          isError: queries.some((query) => query.isError),
          refetch: () => Promise.all(queries.map((query) => query.refetch())),
        }}
        skeleton={
          <>
            <Skeleton height={220} radius={Radius.card} />
            <SkeletonRows count={3} leading="thumbnail" />
          </>
        }
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
