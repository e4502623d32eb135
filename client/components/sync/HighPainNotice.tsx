import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useMyLinkQuery } from "../../api/links";
import { useClinicianNotified } from "../../api/sync";
import { Spacing } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useQueue, useSyncState } from "../../hooks/useQueue";
import { Button } from "../Button";
import { Card } from "../Card";
import { Divider } from "../Divider";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Title } from "../Title";

const APPEARANCES = {
  sent: { icon: "check-circle", color: "accent" },
  sending: { icon: "upload-cloud", color: "warning" },
  pending: { icon: "wifi-off", color: "warning" },
  refused: { icon: "alert-circle", color: "danger" },
  unlinked: { icon: "user-x", color: "warning" },
  saved: { icon: "check", color: "text" },
} as const;

/** Reports `sent` only on the server's word, and `saved` when its answer is no longer cached. */
function useDeliveryState(recordId: string): keyof typeof APPEARANCES {
  const syncState = useSyncState(recordId);
  const isNotified = useClinicianNotified(recordId);
  const isUnlinked = useMyLinkQuery().data === null;
  const isOnline = useIsOnline();

  if (syncState === "refused") return "refused";
  if (syncState === "sent" && isNotified) return "sent";
  if (isUnlinked) return "unlinked";
  if (syncState === "pending") return isOnline ? "sending" : "pending";
  return isNotified === false ? "unlinked" : "saved";
}

interface HighPainNoticeProps {
  /** The id of a log or a journal entry. */
  recordId: string;
  pain: number;
}

/** Tells the patient who knows of the high pain score in a log or journal entry. */
export function HighPainNotice({ recordId, pain }: HighPainNoticeProps): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const navigation = useNavigation();
  const link = useMyLinkQuery().data;
  const isOnline = useIsOnline();
  const queue = useQueue();
  const retry = useMutation({ mutationFn: () => queue.retryRefused() });
  const state = useDeliveryState(recordId);
  const isCompact = useIsCompact();
  const textVariant = isCompact ? "body" : "bodyLarge";
  const { icon, color } = APPEARANCES[state];
  const title = t(`highPain.${state}.title`);
  useAnnouncement(`${title}. ${t("highPain.emergency")}`);

  return (
    <>
      <Title isSmall={isCompact}>{t("highPain.score", { pain })}</Title>
      <Card variant="danger">
        <View style={styles.row}>
          <Icon name={icon} size={24} color={color} />
          <View style={styles.body}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text variant={textVariant}>{t(`highPain.${state}.message`)}</Text>
          </View>
        </View>
        {state === "refused" && (
          <Button label={t("common:saveFailed")} variant="outline" onPress={retry.mutate} />
        )}
        <Divider />
        <View style={styles.row}>
          <Icon name="phone" size={24} color="danger" />
          <Text variant={textVariant} style={styles.body}>
            {t("highPain.emergency")}
          </Text>
        </View>
      </Card>
      {link && isOnline && (
        <Button
          label={t("highPain.write")}
          icon="message-circle"
          variant="tonal"
          size={isCompact ? "regular" : "large"}
          onPress={() => navigation.navigate("Thread", { conversationId: link.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: Spacing.md },
  body: { flex: 1, gap: Spacing.xs },
});
