import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import type { PatientOverview } from "../../api/generated";
import { usePatientsQuery } from "../../api/patients";
import { Avatar } from "../../components/Avatar";
import { EmptyState } from "../../components/EmptyState";
import { GroupedRow } from "../../components/GroupedRow";
import { ListRow } from "../../components/ListRow";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { SkeletonRows } from "../../components/Skeleton";
import { useListProps } from "../../hooks/useListProps";
import { matchesSearch } from "../../lib/search";
import type { StackScreenProps } from "../../navigation/routes";

/** Asks for a patient, and opens their program in the builder with the exercise added. */
export function AddToProgramScreen({
  navigation,
  route,
}: StackScreenProps<"AddToProgram">): ReactElement {
  const { t } = useTranslation("library", { keyPrefix: "detail.addToProgram" });
  const query = usePatientsQuery();
  const listProps = useListProps(query.refetch);
  const [searchText, setSearchText] = useState("");
  const hasPatients = Boolean(query.data?.length);
  const matches = (query.data ?? [])
    .filter(({ displayName, program }) =>
      matchesSearch(searchText, [displayName, program?.name ?? ""]),
    )
    .sort((first, second) => first.displayName.localeCompare(second.displayName));

  function openBuilder({ id, program }: PatientOverview): void {
    navigation.replace("ProgramBuilder", {
      patientId: id,
      mode: program ? "edit" : "new",
      addedExerciseId: route.params.exerciseId,
    });
  }

  const emptyState = hasPatients ? (
    <EmptyState
      illustration="search"
      title={t("noMatches")}
      action={{ label: t("clearSearch"), onPress: () => setSearchText("") }}
    />
  ) : (
    <EmptyState
      illustration="link"
      title={t("noPatients.title")}
      message={t("noPatients.message")}
      action={{
        label: t("noPatients.action"),
        onPress: () => navigation.popTo("ClinicianTabs", { screen: "Patients" }),
      }}
    />
  );

  return (
    <Screen
      title={t("title")}
      leading="back"
      scroll={false}
      toolbar={
        hasPatients && (
          <SearchField value={searchText} onChangeText={setSearchText} placeholder={t("search")} />
        )
      }
    >
      <QueryState query={query} skeleton={<SkeletonRows leading="avatar" />} padded>
        {() => (
          <FlatList
            {...listProps}
            data={matches}
            keyExtractor={({ id }) => id}
            renderItem={({ item: patient, index }) => (
              <GroupedRow index={index} count={matches.length}>
                <ListRow
                  leading={<Avatar name={patient.displayName} />}
                  title={patient.displayName}
                  subtitle={patient.program?.name ?? t("newProgram")}
                  onPress={() => openBuilder(patient)}
                />
              </GroupedRow>
            )}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryState>
    </Screen>
  );
}
