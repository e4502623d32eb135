import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useCurrentUser";

export function DisclaimerCards(): ReactElement {
  const { t } = useTranslation("auth", { keyPrefix: "disclaimer" });
  const { role } = useCurrentUser();
  const sections = [
    { key: "purpose", icon: "info", iconColor: "text" },
    { key: `${role}.judgement`, icon: "user-check", iconColor: "accent" },
    { key: `${role}.emergency`, icon: "phone-call", iconColor: "danger" },
  ] as const;

  return (
    <>
      {sections.map(({ key, icon, iconColor }) => (
        <Card key={key} style={styles.card}>
          <View style={styles.heading}>
            <Icon name={icon} color={iconColor} />
            <Text variant="bodyStrong" role="heading" style={styles.title}>
              {t(`${key}.title`)}
            </Text>
          </View>
          <Text color="textSubtle">{t(`${key}.text`)}</Text>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.xs },
  heading: { flexDirection: "row", alignItems: "center", gap: Spacing.sm },
  title: { flex: 1 },
});
