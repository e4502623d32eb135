import { CommonActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";

export function SettingsButton(): ReactElement {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings"
      accessibilityLabel={t("actions.settings")}
      onPress={() => navigation.dispatch(CommonActions.navigate("Settings"))}
    />
  );
}
