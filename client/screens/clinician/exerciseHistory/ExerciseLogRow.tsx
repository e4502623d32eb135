import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ExerciseLog } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { ListRow } from "../../../components/ListRow";
import { PainBadge } from "../../../components/PainBadge";
import { RowNote } from "../../../components/RowNote";
import { formatDateHeading } from "../../../lib/dateFormat";
import type { CalendarDate } from "../../../lib/dates";
import { formatDose } from "../../../lib/dose";
import { getDateInZone } from "../../../lib/timeZones";

interface ExerciseLogRowProps {
  log: ExerciseLog;
  timeZone: string;
  today: CalendarDate;
}

export function ExerciseLogRow({ log, timeZone, today }: ExerciseLogRowProps): ReactElement {
  const { t } = useTranslation(["patients", "common", "session"]);
  const skippedText = log.skipReason
    ? t("exerciseHistory.skippedWithReason", {
        reason: t(`session:skip.reasons.${log.skipReason}`),
      })
    : t("exerciseHistory.skipped");
  return (
    <View accessible>
      <ListRow
        title={formatDateHeading(getDateInZone(log.loggedAt, timeZone), today)}
        subtitle={log.completed ? formatDose(log) : skippedText}
        badges={
          <>
            {log.rpe !== null && (
              <Badge
                label={t("common:scores.namedValue", {
                  name: t("common:scores.effort.name"),
                  value: log.rpe,
                })}
              />
            )}
            {log.pain !== null && <PainBadge pain={log.pain} />}
          </>
        }
      />
      <RowNote text={log.note} />
    </View>
  );
}
