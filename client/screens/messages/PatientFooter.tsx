import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Conversation } from "../../api/generated";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Spacing } from "../../constants/theme";

/** Follows a patient's conversations with the next action and the emergency note. */
export function PatientFooter({ conversations }: { conversations: Conversation[] }): ReactElement {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  const active = conversations.find(({ status }) => status !== "ended");
  return (
    <View style={styles.footer}>
      {active ? (
        <Button
          label={t("list.write")}
          icon="edit-3"
          onPress={() => navigation.navigate("Thread", { conversationId: active.id })}
        />
      ) : (
        <Button
          label={t("empty.patient.action")}
          icon="user-plus"
          onPress={() => navigation.navigate("PatientTabs", { screen: "Today" })}
        />
      )}
      <Banner icon="phone" message={t("emergencyNote")} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: Spacing.md, paddingTop: Spacing.md } });
