import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/EmptyState";
import { useCurrentUser } from "../../hooks/useCurrentUser";

export function NoConversations(): ReactElement {
  const { t } = useTranslation("messages");
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="messages"
      title={t("empty.title")}
      message={t(`empty.${role}.message`)}
      action={{
        label: t(`empty.${role}.action`),
        onPress: () =>
          role === "patient"
            ? navigation.navigate("PatientTabs", { screen: "Today" })
            : navigation.navigate("ClinicianTabs", { screen: "Patients" }),
      }}
    />
  );
}
