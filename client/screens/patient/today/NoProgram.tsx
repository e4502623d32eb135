import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Link } from "../../../api/generated";
import { EmptyState } from "../../../components/EmptyState";

export function NoProgram({ link }: { link: Link }): ReactElement {
  const { t } = useTranslation("today");
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="program"
      title={t("noProgram.title")}
      message={t("noProgram.message", { name: link.clinicianName })}
      action={{
        label: t("noProgram.action"),
        icon: "message-circle",
        onPress: () => navigation.navigate("Thread", { conversationId: link.id }),
      }}
    />
  );
}
