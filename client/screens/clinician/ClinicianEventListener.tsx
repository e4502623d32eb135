import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { alertKeys } from "../../api/alerts";
import { removePatientData } from "../../api/formerPatients";
import type { Alert } from "../../api/generated";
import { inviteKeys } from "../../api/invites";
import { invalidatePatientData, patientKeys } from "../../api/patients";
import { useServices } from "../../hooks/useServices";
import { useSocketEvent } from "../../hooks/useSocketEvent";

/** Keeps a clinician's cached data in step with socket events. Renders nothing. */
export function ClinicianEventListener(): null {
  const { t } = useTranslation("alerts");
  const queryClient = useQueryClient();
  const { notifications, crashReporter } = useServices();

  function invalidateAlerts(): void {
    void queryClient.invalidateQueries({ queryKey: alertKeys.all });
  }

  // The event names only the alert, so its patient is known once the alerts have been refetched.
  async function refreshAfterAlert(alertId: string): Promise<void> {
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: alertKeys.all }),
      queryClient.invalidateQueries({ queryKey: patientKeys.list }),
    ]);
    const alert = queryClient
      .getQueryData<Alert[]>(alertKeys.open)
      ?.find(({ id }) => id === alertId);
    if (alert) await invalidatePatientData(queryClient, alert.patientId);
  }

  // Covers an alert created between the first fetch and the first connection.
  useSocketEvent("ready", invalidateAlerts);

  useSocketEvent("alert:new", ({ alertId }) => {
    void refreshAfterAlert(alertId);
    // The lock screen shows this text, so it carries no name, score or note.
    notifications
      .present({
        identifier: `alert-${alertId}`,
        title: t("notification.title"),
        body: t("notification.body"),
        target: "Alerts",
      })
      .catch((error: unknown) => crashReporter.recordError(error, "presentAlertNotification"));
  });

  useSocketEvent("data:changed", ({ patientId }) => {
    invalidateAlerts();
    void queryClient.invalidateQueries({ queryKey: inviteKeys.pending });
    void invalidatePatientData(queryClient, patientId);
  });

  useSocketEvent("link:ended", (link) => removePatientData(queryClient, link));

  return null;
}
