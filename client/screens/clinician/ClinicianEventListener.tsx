import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { alertKeys } from "../../api/alerts";
import { removePatientData } from "../../api/formerPatients";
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

  // Covers an alert created between the first fetch and the first connection.
  useSocketEvent("ready", invalidateAlerts);

  useSocketEvent("alert:new", ({ alertId }) => {
    invalidateAlerts();
    void queryClient.invalidateQueries({ queryKey: patientKeys.list });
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
