import { NavigationContainerRefContext } from "@react-navigation/native";
import { focusManager, useQueryClient } from "@tanstack/react-query";
import { use } from "react";
import { useTranslation } from "react-i18next";

import { refetchConversations, updateThread } from "../../api/messages";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useServices } from "../../hooks/useServices";
import { useSocketEvent } from "../../hooks/useSocketEvent";
import { applyReadReceipt, insertMessage } from "../../lib/messages";

/** Keeps cached conversations current and announces messages that arrive out of sight. */
export function MessageListener(): null {
  const { t } = useTranslation("messages");
  const { notifications, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const navigationContainer = use(NavigationContainerRefContext);

  function isThreadVisible(conversationId: string): boolean {
    const params = navigationContainer?.getCurrentRoute()?.params ?? {};
    return (
      focusManager.isFocused() &&
      "conversationId" in params &&
      params.conversationId === conversationId
    );
  }

  useSocketEvent("message:new", ({ message }) => {
    const { conversationId } = message;
    void updateThread(queryClient, conversationId, (messages, pageIndex) =>
      pageIndex === 0 ? insertMessage(messages, message) : messages,
    );
    void refetchConversations(queryClient);
    if (message.senderId === user.id || isThreadVisible(conversationId)) return;
    // A lock screen shows the notification, so it holds neither the sender nor the text.
    notifications
      .present({
        identifier: `message-${conversationId}`,
        title: t("notification.title"),
        body: t("notification.body"),
        target: "Messages",
      })
      .catch((error: unknown) => crashReporter.recordError(error, "presentMessageNotification"));
  });

  useSocketEvent("message:read", (receipt) => {
    void updateThread(queryClient, receipt.conversationId, (messages) =>
      applyReadReceipt(messages, receipt),
    );
    if (receipt.readerId === user.id) void refetchConversations(queryClient);
  });

  // A message can arrive between the first fetch and the socket's first connection.
  useSocketEvent("ready", () => void refetchConversations(queryClient));

  return null;
}
