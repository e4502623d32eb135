import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Session } from "../../api/generated";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Divider } from "../../components/Divider";
import { ScoreStats } from "../../components/progress/ScoreStats";
import { Stat } from "../../components/Stat";
import { SyncStateLabel } from "../../components/sync/SyncStateLabel";
import { Text } from "../../components/Text";
import { Spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useToday } from "../../hooks/useToday";
import { isCountingSession } from "../../lib/adherence";
import { formatDate } from "../../lib/dateFormat";
import { summarizeOutcomes } from "../../lib/outcomeTotals";
import { formatSessionDuration } from "../../lib/progressFormat";

const STATUS_BADGES = {
  completed: { tone: "accent", icon: "check" },
  partial: { tone: "warning", icon: "log-out" },
  in_progress: { tone: "neutral", icon: "clock" },
} as const;

export function SessionSummaryCard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation("progress");
  const user = useCurrentUser();
  const today = useToday(user.timeZone);
  const { completedCount, pain, rpe } = summarizeOutcomes(session.logs);
  const { programName: name, programVersion: version } = session;
  const program = user.role === "clinician" ? t("session.program", { name, version }) : name;
  const isUncounted =
    session.status !== "in_progress" && !isCountingSession({ ...session, completedCount });

  return (
    <Card>
      <View>
        <View style={styles.row}>
          <Text role="heading" variant="title">
            {formatDate(session.scheduledDate, today)}
          </Text>
          <Badge label={t(`status.${session.status}`)} {...STATUS_BADGES[session.status]} />
        </View>
        <Text color="textSubtle">
          {[program, formatSessionDuration(session)].filter(Boolean).join(" · ")}
        </Text>
      </View>
      <Divider />
      <View style={styles.row}>
        <Stat
          value={t("session.completedCount", {
            completed: completedCount,
            total: session.exerciseCount,
          })}
          label={t("session.completed")}
        />
        <ScoreStats rpe={rpe} pain={pain} />
      </View>
      {isUncounted && <Text variant="secondary">{t("session.notCounted")}</Text>}
      <SyncStateLabel recordId={session.id} hideWhenSent={user.role === "clinician"} />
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
});
