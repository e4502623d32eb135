import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/theme";
import { useSyncState } from "../../hooks/useQueue";
import { Icon } from "../Icon";
import { Text } from "../Text";

const APPEARANCES = {
  sent: { icon: "check", color: "textSubtle" },
  pending: { icon: "smartphone", color: "warning" },
  refused: { icon: "alert-circle", color: "danger" },
} as const;

interface SyncStateLabelProps {
  /** The id of a session or a journal entry. */
  recordId: string;
  hideWhenSent?: boolean;
}

export function SyncStateLabel({
  recordId,
  hideWhenSent = false,
}: SyncStateLabelProps): ReactElement | null {
  const { t } = useTranslation("sync");
  const state = useSyncState(recordId);
  if (hideWhenSent && state === "sent") return null;
  const { icon, color } = APPEARANCES[state];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="secondary" color={color} style={styles.label}>
        {t(`state.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: Spacing.xs },
  label: { flexShrink: 1 },
});
