import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import type { Progress } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { GroupedRow } from "../../../components/GroupedRow";
import { PainEffortCard } from "../../../components/progress/PainEffortCard";
import { SessionRow } from "../../../components/progress/SessionRow";
import { SectionLabel } from "../../../components/SectionLabel";
import { RefusedWritesBanner } from "../../../components/sync/RefusedWritesBanner";
import { Spacing } from "../../../constants/theme";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useListProps } from "../../../hooks/useListProps";
import { useToday } from "../../../hooks/useToday";
import { StreakCard } from "./StreakCard";

interface ProgressListProps {
  progress: Progress;
  onRefresh: () => Promise<unknown>;
}

/** The session history, with the streak and the chart as its header. */
export function ProgressList({ progress, onRefresh }: ProgressListProps): ReactElement {
  const { t } = useTranslation("progress");
  const navigation = useNavigation();
  const user = useCurrentUser();
  const today = useToday(user.timeZone);
  const listProps = useListProps(onRefresh);
  const sessions = useMemo(
    () =>
      [...progress.sessions].sort(
        (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
      ),
    [progress.sessions],
  );

  const hasSchedule = progress.schedules.length > 0;
  const header = (
    <View style={styles.header}>
      <RefusedWritesBanner />
      {hasSchedule && <StreakCard facts={progress} today={today} />}
      {sessions.length > 0 && (
        <>
          <PainEffortCard progress={progress} today={today} />
          <SectionLabel>{t("history.title")}</SectionLabel>
        </>
      )}
    </View>
  );
  const todayAction = {
    label: t("empty.action"),
    onPress: () => navigation.navigate("PatientTabs", { screen: "Today" }),
  };
  const emptyState = hasSchedule ? (
    <Card>
      <EmptyState
        compact
        illustration="progress"
        title={t("history.emptyTitle")}
        message={t("history.empty")}
        action={todayAction}
      />
    </Card>
  ) : (
    <EmptyState
      illustration="progress"
      title={t("empty.title")}
      message={t("empty.message")}
      action={todayAction}
    />
  );

  return (
    <FlatList
      {...listProps}
      data={sessions}
      keyExtractor={(session) => session.id}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} count={sessions.length}>
          <SessionRow
            session={item}
            today={today}
            onPress={() =>
              navigation.navigate("SessionDetail", { patientId: user.id, sessionId: item.id })
            }
          />
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: Spacing.md, marginBottom: Spacing.md } });
