import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Invite } from "../../../api/generated";
import { ListRow } from "../../../components/ListRow";
import { Spacing } from "../../../constants/theme";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { formatDate } from "../../../lib/dateFormat";
import { getDateInZone } from "../../../lib/timeZones";
import { RevokeInviteButton } from "./RevokeInviteButton";

export function InviteRow({ invite: { code, expiresAt } }: { invite: Invite }): ReactElement {
  const { t } = useTranslation("patients");
  const navigation = useNavigation();
  const { timeZone } = useCurrentUser();
  return (
    <View style={styles.row}>
      <View style={styles.details}>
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
  details: { flex: 1 },
});
