import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useExerciseQuery } from "../../../api/exercises";
import { QueryState } from "../../../components/QueryState";
import { Screen } from "../../../components/Screen";
import { SkeletonRows } from "../../../components/Skeleton";
import type { StackScreenProps } from "../../../navigation/routes";
import { ExerciseForm } from "./ExerciseForm";

export function ExerciseEditorScreen({ route }: StackScreenProps<"ExerciseEditor">): ReactElement {
  const { t } = useTranslation("library");
  const { exerciseId, sourceExerciseId } = route.params ?? {};
  const title = t(exerciseId ? "editor.editTitle" : "editor.newTitle");
  const sourceId = exerciseId ?? sourceExerciseId;

  return sourceId ? (
    <PrefilledForm title={title} sourceId={sourceId} isCopy={!exerciseId} />
  ) : (
    <ExerciseForm title={title} />
  );
}

interface PrefilledFormProps {
  title: string;
  sourceId: string;
  isCopy: boolean;
}

function PrefilledForm({ title, sourceId, isCopy }: PrefilledFormProps): ReactElement {
  const query = useExerciseQuery(sourceId);
  if (query.data) {
    return <ExerciseForm title={title} source={query.data} isCopy={isCopy} />;
  }
  return (
    <Screen title={title} leading="close">
      <QueryState query={query} skeleton={<SkeletonRows leading="none" />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
