import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errorMessages";
import { removePatientData } from "../../../api/formerPatients";
import type { PatientOverview } from "../../../api/generated";
import { useEndPatientLinkMutation } from "../../../api/patients";
import { ActionSheet, type SheetAction } from "../../../components/ActionSheet";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { IconButton } from "../../../components/IconButton";
import { useToast } from "../../../hooks/useToast";

export function PatientMenu({ patient }: { patient: PatientOverview }): ReactElement {
  const { t } = useTranslation("patients");
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const endLink = useEndPatientLinkMutation(patient.linkId);
  const [openSheet, setOpenSheet] = useState<"actions" | "endLink" | null>(null);
  const { id: patientId, displayName: name, linkId } = patient;

  const newProgramAction: SheetAction = {
    label: t("detail.newProgram"),
    description: t("detail.newProgramDescription"),
    icon: "file-plus",
    onPress: () => navigation.navigate("ProgramBuilder", { patientId, mode: "new" }),
  };
  const endLinkAction: SheetAction = {
    label: t("detail.endLink"),
    icon: "user-x",
    destructive: true,
    onPress: () => setOpenSheet("endLink"),
  };

  // The socket's link:ended event can unmount this menu before the response arrives.
  function confirmEndLink(): void {
    setOpenSheet(null);
    endLink.mutateAsync().then(
      () => {
        if (navigation.isFocused()) navigation.goBack();
        removePatientData(queryClient, { patientId, linkId });
        showToast({ message: t("detail.linkEnded", { name }) });
      },
      (error: unknown) => showToast({ message: getErrorMessage(error), tone: "error" }),
    );
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        accessibilityLabel={t("detail.moreActions")}
        disabled={endLink.isPending}
        onPress={() => setOpenSheet("actions")}
      />
      <ActionSheet
        visible={openSheet === "actions"}
        title={name}
        actions={patient.program ? [newProgramAction, endLinkAction] : [endLinkAction]}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        visible={openSheet === "endLink"}
        destructive
        title={t("detail.endLinkTitle", { name })}
        message={t("detail.endLinkMessage")}
        confirmLabel={t("detail.endLink")}
        onConfirm={confirmEndLink}
        onCancel={() => setOpenSheet(null)}
      />
    </>
  );
}
