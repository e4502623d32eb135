import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Invite } from "../../../api/generated";
import { ListRow } from "../../../components/ListRow";
import { Spacing } from "../../../constants/theme";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { formatDate } from "../../../lib/dateFormat";
import { getDateInZone } from "../../../lib/timeZones";
import { RevokeInviteButton } from "./RevokeInviteButton";

export function InviteRow({ invite: { code, expiresAt } }: { invite: Invite }): ReactElement {
  const { t } = useTranslation("patients");
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { timeZone } = useCurrentUser();
  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <View style={hasLargeText ? styles.stackedDetails : styles.details}>
        <ListRow
          icon="clock"
          title={code}
          subtitle={t("invite.shortExpiry", {
            date: formatDate(getDateInZone(expiresAt, timeZone)),
          })}
          showChevron={false}
          onPress={() => navigation.navigate("InvitePatient", { code })}
        />
      </View>
      <RevokeInviteButton code={code} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: Spacing.md },
  column: { alignItems: "flex-end", paddingRight: Spacing.md, paddingBottom: Spacing.md },
  stackedDetails: { alignSelf: "stretch" },
  details: { flex: 1 },
});
