import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "../../../api/errorMessages";
import type { Recommendation } from "../../../api/generated";
import {
  useResolveRecommendationMutation,
  type RecommendationDecision,
} from "../../../api/recommendations";
import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/ButtonRow";
import { Card } from "../../../components/Card";
import { ExerciseThumbnail } from "../../../components/figure/ExerciseThumbnail";
import { Text } from "../../../components/Text";
import { Spacing } from "../../../constants/theme";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { useToast } from "../../../hooks/useToast";
import { formatDose } from "../../../lib/dose";
import { formatScore } from "../../../lib/outcomeFormat";

export function RecommendationCard({
  recommendation,
}: {
  recommendation: Recommendation;
}): ReactElement {
  const { t } = useTranslation("patients");
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const showToast = useToast();
  const resolveRecommendation = useResolveRecommendationMutation(recommendation);
  const {
    kind,
    patientId,
    exerciseName: name,
    scores,
    currentDose,
    suggestedDose,
  } = recommendation;
  const pendingDecision = resolveRecommendation.isPending ? resolveRecommendation.variables : null;

  function formatScoreList(field: "pain" | "rpe"): string {
    return scores.map((score) => formatScore(score[field])).join(", ");
  }

  // Success unmounts the card, which would drop the callbacks of `mutate`.
  function submitDecision(decision: RecommendationDecision): void {
    const message =
      decision === "apply"
        ? t("recommendation.applied", { name, dose: formatDose(suggestedDose) })
        : t("recommendation.dismissed");
    resolveRecommendation.mutateAsync(decision).then(
      () => showToast({ message, tone: "success" }),
      (error: unknown) => showToast({ message: getErrorMessage(error), tone: "error" }),
    );
  }

  return (
    <Card variant={kind === "progress" ? "accent" : "plain"}>
      <View style={styles.header}>
        {!hasLargeText && (
          <ExerciseThumbnail
            exerciseId={recommendation.exerciseId}
            side={recommendation.bodySide}
          />
        )}
        <View style={styles.titles}>
          <Text variant="label">{t("recommendation.eyebrow", { name })}</Text>
          <Text variant="bodyStrong" role="heading">
            {recommendation.text}
          </Text>
        </View>
      </View>
      <View style={styles.evidence}>
        <Text variant="secondary">
          {t("recommendation.rule", { rule: recommendation.ruleText })}
        </Text>
        <Text variant="secondaryStrong">
          {t("recommendation.scores", {
            pain: formatScoreList("pain"),
            effort: formatScoreList("rpe"),
            dose: formatDose(currentDose),
          })}
        </Text>
        <Text variant="caption">{t("recommendation.basis")}</Text>
      </View>
      <ButtonRow>
        {kind === "hold" ? (
          <Button
            size="compact"
            label={t("detail.editProgram")}
            onPress={() => navigation.navigate("ProgramBuilder", { patientId, mode: "edit" })}
          />
        ) : (
          <Button
            size="compact"
            variant={kind === "progress" ? "accent" : "primary"}
            label={t("recommendation.apply")}
            accessibilityLabel={t("recommendation.applyLabel", { name })}
            busy={pendingDecision === "apply"}
            disabled={pendingDecision === "dismiss"}
            onPress={() => submitDecision("apply")}
          />
        )}
        <Button
          size="compact"
          variant="outline"
          label={t("recommendation.dismiss")}
          accessibilityLabel={t("recommendation.dismissLabel", { name })}
          busy={pendingDecision === "dismiss"}
          disabled={pendingDecision === "apply"}
          onPress={() => submitDecision("dismiss")}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: Spacing.md },
  titles: { flex: 1, gap: 2 },
  evidence: { gap: 6 },
});
