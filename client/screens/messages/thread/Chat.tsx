import { type ReactElement, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type FlatList, StyleSheet, View } from "react-native";
import { GiftedChat, type IMessage } from "react-native-gifted-chat";
import { useWindowDimensions } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Message } from "../../../api/generated";
import type { PagedQuery } from "../../../api/paging";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Text } from "../../../components/Text";
import { Spacing } from "../../../constants/theme";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useToday } from "../../../hooks/useToday";
import { formatDateHeading } from "../../../lib/dateFormat";
import { parseCalendarDate, toCalendarDate } from "../../../lib/dates";
import { getDateInZone } from "../../../lib/timeZones";
import { Composer } from "./Composer";
import { MessageBubble } from "./MessageBubble";
import { useMarkRead } from "./useMarkRead";

interface ChatMessage extends IMessage {
  source: Message;
}

interface ChatProps {
  conversationId: string;
  participantName: string;
  isReadOnly: boolean;
  /** Newest first. */
  messages: Message[];
  paging: PagedQuery;
}

function toChatMessage(message: Message, timeZone: string): ChatMessage {
  return {
    _id: message.id,
    text: message.text ?? "",
    // The library splits days in the phone's zone, so it gets the date in the account's zone.
    createdAt: parseCalendarDate(getDateInZone(message.sentAt, timeZone)),
    user: { _id: message.senderId ?? "" },
    source: message,
  };
}

function EmptyThread({
  participantName,
  isReadOnly,
}: Pick<ChatProps, "participantName" | "isReadOnly">): ReactElement {
  const { t } = useTranslation("messages");
  return (
    <EmptyState
      illustration="messages"
      title={t(isReadOnly ? "list.noMessages" : "thread.emptyTitle")}
      message={isReadOnly ? undefined : t("thread.emptyMessage", { name: participantName })}
    />
  );
}

export function Chat({
  conversationId,
  participantName,
  isReadOnly,
  messages,
  paging,
}: ChatProps): ReactElement {
  const { t } = useTranslation("messages");
  const user = useCurrentUser();
  const today = useToday(user.timeZone);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [chatHeight, setChatHeight] = useState(windowHeight);
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const chatMessages = useMemo(
    () => messages.map((message) => toChatMessage(message, user.timeZone)),
    [messages, user.timeZone],
  );
  useMarkRead(conversationId, messages);

  // The chat ends at the bottom of the window, so the rest is the header and the offline banner.
  // The keyboard covers the bottom inset, which the toolbar then no longer needs.
  const keyboardVerticalOffset = windowHeight - chatHeight - insets.bottom;

  return (
    <View style={styles.fill} onLayout={(event) => setChatHeight(event.nativeEvent.layout.height)}>
      <GiftedChat<ChatMessage>
        messages={chatMessages}
        user={{ _id: user.id }}
        disableKeyboardProvider
        keyboardAvoidingViewProps={{ keyboardVerticalOffset }}
        isDayAnimationEnabled={false}
        // An inverted list would draw its empty state upside down.
        isInverted={messages.length > 0}
        // @ts-expect-error The library types this ref as the list component, not its instance.
        messagesContainerRef={listRef}
        listProps={{
          accessibilityLabel: t("title"),
          contentContainerStyle: styles.list,
          keyboardShouldPersistTaps: "handled",
          ListEmptyComponent: (
            <EmptyThread participantName={participantName} isReadOnly={isReadOnly} />
          ),
          tabIndex: 0,
        }}
        loadEarlierMessagesProps={{
          isAvailable: paging.hasNextPage,
          isLoading: paging.isFetchingNextPage,
          isInfiniteScrollEnabled: paging.fetchStatus === "idle" && !paging.isError,
          onPress: () => paging.fetchNextPage(),
        }}
        renderLoadEarlier={({ isLoading, onPress }) => (
          <Button
            label={t(
              paging.isFetchNextPageError ? "thread.loadEarlierFailed" : "thread.loadEarlier",
            )}
            variant="tonal"
            size="compact"
            busy={isLoading}
            onPress={onPress}
            style={styles.loadEarlier}
          />
        )}
        renderDay={({ createdAt }) => (
          <Text variant="label" align="center" style={styles.day}>
            {formatDateHeading(toCalendarDate(new Date(createdAt)), today)}
          </Text>
        )}
        renderMessage={({ currentMessage }) => (
          <MessageBubble message={currentMessage.source} participantName={participantName} />
        )}
        renderInputToolbar={() => (
          <View style={[styles.toolbar, { paddingBottom: insets.bottom + Spacing.md }]}>
            {isReadOnly ? (
              <Banner icon="lock" message={t("thread.readOnly")} />
            ) : (
              <Composer
                conversationId={conversationId}
                messages={messages}
                onSend={() => listRef.current?.scrollToOffset({ offset: 0 })}
              />
            )}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list slides up with the keyboard, and must not draw over the header meanwhile.
  fill: { flex: 1, overflow: "hidden" },
  list: { flexGrow: 1, paddingHorizontal: Spacing.lg },
  day: { paddingTop: Spacing.lg, paddingBottom: Spacing.sm },
  loadEarlier: { alignSelf: "center", marginTop: Spacing.sm },
  toolbar: { paddingHorizontal: Spacing.lg, paddingTop: Spacing.sm },
});
