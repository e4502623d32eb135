import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_SCORE, SCORE_COLOR_TOKENS, type ScoreKind } from "../constants/scores";
import { Size, Spacing } from "../constants/theme";
import { useIsNarrow } from "../hooks/useIsNarrow";
import { isHighPain } from "../lib/pain";
import { playHaptic } from "../services/haptics";
import { announceMessage } from "../services/screenReader";
import { Card } from "./Card";
import { IconButton } from "./IconButton";
import { ScoreTrack } from "./ScoreTrack";
import { Text } from "./Text";

interface ScoreSliderProps {
  kind: ScoreKind;
  /** In 0..=10, or null until the user chooses a score. */
  value: number | null;
  onChange: (value: number) => void;
}

function getScoreLevel(score: number): "lowest" | "low" | "middle" | "high" | "highest" {
  if (score === 0) return "lowest";
  if (score <= 3) return "low";
  if (score <= 6) return "middle";
  return score < MAX_SCORE ? "high" : "highest";
}

export function ScoreSlider({ kind, value, onChange }: ScoreSliderProps): ReactElement {
  const { t } = useTranslation("common");
  const isStacked = useIsNarrow();
  const score = value ?? 0;
  const title = t(`scores.${kind}.title`);
  const noun = t(`scores.${kind}.noun`);
  const level =
    value === null ? t("scores.unset") : t(`scores.${kind}.levels.${getScoreLevel(value)}`);
  const color = kind === "pain" && isHighPain(score) ? "danger" : SCORE_COLOR_TOKENS[kind];

  function commitScore(nextScore: number): void {
    const clampedScore = Math.min(MAX_SCORE, Math.max(0, Math.round(nextScore)));
    if (clampedScore === value) return;
    playHaptic("selection");
    onChange(clampedScore);
  }

  function stepScore(step: -1 | 1): void {
    commitScore(score + step);
    // Focus stays on the button, which has no value for the screen reader to read.
    announceMessage(String(Math.max(0, score + step)));
  }

  return (
    <Card style={styles.container}>
      <View style={isStacked ? styles.stackedHeader : styles.header}>
        <View style={isStacked ? styles.stackedTitles : styles.titles}>
          <Text variant="heading">{title}</Text>
          <Text color="textSubtle">{level}</Text>
        </View>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            variant="tonal"
            size={Size.sessionTouchTarget}
            accessibilityLabel={t("controls.decrease", { label: noun })}
            disabled={value === 0}
            onPress={() => stepScore(-1)}
          />
          <Text
            variant="numberLarge"
            color={value === null ? "textSubtle" : color}
            align="center"
            maxFontSizeMultiplier={1.5}
            style={styles.value}
          >
            {value ?? t("scores.unsetSymbol")}
          </Text>
          <IconButton
            icon="plus"
            variant="tonal"
            size={Size.sessionTouchTarget}
            accessibilityLabel={t("controls.increase", { label: noun })}
            disabled={value === MAX_SCORE}
            onPress={() => stepScore(1)}
          />
        </View>
      </View>
      {/* The native slider reports a percentage and has no unset state, so this view is the adjustable element. */}
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        accessibilityLabel={title}
        aria-valuemin={0}
        aria-valuemax={MAX_SCORE}
        aria-valuenow={score}
        aria-valuetext={value === null ? level : t("scores.valueText", { value, level })}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          commitScore(score + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
      >
        <ScoreTrack value={value} color={color} onChange={commitScore} />
      </View>
      <View style={styles.endLabels}>
        <Text variant="secondary" style={styles.endLabel}>
          {t("scores.endLabel", { value: 0, level: t(`scores.${kind}.levels.lowest`) })}
        </Text>
        <Text variant="secondary" align="right" style={styles.endLabel}>
          {t("scores.endLabel", { value: MAX_SCORE, level: t(`scores.${kind}.levels.highest`) })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  container: { gap: 0 },
  header: { flexDirection: "row", alignItems: "center" },
  stackedHeader: { gap: Spacing.sm },
  titles: { flex: 1 },
  stackedTitles: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: Spacing.sm,
  },
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  value: { minWidth: 56 },
  endLabels: { flexDirection: "row", justifyContent: "space-between", gap: Spacing.md },
  endLabel: { flexShrink: 1 },
});
