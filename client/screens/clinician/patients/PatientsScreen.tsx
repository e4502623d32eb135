import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useInvitesQuery } from "../../../api/invites";
import { usePatientsQuery } from "../../../api/patients";
import { QueryState } from "../../../components/QueryState";
import { RefreshFailedBanner } from "../../../components/RefreshFailedBanner";
import { Screen } from "../../../components/Screen";
import { SettingsButton } from "../../../components/SettingsButton";
import { Skeleton, SkeletonRows } from "../../../components/Skeleton";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { triagePatients } from "../../../lib/triage";
import { countFilterMatches, listPatientSections, type PatientFilter } from "./patientSections";
import { PatientList } from "./PatientList";
import { PatientsToolbar } from "./PatientsToolbar";

export function PatientsScreen(): ReactElement {
  const { t } = useTranslation("patients");
  useRefetchOnFocus();
  const patientsQuery = usePatientsQuery();
  const invitesQuery = useInvitesQuery();
  const [searchText, setSearchText] = useState("");
  const [chosenFilter, setChosenFilter] = useState<PatientFilter>("all");
  const deferredSearchText = useDeferredValue(searchText);

  const { data: overviews, dataUpdatedAt } = patientsQuery;
  const patients = useMemo(
    () => triagePatients(overviews ?? [], dataUpdatedAt),
    [overviews, dataUpdatedAt],
  );
  const invites = invitesQuery.data ?? [];
  const filterCounts = countFilterMatches(patients, invites);
  // A filter's chip disappears with its last match.
  const filter = filterCounts[chosenFilter] > 0 ? chosenFilter : "all";
  const hasNoPatients = overviews?.length === 0;

  return (
    <Screen
      title={t("title")}
      trailing={<SettingsButton />}
      scroll={false}
      toolbar={
        !hasNoPatients && (
          <>
            <PatientsToolbar
              searchText={searchText}
              onSearchTextChange={setSearchText}
              filter={filter}
              filterCounts={filterCounts}
              onFilterChange={setChosenFilter}
            />
            <RefreshFailedBanner query={patientsQuery} />
          </>
        )
      }
    >
      <QueryState
        padded
        query={patientsQuery}
        skeleton={
          <>
            <Skeleton width={130} height={14} />
            <SkeletonRows count={7} leading="avatar" />
          </>
        }
      >
        {() => (
          <PatientList
            sections={
              hasNoPatients
                ? listPatientSections([], invites, "all", "")
                : listPatientSections(patients, invites, filter, deferredSearchText)
            }
            hasNoPatients={hasNoPatients}
            onRefresh={() => Promise.all([patientsQuery.refetch(), invitesQuery.refetch()])}
            onRetryInvites={invitesQuery.isError ? () => void invitesQuery.refetch() : undefined}
            onClearFilters={() => {
              setSearchText("");
              setChosenFilter("all");
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
