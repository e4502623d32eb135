import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Session } from "../../api/generated";
import { useActiveProgramQuery } from "../../api/programs";
import { EmptyState } from "../../components/EmptyState";
import { RowGroup } from "../../components/RowGroup";
import { SectionLabel } from "../../components/SectionLabel";
import { Text } from "../../components/Text";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { LogRow } from "./LogRow";

export function SessionLogs({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation("progress");
  const navigation = useNavigation();
  const isPatient = useCurrentUser().role === "patient";
  // The active program is cached with its pictures, so they also show offline.
  const { data: program } = useActiveProgramQuery(session.patientId);
  const exercises = program?.prescriptions.map(({ exercise }) => exercise);
  const unloggedCount = session.exerciseCount - session.logs.length;
  const phase = session.status === "in_progress" ? "inProgress" : "ended";
  if (session.logs.length === 0) {
    const canResume = isPatient && phase === "inProgress";
    const openToday = (): void =>
      navigation.navigate("PatientTabs", { screen: "Today" }, { pop: true });
    return (
      <EmptyState
        compact
        illustration="program"
        title={t(`session.${phase}.noLogs`)}
        action={canResume ? { label: t("empty.action"), onPress: openToday } : undefined}
      />
    );
  }
  return (
    <>
      <SectionLabel>{t("session.exercises")}</SectionLabel>
      <RowGroup>
        {session.logs.map((log) => (
          <LogRow
            key={log.id}
            log={log}
            exercise={exercises?.find(({ id }) => id === log.exerciseId)}
          />
        ))}
      </RowGroup>
      {unloggedCount > 0 && (
        <Text variant="secondary" align="center">
          {t(`session.${phase}.unlogged`, { count: unloggedCount })}
        </Text>
      )}
    </>
  );
}
