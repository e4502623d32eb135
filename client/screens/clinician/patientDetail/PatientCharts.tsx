import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PatientOverview, Progress } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { JournalTrendCard } from "../../../components/journal/JournalTrendCard";
import { AdherenceCalendar } from "../../../components/progress/AdherenceCalendar";
import { PainEffortCard } from "../../../components/progress/PainEffortCard";
import { WeeklyAdherenceCard } from "../../../components/progress/WeeklyAdherenceCard";
import { SectionLabel } from "../../../components/SectionLabel";
import { Spacing } from "../../../constants/theme";
import type { CalendarDate } from "../../../lib/dates";

interface PatientChartsProps {
  patient: PatientOverview;
  progress: Progress;
  today: CalendarDate;
  /** The date on which `progress` was fetched. Later days are unknown, not missed. */
  fetchedDate: CalendarDate;
  hasJournalTrend: boolean;
}

export function PatientCharts({
  patient,
  progress,
  today,
  fetchedDate,
  hasJournalTrend,
}: PatientChartsProps): ReactElement {
  const { t } = useTranslation("patients");
  return (
    <View style={styles.charts}>
      {progress.schedules.length > 0 && (
        <>
          <PainEffortCard progress={progress} today={today} />
          <WeeklyAdherenceCard facts={progress} today={fetchedDate} />
          <Card>
            <SectionLabel>{t("detail.calendar")}</SectionLabel>
            <AdherenceCalendar facts={progress} today={fetchedDate} />
          </Card>
        </>
      )}
      {hasJournalTrend && (
        <JournalTrendCard patientId={patient.id} timeZone={patient.timeZone} today={today} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  charts: { gap: Spacing.md },
});
