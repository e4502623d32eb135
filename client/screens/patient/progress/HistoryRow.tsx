import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";

import type { Session } from "../../../api/generated";
import { SessionRow } from "../../../components/progress/SessionRow";
import type { CalendarDate } from "../../../lib/dates";

interface HistoryRowProps {
  session: Session;
  today: CalendarDate;
}

/** Memoized, because the list renders again on each change to the write queue. */
export const HistoryRow = memo(function HistoryRow({
  session,
  today,
}: HistoryRowProps): ReactElement {
  const navigation = useNavigation();
  const params = { patientId: session.patientId, sessionId: session.id };
  return (
    <SessionRow
      session={session}
      today={today}
      onPress={() => navigation.navigate("SessionDetail", params)}
    />
  );
});
