import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useExerciseQuery } from "../../../api/exercises";
import { QueryState } from "../../../components/QueryState";
import { Screen } from "../../../components/Screen";
import { Skeleton } from "../../../components/Skeleton";
import { Radius } from "../../../constants/theme";
import type { StackScreenProps } from "../../../navigation/routes";
import { ExerciseForm } from "./ExerciseForm";

export function ExerciseEditorScreen({ route }: StackScreenProps<"ExerciseEditor">): ReactElement {
  const { t } = useTranslation("library");
  const { exerciseId, sourceExerciseId } = route.params ?? {};
  const title = t(exerciseId ? "editor.editTitle" : "editor.newTitle");
  const sourceId = exerciseId ?? sourceExerciseId;

  const query = useExerciseQuery(sourceId);

  if (!sourceId || query.data) {
    return <ExerciseForm title={title} source={query.data} isCopy={!exerciseId} />;
  }
  return (
    <Screen title={title} leading="close">
      <QueryState
        query={query}
        skeleton={[260, 150, 180].map((height) => (
          <Skeleton key={height} height={height} radius={Radius.card} />
        ))}
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
