import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Session } from "../../api/generated";
import { useSyncState } from "../../hooks/useQueue";
import { formatDateHeading } from "../../lib/dateFormat";
import type { CalendarDate } from "../../lib/dates";
import { formatScores } from "../../lib/outcomeFormat";
import { summarizeOutcomes } from "../../lib/outcomeTotals";
import { formatSessionDuration } from "../../lib/progressFormat";
import { Icon } from "../Icon";
import { ListRow } from "../ListRow";
import { PainBadge } from "../PainBadge";
import { SyncStateLabel } from "../sync/SyncStateLabel";
import { Text } from "../Text";

interface SessionRowProps {
  session: Session;
  today: CalendarDate;
  onPress: () => void;
}

export function SessionRow({ session, today, onPress }: SessionRowProps): ReactElement {
  const { t } = useTranslation(["progress", "sync"]);
  const syncState = useSyncState(session.id);
  const { completedCount, pain } = summarizeOutcomes(session.logs);
  const hasNote = session.logs.some((log) => log.note);
  const title = formatDateHeading(session.scheduledDate, today);
  const details = [
    t("history.exercises", { completed: completedCount, count: session.exerciseCount }),
    session.status === "completed" ? formatSessionDuration(session) : t(`status.${session.status}`),
  ].filter(Boolean);
  const labelParts = [
    title,
    ...details,
    formatScores({ pain }),
    hasNote && t("history.hasNote"),
    syncState !== "sent" && t(`sync:state.${syncState}`),
  ];

  return (
    <ListRow
      title={title}
      subtitle={
        <>
          <Text variant="secondary">{details.join(" · ")}</Text>
          <SyncStateLabel recordId={session.id} hideWhenSent />
        </>
      }
      badges={
        <>
          {hasNote && <Icon name="message-square" size={16} color="textSubtle" />}
          {pain !== null && <PainBadge pain={pain} />}
        </>
      }
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      onPress={onPress}
    />
  );
}
