import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Conversation, Message, User } from "../../api/generated";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { CountBadge } from "../../components/CountBadge";
import { ListRow } from "../../components/ListRow";
import { Text } from "../../components/Text";
import { Spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useHasLargeText } from "../../hooks/useFontScale";
import { formatRelativeDate, formatTime } from "../../lib/dateFormat";
import type { CalendarDate } from "../../lib/dates";
import { type Draft, getUnsentText } from "../../lib/messages";
import { getDateInZone } from "../../lib/timeZones";
import { i18n } from "../../locales/i18n";

function formatPreview(message: Message | null, user: User): string {
  if (!message) return i18n.t("messages:list.noMessages");
  const preview = message.text ?? i18n.t("messages:list.attachmentPreview");
  return message.senderId === user.id ? i18n.t("messages:list.ownPreview", { preview }) : preview;
}

function formatSentAt(sentAt: string, timeZone: string, today: CalendarDate): string {
  const date = getDateInZone(sentAt, timeZone);
  return date === today ? formatTime(sentAt, timeZone) : formatRelativeDate(date, today);
}

interface ConversationRowProps {
  conversation: Conversation;
  draft: Draft | undefined;
  today: CalendarDate;
}

export function ConversationRow({
  conversation,
  draft,
  today,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  const user = useCurrentUser();
  const hasLargeText = useHasLargeText();
  const { id, latestMessage, unreadCount, status } = conversation;
  const name = conversation.participantName ?? t("formerClinician");
  const unsentText = getUnsentText(draft, conversation);
  const preview = (unsentText || formatPreview(latestMessage, user)).replace(/\s+/g, " ");
  const time = latestMessage && formatSentAt(latestMessage.sentAt, user.timeZone, today);
  const isUnread = unreadCount > 0;

  return (
    <ListRow
      title={name}
      titleLines={1}
      leading={<Avatar name={name} />}
      subtitle={
        <>
          <Text variant="secondary" color={isUnread ? "text" : "textSubtle"} numberOfLines={2}>
            {unsentText !== "" && (
              <Text variant="secondaryStrong" color="warning">
                {t("list.draft")}{" "}
              </Text>
            )}
            {preview}
          </Text>
          {status === "ended" && (
            <View style={styles.endedBadge}>
              <Badge icon="lock" label={t("list.ended")} />
            </View>
          )}
        </>
      }
      badges={
        time && (
          <View style={hasLargeText ? styles.badgeRow : styles.badgeColumn}>
            <Text variant="caption">{time}</Text>
            {isUnread && (
              <CountBadge
                count={unreadCount}
                accessibilityLabel={t("list.unread", { count: unreadCount })}
              />
            )}
          </View>
        )
      }
      showChevron={false}
      onPress={() => navigation.navigate("Thread", { conversationId: id })}
    />
  );
}

const styles = StyleSheet.create({
  endedBadge: { alignSelf: "flex-start", marginTop: Spacing.xs },
  badgeRow: { flexDirection: "row", alignItems: "center", gap: Spacing.sm },
  badgeColumn: { alignSelf: "stretch", alignItems: "flex-end", gap: Spacing.xs, paddingTop: 3 },
});
