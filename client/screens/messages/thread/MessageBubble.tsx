import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Message } from "../../../api/generated";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Radius, Spacing } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { formatTime } from "../../../lib/dateFormat";
import { Attachment } from "./Attachment";

interface MessageBubbleProps {
  message: Message;
  participantName: string;
}

export function MessageBubble({ message, participantName }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const user = useCurrentUser();
  const { text, attachmentUrl, readAt } = message;
  const isOwn = message.senderId === user.id;
  const sender = isOwn ? t("thread.you") : participantName;
  const time = formatTime(message.sentAt, user.timeZone);

  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.incoming]}>
      {attachmentUrl ? <Attachment message={message} apiPath={attachmentUrl} /> : null}
      {text ? (
        <Text
          selectable
          accessibilityLabel={t("thread.bubble", { sender, text })}
          style={styles.text}
        >
          {text}
        </Text>
      ) : null}
      <View style={styles.details}>
        <Text variant="caption">
          {isOwn ? `${time} · ${t(readAt ? "thread.read" : "thread.sent")}` : time}
        </Text>
        {isOwn && (
          <Icon
            name={readAt ? "check-circle" : "check"}
            size={13}
            color={readAt ? "accent" : "textSubtle"}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: "84%",
    gap: 2,
    marginVertical: 3,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: Spacing.sm,
    borderRadius: Radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  own: { alignSelf: "flex-end", borderBottomRightRadius: 6, backgroundColor: colors.surfaceAccent },
  incoming: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: 6,
    backgroundColor: colors.surfaceTop,
  },
  text: { fontSize: 17, lineHeight: 23 },
  details: { flexDirection: "row", alignItems: "center", alignSelf: "flex-end", gap: Spacing.xs },
}));
