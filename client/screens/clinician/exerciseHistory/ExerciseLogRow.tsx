import type { ReactElement } from "react";

import type { ExerciseLog } from "../../../api/generated";
import { ListRow } from "../../../components/ListRow";
import { PainBadge } from "../../../components/PainBadge";
import { RowNote } from "../../../components/RowNote";
import { formatDateHeading } from "../../../lib/dateFormat";
import type { CalendarDate } from "../../../lib/dates";
import { formatDoseDetails } from "../../../lib/dose";
import { formatScores, formatSkip } from "../../../lib/outcomeFormat";
import { getDateInZone } from "../../../lib/timeZones";

interface ExerciseLogRowProps {
  log: ExerciseLog;
  timeZone: string;
  today: CalendarDate;
  onPress: () => void;
}

export function ExerciseLogRow({
  log,
  timeZone,
  today,
  onPress,
}: ExerciseLogRowProps): ReactElement {
  const { completed, skipReason, rpe: effort, pain } = log;
  const title = formatDateHeading(getDateInZone(log.loggedAt, timeZone), today);
  const outcome = completed ? formatDoseDetails(log) : formatSkip(skipReason);
  const subtitle = [outcome, formatScores({ effort })].filter(Boolean).join(" · ");

  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        badges={pain !== null && <PainBadge pain={pain} />}
        onPress={onPress}
      />
      <RowNote text={log.note} />
    </>
  );
}
