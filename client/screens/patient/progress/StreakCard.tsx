import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/Card";
import { AdherenceCalendar } from "../../../components/progress/AdherenceCalendar";
import { Text } from "../../../components/Text";
import { Spacing } from "../../../constants/theme";
import { type AdherenceFacts, computeAdherence, computeStreak } from "../../../lib/adherence";
import type { CalendarDate } from "../../../lib/dates";
import { AdherenceRing } from "./AdherenceRing";

const SHORT_WINDOW_DAYS = 7;
const LONG_WINDOW_DAYS = 28;

interface StreakCardProps {
  facts: AdherenceFacts;
  today: CalendarDate;
}

export function StreakCard({ facts, today }: StreakCardProps): ReactElement {
  const { t } = useTranslation("progress");
  const streak = useMemo(() => computeStreak(facts, today), [facts, today]);
  const shortWindow = computeAdherence(facts, today, SHORT_WINDOW_DAYS);
  const longWindow = computeAdherence(facts, today, LONG_WINDOW_DAYS);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View accessible role="img" aria-label={t("streak.label", { count: streak })}>
          <Text variant="display">{streak}</Text>
          <Text variant="label">{t("streak.unit")}</Text>
        </View>
        <View style={styles.rings}>
          <AdherenceRing days={SHORT_WINDOW_DAYS} percent={shortWindow.percent} />
          <AdherenceRing days={LONG_WINDOW_DAYS} percent={longWindow.percent} />
        </View>
      </View>
      {shortWindow.prescribedSessions > shortWindow.scheduledDays && (
        <Text variant="secondary" align="center" style={styles.sessionCount}>
          {t("adherence.sessions", {
            done: shortWindow.doneSessions,
            prescribed: shortWindow.prescribedSessions,
            days: SHORT_WINDOW_DAYS,
          })}
        </Text>
      )}
      <AdherenceCalendar facts={facts} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: Spacing.md,
  },
  rings: { flexDirection: "row", gap: Spacing.md },
  sessionCount: { marginTop: Spacing.sm },
});
