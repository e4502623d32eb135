import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useProgressQuery } from "../../../api/progress";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { Divider } from "../../../components/Divider";
import { ScoreStats } from "../../../components/progress/ScoreStats";
import { Stat } from "../../../components/Stat";
import { Text } from "../../../components/Text";
import { Title } from "../../../components/Title";
import { Spacing } from "../../../constants/theme";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useToday } from "../../../hooks/useToday";
import { computeStreak, isCountingSession } from "../../../lib/adherence";
import { isHighPain } from "../../../lib/pain";
import type { ActiveSession } from "../../../lib/session/activeSession";
import { summarizeSession } from "../../../lib/session/sessionWrites";
import { RewardRing } from "./RewardRing";

function getTitleKey(fraction: number, isCounting: boolean): "all" | "most" | "few" | "none" {
  if (isCounting) return fraction === 1 ? "all" : "most";
  return fraction > 0 ? "few" : "none";
}

export function ResultCard({ session }: { session: ActiveSession }): ReactElement {
  const { t } = useTranslation("session");
  const user = useCurrentUser();
  const today = useToday(user.timeZone);
  const progress = useProgressQuery(user.id).data;

  // The streak is the one that Finish will produce.
  const summary = { ...summarizeSession(session), status: "completed" as const };
  const streak = progress
    ? computeStreak({ ...progress, sessions: [...progress.sessions, summary] }, today)
    : 0;
  const { completedCount, exerciseCount, rpe, pain } = summary;
  const isCounting = isCountingSession(summary);
  // Exercising through high pain is not something to cheer.
  const hasHighPain = isHighPain(pain);
  const fraction = completedCount / exerciseCount;
  const minutes = Math.max(
    1,
    Math.round((session.state.updatedAt - session.state.startedAt) / 60_000),
  );

  return (
    <Card variant="accent">
      <View style={styles.hero}>
        <RewardRing fraction={fraction} isCelebrating={isCounting && !hasHighPain} />
        <Title align="center">
          {t(`summary.title.${hasHighPain ? "highPain" : getTitleKey(fraction, isCounting)}`)}
        </Title>
        <Text variant="bodyLarge" color="textSubtle" align="center">
          {t("summary.exercises", { completedCount, count: exerciseCount })}
        </Text>
        {isCounting && streak > 0 && (
          <Badge tone="accent" icon="zap" label={t("summary.streak", { count: streak })} />
        )}
        {!isCounting && (
          <Text variant="secondary" align="center">
            {t("summary.notCounted")}
          </Text>
        )}
      </View>
      <Divider />
      <View style={styles.stats}>
        <Stat
          value={String(minutes)}
          label={t("summary.minutes", { count: minutes })}
          align="center"
        />
        <ScoreStats rpe={rpe} pain={pain} align="center" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: Spacing.xs, paddingBottom: Spacing.xs },
  stats: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    gap: Spacing.sm,
  },
});
