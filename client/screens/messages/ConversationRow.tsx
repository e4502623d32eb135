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
import { formatShortDate, formatTime } from "../../lib/dateFormat";
import type { CalendarDate } from "../../lib/dates";
import { getDateInZone } from "../../lib/timeZones";
import { i18n } from "../../locales/i18n";

function formatPreview(message: Message | null, user: User): string {
  if (!message) return i18n.t("messages:list.noMessages");
  const preview = message.text?.replace(/\s+/g, " ") ?? i18n.t("messages:list.attachmentPreview");
  return message.senderId === user.id ? i18n.t("messages:list.ownPreview", { preview }) : preview;
}

function formatSentAt(sentAt: string, timeZone: string, today: CalendarDate): string {
  const date = getDateInZone(sentAt, timeZone);
  return date === today ? formatTime(sentAt, timeZone) : formatShortDate(date, today);
}

interface ConversationRowProps {
  conversation: Conversation;
  today: CalendarDate;
}

export function ConversationRow({ conversation, today }: ConversationRowProps): ReactElement {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { id, latestMessage, unreadCount, status } = conversation;
  const name = conversation.participantName ?? t("formerClinician");
  const preview = formatPreview(latestMessage, user);
  const time = latestMessage && formatSentAt(latestMessage.sentAt, user.timeZone, today);
  const isUnread = unreadCount > 0;
  const isEnded = status === "ended";

  return (
    <ListRow
      title={name}
      titleLines={1}
      leading={<Avatar name={name} />}
      subtitle={
        <Text variant="secondary" color={isUnread ? "text" : "textSubtle"} numberOfLines={2}>
          {preview}
        </Text>
      }
      trailing={
        <View style={styles.trailing}>
          {time ? <Text variant="caption">{time}</Text> : null}
          {isUnread && <CountBadge count={unreadCount} />}
          {isEnded && !isUnread && <Badge label={t("list.ended")} />}
        </View>
      }
      showChevron={false}
      accessibilityLabel={[
        name,
        isUnread && t("list.unread", { count: unreadCount }),
        isEnded && t("list.ended"),
        preview,
        time,
      ]
        .filter(Boolean)
        .join(", ")}
      onPress={() => navigation.navigate("Thread", { conversationId: id })}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignSelf: "stretch", alignItems: "flex-end", gap: Spacing.xs, paddingTop: 3 },
});
