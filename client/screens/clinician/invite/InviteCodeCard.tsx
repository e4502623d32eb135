import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Invite } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { Radius, Spacing } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";
import { useCopyText } from "../../../hooks/useCopyText";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { formatDate, formatTime } from "../../../lib/dateFormat";
import { getDateInZone } from "../../../lib/timeZones";

export function InviteCodeCard({ invite: { code, expiresAt } }: { invite: Invite }): ReactElement {
  const { t } = useTranslation("patients");
  const styles = useStyles();
  const copyText = useCopyText();
  const { timeZone } = useCurrentUser();
  const characters = Array.from(code);

  return (
    <Card variant="accent" style={styles.card}>
      <Text variant="label" align="center">
        {t("invite.codeLabel")}
      </Text>
      <View
        accessible
        role="group"
        accessibilityLabel={t("invite.spokenCode", { code: characters.join(" ") })}
        style={styles.code}
      >
        {characters.map((character, index) => (
          <View key={index} style={styles.cell}>
            <Text
              variant="numberLarge"
              align="center"
              allowFontScaling={false}
              style={styles.character}
            >
              {character}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="secondary" align="center">
        {t("invite.expiry", {
          date: formatDate(getDateInZone(expiresAt, timeZone)),
          time: formatTime(expiresAt, timeZone),
        })}
      </Text>
      <Button
        variant="outline"
        size="compact"
        icon="copy"
        label={t("invite.copy")}
        onPress={() => copyText(code, t("invite.copied"))}
        style={styles.copyButton}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: Spacing.lg, paddingVertical: Spacing.xl },
  code: { flexDirection: "row", gap: 6 },
  cell: {
    flex: 1,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.md,
    backgroundColor: colors.surfaceRecessed,
  },
  character: { fontSize: 38 },
  copyButton: { alignSelf: "center", paddingHorizontal: Spacing.xl },
}));
