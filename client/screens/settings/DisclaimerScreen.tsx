import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/Screen";
import { DisclaimerCards } from "../auth/DisclaimerCards";

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation("auth");
  return (
    <Screen title={t("disclaimer.title")} leading="back">
      <DisclaimerCards />
    </Screen>
  );
}
