import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSessionDetail } from "../../api/sessionDetail";
import { EmptyState } from "../../components/EmptyState";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { hasErrorCode } from "../../lib/apiError";
import type { StackScreenProps } from "../../navigation/routes";
import { PatientSessionSummary } from "./PatientSessionSummary";
import { SessionDetailSkeleton } from "./SessionDetailSkeleton";
import { SessionLogs } from "./SessionLogs";
import { SessionSummaryCard } from "./SessionSummaryCard";

export function SessionDetailScreen({
  navigation,
  route,
}: StackScreenProps<"SessionDetail">): ReactElement {
  const { t } = useTranslation(["progress", "common"]);
  const { role, timeZone } = useCurrentUser();
  const query = useSessionDetail(route.params.patientId, route.params.sessionId);
  return (
    <Screen title={t("session.title")} leading="back" onRefresh={query.refetch}>
      {hasErrorCode(query.error, "not_found") ? (
        <EmptyState
          illustration="search"
          title={t("session.unavailableTitle")}
          message={t(`session.unavailable.${role}`)}
          action={{ label: t("common:actions.close"), onPress: navigation.goBack }}
        />
      ) : (
        <QueryState query={query} skeleton={<SessionDetailSkeleton />}>
          {(session) => (
            <>
              {role === "clinician" ? (
                <PatientSessionSummary session={session} />
              ) : (
                <SessionSummaryCard session={session} timeZone={timeZone} />
              )}
              <SessionLogs session={session} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
