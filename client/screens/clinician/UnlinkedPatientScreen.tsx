import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";

/** Replaces any screen about a patient whose link has ended, where Retry could never succeed. */
export function UnlinkedPatientScreen(): ReactElement {
  const { t } = useTranslation("patients");
  const navigation = useNavigation();
  return (
    <Screen title={t("detail.fallbackTitle")} leading="back">
      <EmptyState
        illustration="link"
        title={t("detail.unlinked.title")}
        message={t("detail.unlinked.message")}
        action={{
          label: t("backToPatients"),
          onPress: () =>
            navigation.dispatch(StackActions.popTo("ClinicianTabs", { screen: "Patients" })),
        }}
      />
    </Screen>
  );
}
