import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PatientOverview } from "../../../api/generated";
import { EmptyState } from "../../../components/EmptyState";

interface ClosedInviteProps {
  /** The patient who was linked while the code was on screen. */
  newPatient: PatientOverview | undefined;
}

export function ClosedInvite({ newPatient }: ClosedInviteProps): ReactElement {
  const { t } = useTranslation("patients");
  const navigation = useNavigation();

  if (!newPatient) {
    return (
      <EmptyState
        illustration="link"
        title={t("invite.closed.title")}
        message={t("invite.closed.message")}
        action={{ label: t("backToPatients"), onPress: () => navigation.goBack() }}
      />
    );
  }
  const builderParams = { patientId: newPatient.id, mode: "new" };
  return (
    <EmptyState
      illustration="done"
      title={t("invite.joined.title", { name: newPatient.displayName })}
      message={t("invite.joined.message")}
      action={{
        label: t("detail.assignProgram"),
        onPress: () => navigation.dispatch(StackActions.replace("ProgramBuilder", builderParams)),
      }}
    />
  );
}
