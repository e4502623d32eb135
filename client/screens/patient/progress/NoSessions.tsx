import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";

/** Fills the screen before the first program, and sits under the calendar after it. */
export function NoSessions({ hasSchedule }: { hasSchedule: boolean }): ReactElement {
  const { t } = useTranslation("progress");
  const navigation = useNavigation();
  const action = {
    label: t("empty.action"),
    onPress: () => navigation.navigate("PatientTabs", { screen: "Today" }),
  };
  if (!hasSchedule) {
    return (
      <EmptyState
        illustration="progress"
        title={t("empty.title")}
        message={t("empty.message")}
        action={action}
      />
    );
  }
  return (
    <Card padded={false}>
      <EmptyState
        compact
        illustration="progress"
        title={t("history.emptyTitle")}
        message={t("history.empty")}
        action={action}
      />
    </Card>
  );
}
