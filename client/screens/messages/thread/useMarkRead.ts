import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import type { Message } from "../../../api/generated";
import { useMarkReadMutation } from "../../../api/messages";
import { useCurrentUser } from "../../../hooks/useCurrentUser";

/** Marks incoming messages as read while their thread is on screen and the app is in front. */
export function useMarkRead(conversationId: string, messages: Message[]): void {
  const user = useCurrentUser();
  const { mutate: markRead } = useMarkReadMutation(conversationId);
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const newestUnreadId = messages.find(
    ({ senderId, readAt }) => senderId !== user.id && !readAt,
  )?.id;

  useEffect(() => {
    if (newestUnreadId && isScreenFocused && isAppFocused) markRead(newestUnreadId);
  }, [newestUnreadId, isScreenFocused, isAppFocused, markRead]);
}
