import type { Conversation, Message } from "../../api/generated";

/** A message from the clinician to the patient of `buildUser`. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: "message-1",
    conversationId: "link-1",
    senderId: "clinician-1",
    text: "How is the knee?",
    attachmentUrl: null,
    attachmentName: null,
    sentAt: "2027-01-04T09:00:00Z",
    readAt: null,
    ...overrides,
  };
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: "link-1",
    participantId: "clinician-1",
    participantName: "Dana Okafor",
    status: "active",
    latestMessage: null,
    unreadCount: 0,
    createdAt: "2027-01-01T09:00:00Z",
    ...overrides,
  };
}
