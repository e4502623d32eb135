import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMyLinkQuery } from "../../../api/links";
import { useActiveProgramQuery } from "../../../api/programs";
import { useProgressQuery } from "../../../api/progress";
import { QueryState } from "../../../components/QueryState";
import { Screen } from "../../../components/Screen";
import { SettingsButton } from "../../../components/SettingsButton";
import { RefusedWritesBanner } from "../../../components/sync/RefusedWritesBanner";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { useSessionSnapshot } from "../../../hooks/useSessionStore";
import { LinkClinician } from "./LinkClinician";
import { NoProgram } from "./NoProgram";
import { ResumeCard } from "./ResumeCard";
import { TodayProgram } from "./TodayProgram";
import { TodaySkeleton } from "./TodaySkeleton";
import { useAbandonedSessionCheck } from "./useAbandonedSessionCheck";

export function TodayScreen(): ReactElement {
  const { t } = useTranslation("common");
  const { id: patientId } = useCurrentUser();
  const linkQuery = useMyLinkQuery();
  const programQuery = useActiveProgramQuery(patientId);
  const progressQuery = useProgressQuery(patientId);
  const isSessionLoaded = useSessionSnapshot(({ isLoaded }) => isLoaded);
  const hasOpenSession = useSessionSnapshot(
    ({ session }) => session?.state.status === "in_progress",
  );
  useAbandonedSessionCheck();
  useRefetchOnFocus();

  function refetchAll(): Promise<unknown> {
    return Promise.all([linkQuery.refetch(), programQuery.refetch(), progressQuery.refetch()]);
  }

  const link = linkQuery.data;
  const program = programQuery.data;
  const frameProps = { title: t("appName"), trailing: <SettingsButton />, onRefresh: refetchAll };
  const notices = (
    <>
      <RefusedWritesBanner />
      {hasOpenSession && <ResumeCard />}
    </>
  );
  if (link === null) return <LinkClinician {...frameProps}>{notices}</LinkClinician>;

  // A program is usable without its progress, so only the first attempt to load it is awaited.
  const isProgressSettled = !progressQuery.isLoading || progressQuery.isFetched;
  const isReady = isSessionLoaded && (program ? isProgressSettled : link !== undefined);
  const source = {
    data: isReady ? program : undefined,
    isError: programQuery.isError || linkQuery.isError,
    refetch: refetchAll,
  };

  return (
    <Screen {...frameProps}>
      {notices}
      <QueryState query={source} skeleton={<TodaySkeleton />}>
        {(loadedProgram) =>
          loadedProgram ? (
            <TodayProgram
              program={loadedProgram}
              progress={progressQuery.data}
              hasOpenSession={hasOpenSession}
            />
          ) : (
            link && <NoProgram link={link} />
          )
        }
      </QueryState>
    </Screen>
  );
}
