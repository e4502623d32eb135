import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRecommendationsQuery } from "../../../api/recommendations";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { RecommendationCard } from "./RecommendationCard";

interface RecommendationListProps {
  patientId: string;
  /** False while the screen shows an error of its own. */
  reportsFailure: boolean;
}

/** Reductions and reviews are always visible; progressions beyond the first card are collapsed. */
export function RecommendationList({
  patientId,
  reportsFailure,
}: RecommendationListProps): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const {
    data: recommendations = [],
    isLoadingError,
    refetch,
  } = useRecommendationsQuery(patientId);
  const [isExpanded, setIsExpanded] = useState(false);
  const painRelated = recommendations.filter(({ kind }) => kind !== "progress");
  const ordered = [...painRelated, ...recommendations.filter(({ kind }) => kind === "progress")];
  const visibleCount = isExpanded ? ordered.length : Math.max(1, painRelated.length);

  return (
    <>
      {isLoadingError && reportsFailure && (
        <Banner
          message={t("recommendation.loadFailed")}
          action={{ label: t("common:actions.retry"), onPress: () => void refetch() }}
        />
      )}
      {ordered.slice(0, visibleCount).map((recommendation) => (
        <RecommendationCard key={recommendation.id} recommendation={recommendation} />
      ))}
      {ordered.length > visibleCount && (
        <Button
          variant="ghost"
          size="compact"
          icon="chevron-down"
          label={t("recommendation.showMore", { count: ordered.length - visibleCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
