import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { getErrorMessage } from "../../../api/errorMessages";
import { usePatientsQuery } from "../../../api/patients";
import { useLoadProgramMutation } from "../../../api/programAssignment";
import { Avatar } from "../../../components/Avatar";
import { Banner } from "../../../components/Banner";
import { EmptyState } from "../../../components/EmptyState";
import { GroupedRow } from "../../../components/GroupedRow";
import { ListRow } from "../../../components/ListRow";
import { QueryState } from "../../../components/QueryState";
import { ScreenOverlay } from "../../../components/ScreenOverlay";
import { SearchField } from "../../../components/SearchField";
import { SkeletonRows } from "../../../components/Skeleton";
import { useListProps } from "../../../hooks/useListProps";
import { matchesSearch } from "../../../lib/search";
import { useBuilder } from "./BuilderContext";
import { useProgramSources } from "./useProgramSources";

/** Lists the other patients who have a program, and copies the one that is chosen. */
export function PatientPicker({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("builder");
  const { patientId } = useBuilder();
  const { startFromProgram } = useProgramSources();
  const query = usePatientsQuery();
  const loadMutation = useLoadProgramMutation();
  const listProps = useListProps(query.refetch);
  const [searchText, setSearchText] = useState("");

  const rows = (query.data ?? []).flatMap(({ id, displayName, program }) =>
    program && id !== patientId && matchesSearch(searchText, [displayName, program.name])
      ? { displayName, program }
      : [],
  );

  const emptyState = searchText ? (
    <EmptyState
      illustration="search"
      title={t("patients.noMatches")}
      action={{ label: t("clearSearch"), onPress: () => setSearchText("") }}
    />
  ) : (
    <EmptyState
      illustration="program"
      title={t("patients.emptyTitle")}
      message={t("patients.emptyMessage")}
      action={{ label: t("patients.back"), onPress: onClose }}
    />
  );

  return (
    <ScreenOverlay
      title={t("patients.title")}
      onClose={onClose}
      scroll={false}
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("patients.search")}
          />
          {loadMutation.error && (
            <Banner
              tone="danger"
              message={getErrorMessage(loadMutation.error, t("patients.failed"))}
            />
          )}
        </>
      }
    >
      <QueryState query={query} skeleton={<SkeletonRows leading="avatar" />} padded>
        {() => (
          <FlatList
            {...listProps}
            data={rows}
            keyExtractor={({ program }) => program.id}
            renderItem={({ item: { displayName, program }, index }) => (
              <GroupedRow index={index} count={rows.length}>
                <ListRow
                  leading={<Avatar name={displayName} />}
                  title={displayName}
                  subtitle={program.name}
                  disabled={loadMutation.isPending}
                  onPress={() => loadMutation.mutate(program.id, { onSuccess: startFromProgram })}
                />
              </GroupedRow>
            )}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryState>
    </ScreenOverlay>
  );
}
