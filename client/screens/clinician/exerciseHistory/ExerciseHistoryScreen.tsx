import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { loadNextPage } from "../../../api/paging";
import { usePatientQuery, usePrescriptionLogsQuery } from "../../../api/patients";
import { EmptyState } from "../../../components/EmptyState";
import { GroupedRow } from "../../../components/GroupedRow";
import { LoadMoreFooter } from "../../../components/LoadMoreFooter";
import { QueryState } from "../../../components/QueryState";
import { Screen } from "../../../components/Screen";
import { Skeleton, SkeletonRows } from "../../../components/Skeleton";
import { Radius } from "../../../constants/theme";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useListProps } from "../../../hooks/useListProps";
import { useToday } from "../../../hooks/useToday";
import { hasErrorCode } from "../../../lib/apiError";
import type { StackScreenProps } from "../../../navigation/routes";
import { UnlinkedPatientScreen } from "../UnlinkedPatientScreen";
import { ExerciseLogRow } from "./ExerciseLogRow";
import { ExerciseTrend } from "./ExerciseTrend";
import { LatestDoseCard } from "./LatestDoseCard";

export function ExerciseHistoryScreen({
  navigation,
  route,
}: StackScreenProps<"ExerciseHistory">): ReactElement {
  const { t } = useTranslation("patients");
  const { patientId, prescriptionKey, exerciseName } = route.params;
  const clinician = useCurrentUser();
  const { data: patient, error: patientError } = usePatientQuery(patientId);
  const timeZone = patient?.timeZone ?? clinician.timeZone;
  const today = useToday(timeZone);
  const query = usePrescriptionLogsQuery(patientId, prescriptionKey);
  const listProps = useListProps(query.refetch);

  if (hasErrorCode(patientError, "not_found")) return <UnlinkedPatientScreen />;

  const skeleton = (
    <>
      <Skeleton height={78} radius={Radius.card} />
      <Skeleton height={220} radius={Radius.card} />
      <SkeletonRows />
    </>
  );
  return (
    <Screen title={exerciseName} leading="back" scroll={false}>
      <QueryState padded query={query} skeleton={skeleton}>
        {(logs) => (
          <FlatList
            {...listProps}
            data={logs}
            keyExtractor={(log) => log.id}
            renderItem={({ item, index }) => (
              <GroupedRow index={index} count={logs.length}>
                <ExerciseLogRow
                  log={item}
                  timeZone={timeZone}
                  today={today}
                  onPress={() =>
                    navigation.navigate("SessionDetail", { patientId, sessionId: item.sessionId })
                  }
                />
              </GroupedRow>
            )}
            onEndReached={() => loadNextPage(query)}
            ListHeaderComponent={
              <>
                {patient && <LatestDoseCard patient={patient} prescriptionKey={prescriptionKey} />}
                {logs.length > 0 && <ExerciseTrend logs={logs} timeZone={timeZone} today={today} />}
              </>
            }
            ListEmptyComponent={
              <EmptyState
                illustration="progress"
                title={t("exerciseHistory.empty.title")}
                message={t("exerciseHistory.empty.message")}
              />
            }
            ListFooterComponent={<LoadMoreFooter query={query} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
