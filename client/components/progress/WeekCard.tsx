import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/theme";
import { type AdherenceFacts, computeStreak, listDayProgress } from "../../lib/adherence";
import { addCalendarDays, type CalendarDate, DAYS_PER_WEEK, getWeekStart } from "../../lib/dates";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { SectionLabel } from "../SectionLabel";
import { Text } from "../Text";
import { DayGrid } from "./DayGrid";

interface WeekCardProps {
  facts: AdherenceFacts;
  today: CalendarDate;
}

export function WeekCard({ facts, today }: WeekCardProps): ReactElement {
  const { t } = useTranslation("progress");
  const streak = useMemo(() => computeStreak(facts, today), [facts, today]);
  const weekStart = getWeekStart(today);
  const days = listDayProgress(
    facts,
    weekStart,
    addCalendarDays(weekStart, DAYS_PER_WEEK - 1),
    today,
  );
  const streakLabel = streak > 0 && (
    <View style={styles.streak}>
      <Icon name="zap" size={16} />
      <Text variant="secondaryStrong">{t("streak.label", { count: streak })}</Text>
    </View>
  );
  return (
    <Card>
      <SectionLabel trailing={streakLabel}>{t("week.title")}</SectionLabel>
      <DayGrid days={days} today={today} variant="week" />
    </Card>
  );
}

const styles = StyleSheet.create({
  streak: { flexDirection: "row", alignItems: "center", gap: Spacing.xs },
});
