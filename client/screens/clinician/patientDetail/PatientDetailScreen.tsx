import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePatientQuery } from "../../../api/patients";
import { QueryState } from "../../../components/QueryState";
import { Screen } from "../../../components/Screen";
import { Skeleton } from "../../../components/Skeleton";
import { Radius, Size } from "../../../constants/theme";
import { hasErrorCode } from "../../../lib/apiError";
import type { StackScreenProps } from "../../../navigation/routes";
import { UnlinkedPatientScreen } from "../UnlinkedPatientScreen";
import { PatientMenu } from "./PatientMenu";
import { PatientRecordList } from "./PatientRecordList";

export function PatientDetailScreen({ route }: StackScreenProps<"PatientDetail">): ReactElement {
  const { t } = useTranslation("patients");
  const query = usePatientQuery(route.params.patientId);

  if (hasErrorCode(query.error, "not_found")) return <UnlinkedPatientScreen />;

  const skeleton = (
    <>
      <Skeleton height={Size.touchTarget} radius={Radius.pill} />
      <Skeleton height={120} radius={Radius.card} />
      <Skeleton height={260} radius={Radius.card} />
    </>
  );
  return (
    <Screen
      title={query.data?.displayName ?? t("detail.fallbackTitle")}
      leading="back"
      trailing={query.data && <PatientMenu patient={query.data} />}
      scroll={false}
    >
      <QueryState padded query={query} skeleton={skeleton}>
        {(patient) => <PatientRecordList patient={patient} />}
      </QueryState>
    </Screen>
  );
}
