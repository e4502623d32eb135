import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSessionDetail } from "../../api/sessionDetail";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { Skeleton, SkeletonRows } from "../../components/Skeleton";
import { Radius } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import type { StackScreenProps } from "../../navigation/routes";
import { PatientNameLabel } from "./PatientNameLabel";
import { SessionLogs } from "./SessionLogs";
import { SessionSummaryCard } from "./SessionSummaryCard";

export function SessionDetailScreen({ route }: StackScreenProps<"SessionDetail">): ReactElement {
  const { t } = useTranslation("progress");
  const query = useSessionDetail(route.params.patientId, route.params.sessionId);
  const isClinician = useCurrentUser().role === "clinician";
  const skeleton = (
    <>
      <Skeleton height={190} radius={Radius.card} />
      <SkeletonRows count={5} leading="thumbnail" />
    </>
  );
  return (
    <Screen title={t("session.title")} leading="back" onRefresh={query.refetch}>
      {isClinician && <PatientNameLabel patientId={route.params.patientId} />}
      <QueryState query={query} skeleton={skeleton}>
        {(session) => (
          <>
            <SessionSummaryCard session={session} />
            <SessionLogs session={session} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
