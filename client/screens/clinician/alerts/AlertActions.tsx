import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAcknowledgeAlertMutation } from "../../../api/alerts";
import { getErrorMessage } from "../../../api/errorMessages";
import type { Alert } from "../../../api/generated";
import { usePatientsQuery } from "../../../api/patients";
import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/ButtonRow";
import { Spacing } from "../../../constants/theme";
import { useToast } from "../../../hooks/useToast";
import { hasErrorCode } from "../../../lib/apiError";

interface AlertActionsProps {
  alert: Alert;
  /** Adds Edit program and Message. */
  hasShortcuts: boolean;
}

export function AlertActions({ alert, hasShortcuts }: AlertActionsProps): ReactElement {
  const { t } = useTranslation(["alerts", "patients"]);
  const navigation = useNavigation();
  const showToast = useToast();
  const acknowledgeAlert = useAcknowledgeAlertMutation(alert);
  const { patientId, patientName, linkId } = alert;
  const hasProgram = usePatientsQuery().data?.find(({ id }) => id === patientId)?.program !== null;

  // Success unmounts the card, which would drop the callbacks of `mutate`.
  function submitAcknowledgement(): void {
    acknowledgeAlert.mutateAsync().then(
      () => showToast({ message: t("acknowledged"), tone: "success" }),
      (error: unknown) =>
        showToast({
          message: hasErrorCode(error, "revision_conflict")
            ? t("revisionConflict")
            : getErrorMessage(error),
          tone: "error",
        }),
    );
  }

  return (
    <View style={styles.actions}>
      <Button
        size="compact"
        icon="check"
        label={t("acknowledge")}
        accessibilityLabel={t("acknowledgeLabel", { name: patientName })}
        busy={acknowledgeAlert.isPending}
        onPress={submitAcknowledgement}
      />
      {hasShortcuts && (
        <ButtonRow>
          <Button
            size="compact"
            variant="outline"
            label={t(hasProgram ? "patients:detail.editProgram" : "patients:detail.assignProgram")}
            onPress={() =>
              navigation.navigate("ProgramBuilder", {
                patientId,
                mode: hasProgram ? "edit" : "new",
              })
            }
          />
          <Button
            size="compact"
            variant="outline"
            label={t("patients:detail.message")}
            onPress={() => navigation.navigate("Thread", { conversationId: linkId })}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: Spacing.sm },
});
