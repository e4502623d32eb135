import { useConversationsQuery } from "../../api/messages";
import { MessageListener } from "../../screens/messages/MessageListener";
import { MessagesScreen } from "../../screens/messages/MessagesScreen";
import { ThreadScreen } from "../../screens/messages/ThreadScreen";
import { removeMessageDrafts } from "../../services/messageDraftStore";
import { type Area, defineScreen } from "../area";

export const messagesArea: Area = {
  tabScreens: { Messages: MessagesScreen },
  stackScreens: [defineScreen({ name: "Thread", component: ThreadScreen })],
  backgroundTasks: [{ component: MessageListener }],
  async cleanUp({ userId, role, reason }) {
    // A clinician's drafts are about patients. A patient's are kept, like their queued writes.
    if (role === "clinician" && reason !== "expired") await removeMessageDrafts(userId);
  },
};

export function useMessagesBadgeCount(): number {
  const { data: conversations = [] } = useConversationsQuery();
  return conversations.reduce((sum, conversation) => sum + conversation.unreadCount, 0);
}
