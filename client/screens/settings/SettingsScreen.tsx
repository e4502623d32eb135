import { useQueryClient } from "@tanstack/react-query";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/Avatar";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useHasLargeText } from "../../hooks/useFontScale";
import type { StackScreenProps } from "../../navigation/routes";
import { AccountSection } from "./AccountSection";
import { ClinicianSection } from "./ClinicianSection";
import { DeleteAccountRow } from "./DeleteAccountRow";
import { NotificationsSection } from "./NotificationsSection";
import { PreferencesSection } from "./PreferencesSection";
import { SignOutRow } from "./SignOutRow";

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation("settings");
  const queryClient = useQueryClient();
  const { displayName, email, role } = useCurrentUser();
  const hasLargeText = useHasLargeText();

  return (
    <Screen
      title={t("title")}
      leading="back"
      onRefresh={() => queryClient.refetchQueries({ type: "active" })}
    >
      <RowGroup>
        <ListRow
          title={displayName}
          subtitle={
            <>
              <Text variant="secondary">{t(`roles.${role}`)}</Text>
              <Text variant="secondary">{email}</Text>
            </>
          }
          leading={!hasLargeText && <Avatar name={displayName} />}
          trailing={
            <Icon name="edit-2" size={18} color="textSubtle" accessibilityLabel={t("name.edit")} />
          }
          showChevron={false}
          onPress={() => navigation.navigate("EditName")}
        />
      </RowGroup>
      <NotificationsSection />
      {role === "patient" && <ClinicianSection />}
      <PreferencesSection />
      <AccountSection />
      <RowGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
      <Text variant="caption" align="center">
        {t("version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
