import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Session } from "../../api/generated";
import { useActiveProgramQuery } from "../../api/programs";
import { RowGroup } from "../../components/RowGroup";
import { SectionLabel } from "../../components/SectionLabel";
import { Text } from "../../components/Text";
import { LogRow } from "./LogRow";

export function SessionLogs({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation("progress");
  // The active program is cached with its pictures, so they also show offline.
  const { data: program } = useActiveProgramQuery(session.patientId);
  const exercises = program?.prescriptions.map(({ exercise }) => exercise);
  const unloggedCount = session.exerciseCount - session.logs.length;
  if (session.logs.length === 0) {
    return (
      <Text variant="secondary" align="center">
        {t("session.noLogs")}
      </Text>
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
          {t("session.unlogged", { count: unloggedCount })}
        </Text>
      )}
    </>
  );
}
