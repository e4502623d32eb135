import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AlertScore } from "../../../api/generated";
import { Quote } from "../../../components/Quote";
import { Text } from "../../../components/Text";
import { Spacing } from "../../../constants/theme";
import { useHasLargeText } from "../../../hooks/useFontScale";

export function AlertScoreRow({ score, time }: { score: AlertScore; time: string }): ReactElement {
  const { t } = useTranslation("alerts");
  const hasLargeText = useHasLargeText();
  const source = score.exerciseName ?? t("journalSource");
  return (
    <View accessible style={styles.score}>
      <View style={hasLargeText ? styles.stackedHeader : styles.header}>
        <View style={!hasLargeText && styles.source}>
          <Text variant="bodyStrong">
            {score.isSkipped ? t("skippedExercise", { name: source }) : source}
          </Text>
          <Text variant="secondary">{time}</Text>
        </View>
        <Text variant="heading" color="danger">
          {t("pain", { pain: score.pain })}
        </Text>
      </View>
      {score.note ? <Quote>{score.note}</Quote> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  score: { gap: Spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: Spacing.md },
  stackedHeader: { flexDirection: "column-reverse" },
  source: { flex: 1 },
});
