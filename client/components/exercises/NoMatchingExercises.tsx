import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ExerciseSearch } from "../../hooks/useExerciseSearch";
import { EMPTY_FILTERS } from "../../lib/exerciseSearch";
import { EmptyState } from "../EmptyState";

export function NoMatchingExercises({ search }: { search: ExerciseSearch }): ReactElement {
  const { t } = useTranslation("library");
  return (
    <EmptyState
      illustration="search"
      title={t("noMatches.title")}
      message={t("noMatches.message")}
      action={{
        label: t("noMatches.action"),
        variant: "outline",
        onPress: () => search.setFilters(EMPTY_FILTERS),
      }}
    />
  );
}
