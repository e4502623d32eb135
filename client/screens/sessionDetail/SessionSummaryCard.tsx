import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Session } from "../../api/generated";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Divider } from "../../components/Divider";
import { ScoreStats } from "../../components/progress/ScoreStats";
import { ProgressBar } from "../../components/ProgressBar";
import { SyncStateLabel } from "../../components/sync/SyncStateLabel";
import { Text } from "../../components/Text";
import { Title } from "../../components/Title";
import { Spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useToday } from "../../hooks/useToday";
import { isCountingSession } from "../../lib/adherence";
import { formatDate, formatTime } from "../../lib/dateFormat";
import { summarizeOutcomes } from "../../lib/outcomeTotals";
import { formatSessionDuration } from "../../lib/progressFormat";

const STATUS_BADGES = {
  completed: { tone: "accent", icon: "check" },
  partial: { tone: "warning", icon: "log-out" },
  in_progress: { tone: "neutral", icon: "clock" },
} as const;

interface SessionSummaryCardProps {
  session: Session;
  patientName?: string;
  /** The patient's zone. The start time is omitted while it is unknown. */
  timeZone: string | undefined;
}

export function SessionSummaryCard({
  session,
  patientName,
  timeZone,
}: SessionSummaryCardProps): ReactElement {
  const { t } = useTranslation("progress");
  const user = useCurrentUser();
  const today = useToday(timeZone ?? user.timeZone);
  const { completedCount, pain, rpe } = summarizeOutcomes(session.logs);
  const { programName: name, programVersion: version } = session;
  const program = user.role === "clinician" ? t("session.program", { name, version }) : name;
  const timing = [
    timeZone && t("session.startedAt", { time: formatTime(session.startedAt, timeZone) }),
    formatSessionDuration(session),
  ].filter(Boolean);
  const completion = t("session.completion", {
    completed: completedCount,
    count: session.exerciseCount,
  });
  const isUncounted =
    session.status !== "in_progress" && !isCountingSession({ ...session, completedCount });

  return (
    <Card>
      <View style={styles.heading}>
        {patientName ? <Text variant="label">{patientName}</Text> : null}
        <View style={styles.row}>
          <Title>{formatDate(session.scheduledDate, today)}</Title>
          <Badge label={t(`status.${session.status}`)} {...STATUS_BADGES[session.status]} />
        </View>
        <Text>{program}</Text>
        <View style={styles.row}>
          <Text variant="secondary">{timing.join(" · ")}</Text>
          <SyncStateLabel recordId={session.id} hideWhenSent={user.role === "clinician"} />
        </View>
      </View>
      <Divider />
      <View style={styles.completion}>
        <Text aria-hidden variant="bodyStrong">
          {completion}
        </Text>
        <ProgressBar
          progress={completedCount / session.exerciseCount}
          accessibilityLabel={completion}
        />
        {isUncounted && <Text variant="secondary">{t("session.notCounted")}</Text>}
      </View>
      {session.logs.length > 0 && (
        <View style={styles.scores}>
          <ScoreStats rpe={rpe} pain={pain} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: Spacing.md,
  },
  heading: { gap: 2 },
  completion: { gap: Spacing.sm },
  scores: { flexDirection: "row", flexWrap: "wrap", columnGap: Spacing.xxl, rowGap: Spacing.sm },
});
