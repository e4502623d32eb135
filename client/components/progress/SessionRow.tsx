import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Session } from "../../api/generated";
import { formatDateHeading } from "../../lib/dateFormat";
import type { CalendarDate } from "../../lib/dates";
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
  const { t } = useTranslation("progress");
  const { completedCount, pain } = summarizeOutcomes(session.logs);
  const hasNote = session.logs.some((log) => log.note);
  const details = [
    t("history.exercises", { completed: completedCount, count: session.exerciseCount }),
    session.status === "completed" ? formatSessionDuration(session) : t(`status.${session.status}`),
  ].filter(Boolean);

  return (
    <ListRow
      title={formatDateHeading(session.scheduledDate, today)}
      subtitle={
        <>
          <Text variant="secondary">{details.join(" · ")}</Text>
          <SyncStateLabel recordId={session.id} hideWhenSent />
        </>
      }
      badges={
        <>
          {hasNote && (
            <Icon
              name="message-square"
              size={16}
              color="textSubtle"
              accessibilityLabel={t("history.hasNote")}
            />
          )}
          {pain !== null && <PainBadge pain={pain} />}
        </>
      }
      onPress={onPress}
    />
  );
}
