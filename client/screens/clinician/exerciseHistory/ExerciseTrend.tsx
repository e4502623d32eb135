import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ExerciseLog } from "../../../api/generated";
import { ScoreChart } from "../../../components/charts/ScoreChart";
import { SectionLabel } from "../../../components/SectionLabel";
import { Spacing } from "../../../constants/theme";
import type { CalendarDate } from "../../../lib/dates";
import { formatDose } from "../../../lib/dose";
import { buildScoreSeries } from "../../../lib/scoreSeries";
import { getDateInZone } from "../../../lib/timeZones";

const KINDS = ["pain", "effort"] as const;

interface ExerciseTrendProps {
  /** Newest first. */
  logs: readonly ExerciseLog[];
  timeZone: string;
  today: CalendarDate;
}

/** Charts the loaded logs, with a marker at the first log of each new dose. */
export function ExerciseTrend({ logs, timeZone, today }: ExerciseTrendProps): ReactElement {
  const { t } = useTranslation(["patients", "progress"]);
  const samples = logs
    .map((log) => ({
      date: getDateInZone(log.loggedAt, timeZone),
      pain: log.pain,
      effort: log.rpe,
      dose: formatDose(log),
    }))
    .reverse();
  const markers = samples
    .filter(({ dose }, index) => index > 0 && dose !== samples[index - 1]?.dose)
    .map(({ date, dose }) => ({ date, label: t("exerciseHistory.doseChanged", { dose }) }));
  const { points, isWeekly } = buildScoreSeries(samples, KINDS, "all", today);

  return (
    <View style={styles.trend}>
      <ScoreChart
        title={t("progress:chart.title")}
        kinds={KINDS}
        points={points}
        markers={markers}
        today={today}
        isWeekly={isWeekly}
      />
      <SectionLabel>{t("exerciseHistory.logs")}</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { gap: Spacing.lg, marginBottom: Spacing.sm },
});
