import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PatientOverview, Progress } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { Stat } from "../../../components/Stat";
import { Text } from "../../../components/Text";
import { Spacing } from "../../../constants/theme";
import { useCopyText } from "../../../hooks/useCopyText";
import { useIsNarrow } from "../../../hooks/useIsNarrow";
import type { CalendarDate } from "../../../lib/dates";
import { formatScore } from "../../../lib/outcomeFormat";
import { isHighPain } from "../../../lib/pain";
import { formatPatientSummary } from "../../../lib/patientSummaryFormat";
import { formatPercent } from "../../../lib/progressFormat";
import { SummaryHighlights } from "./SummaryHighlights";
import { usePatientSummary } from "./usePatientSummary";

interface SummaryCardProps {
  patient: PatientOverview;
  progress: Progress;
  today: CalendarDate;
}

export function SummaryCard({ patient, progress, today }: SummaryCardProps): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const copyText = useCopyText();
  const { summary, isComplete } = usePatientSummary(patient, progress, today);
  const { program, latestPain } = patient;

  function copySummary(): void {
    const text = formatPatientSummary(patient, summary);
    if (isComplete) copyText(text, t("summary.copied"));
    else copyText(`${text}\n${t("record.incomplete")}`, t("summary.copiedIncomplete"));
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="label" role="heading" style={styles.title}>
          {program
            ? t("summary.program", { name: program.name, version: program.version })
            : t("summary.noProgram")}
        </Text>
        <IconButton
          icon="copy"
          iconSize={19}
          accessibilityLabel={t("summary.copy")}
          onPress={copySummary}
          style={styles.copyButton}
        />
      </View>
      <View style={styles.statGroups}>
        <StatGroup title={t("summary.adherence")}>
          <Stat value={formatPercent(summary.weekAdherence.percent)} label={t("summary.week")} />
          <Stat value={formatPercent(summary.monthAdherence.percent)} label={t("summary.month")} />
        </StatGroup>
        <StatGroup title={t("summary.latest")}>
          <Stat
            value={formatScore(latestPain?.pain)}
            label={t("common:scores.pain.name")}
            color={isHighPain(latestPain?.pain) ? "danger" : "text"}
          />
          <Stat
            value={formatScore(summary.effortTrend?.last)}
            label={t("common:scores.effort.name")}
          />
        </StatGroup>
      </View>
      <SummaryHighlights summary={summary} />
    </Card>
  );
}

function StatGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.statGroup}>
      <Text variant="caption">{title}</Text>
      <View style={[styles.stats, isNarrow && styles.narrowStats]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: Spacing.lg },
  title: { flex: 1 },
  copyButton: { margin: -Spacing.md },
  statGroups: { flexDirection: "row", flexWrap: "wrap", gap: Spacing.md },
  statGroup: { flexGrow: 1, maxWidth: "100%" },
  stats: { flexDirection: "row", flexWrap: "wrap", columnGap: Spacing.xxl },
  narrowStats: { columnGap: Spacing.lg },
});
