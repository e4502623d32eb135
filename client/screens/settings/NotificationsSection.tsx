import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Banner } from "../../components/Banner";
import { DateTimeSheet } from "../../components/DateTimeSheet";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { SectionLabel } from "../../components/SectionLabel";
import { SwitchRow } from "../../components/SwitchRow";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { formatTimeOfDay } from "../../lib/dateFormat";
import { useSaveSetting } from "./useSaveSetting";

function ReminderTimeRow(): ReactElement {
  const { t } = useTranslation("settings");
  const user = useCurrentUser();
  const { pendingChange, save } = useSaveSetting();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const value = pendingChange?.reminderTime ?? user.reminderTime;

  return (
    <>
      <ListRow
        icon="clock"
        title={t("notifications.reminderTime")}
        subtitle={t("notifications.reminderHint")}
        value={formatTimeOfDay(value)}
        onPress={() => setIsPickerVisible(true)}
      />
      <DateTimeSheet
        visible={isPickerVisible}
        mode="time"
        title={t("notifications.reminderTime")}
        value={value}
        onConfirm={(reminderTime) => {
          setIsPickerVisible(false);
          save({ reminderTime });
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}

function AlertMailRow(): ReactElement {
  const { t } = useTranslation("settings");
  const user = useCurrentUser();
  const { pendingChange, save } = useSaveSetting();
  return (
    <SwitchRow
      icon="mail"
      title={t("notifications.alertMail")}
      subtitle={t("notifications.alertMailHint")}
      value={pendingChange?.alertMailEnabled ?? user.alertMailEnabled}
      onValueChange={(alertMailEnabled) => save({ alertMailEnabled })}
    />
  );
}

export function NotificationsSection(): ReactElement {
  const { t } = useTranslation("settings");
  const { role } = useCurrentUser();
  const { permission, requestPermission } = useNotificationPermission();
  const openSystemSettings = (): void => void Linking.openSettings();

  return (
    <>
      <SectionLabel>{t("notifications.section")}</SectionLabel>
      {permission === "denied" && (
        <Banner
          tone="warning"
          icon="bell-off"
          title={t("notifications.deniedTitle")}
          message={t(`notifications.deniedMessage.${role}`)}
          action={{ label: t("notifications.openSettings"), onPress: openSystemSettings }}
        />
      )}
      <RowGroup>
        <ListRow
          icon="bell"
          title={t("notifications.title")}
          value={permission && t(`notifications.${permission}`)}
          onPress={permission === "undetermined" ? requestPermission : openSystemSettings}
        />
        {role === "patient" ? <ReminderTimeRow /> : <AlertMailRow />}
      </RowGroup>
    </>
  );
}
