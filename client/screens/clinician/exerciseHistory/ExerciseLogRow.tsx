import type { ReactElement } from "react";
import { View } from "react-native";

import type { ExerciseLog } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { ListRow } from "../../../components/ListRow";
import { PainBadge } from "../../../components/PainBadge";
import { RowNote } from "../../../components/RowNote";
import { formatDateHeading } from "../../../lib/dateFormat";
import type { CalendarDate } from "../../../lib/dates";
import { formatDose } from "../../../lib/dose";
import { formatScores, formatSkip } from "../../../lib/outcomeFormat";
import { getDateInZone } from "../../../lib/timeZones";

interface ExerciseLogRowProps {
  log: ExerciseLog;
  timeZone: string;
  today: CalendarDate;
}

export function ExerciseLogRow({ log, timeZone, today }: ExerciseLogRowProps): ReactElement {
  return (
    <View accessible>
      <ListRow
        title={formatDateHeading(getDateInZone(log.loggedAt, timeZone), today)}
        subtitle={log.completed ? formatDose(log) : formatSkip(log.skipReason)}
        badges={
          <>
            {log.rpe !== null && <Badge label={formatScores({ effort: log.rpe })} />}
            {log.pain !== null && <PainBadge pain={log.pain} />}
          </>
        }
      />
      <RowNote text={log.note} />
    </View>
  );
}
