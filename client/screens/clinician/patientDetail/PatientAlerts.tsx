import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOpenAlertsQuery } from "../../../api/alerts";
import type { PatientOverview } from "../../../api/generated";
import { Banner } from "../../../components/Banner";
import { useNow } from "../../../hooks/useNow";
import { formatAlertScore } from "../../../lib/triageFormat";
import { AlertCard } from "../alerts/AlertCard";

/** The patient's open alerts. When their list is unavailable, the overview's score stands in. */
export function PatientAlerts({ patient }: { patient: PatientOverview }): ReactElement {
  const { t } = useTranslation(["alerts", "common"]);
  const now = useNow();
  const query = useOpenAlertsQuery();
  const alerts = query.data?.filter(({ patientId }) => patientId === patient.id) ?? [];
  const isListUnavailable = query.data === undefined || query.isError || query.isPaused;

  if (alerts.length === 0 && patient.openAlert && isListUnavailable) {
    return (
      <Banner
        tone="danger"
        title={t("highPain")}
        message={formatAlertScore(patient.openAlert, now, patient.timeZone)}
        action={
          query.isError
            ? { label: t("common:actions.retry"), onPress: () => void query.refetch() }
            : undefined
        }
      />
    );
  }
  return (
    <>
      {alerts.map((alert) => (
        <AlertCard key={alert.id} alert={alert} isOnPatientScreen />
      ))}
    </>
  );
}
