import type { Conversation, Message, ReadReceipt } from "../api/generated";

/** Repeats the limit in server/openapi.json; a test compares them. */
export const MAX_MESSAGE_LENGTH = 4000;

export interface Draft {
  text: string;
  /** The last send that the server has not confirmed. Sending the same text again reuses its id. */
  attempt?: { id: string; text: string };
}

/** Adds a message to a newest-first list, replacing an earlier copy of it. */
export function insertMessage(messages: Message[], message: Message): Message[] {
  return [message, ...messages.filter(({ id }) => id !== message.id)].sort(
    (first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt),
  );
}

export function applyReadReceipt(messages: Message[], receipt: ReadReceipt): Message[] {
  return messages.map((message) => {
    const isCovered =
      message.senderId !== receipt.readerId &&
      Date.parse(message.sentAt) <= Date.parse(receipt.readUntil);
    return isCovered && !message.readAt ? { ...message, readAt: receipt.readAt } : message;
  });
}

/** Removes the confirmed text from a draft and keeps whatever was typed after sending it. */
export function removeSentText({ text, attempt }: Draft): Draft {
  const sentText = attempt?.text ?? "";
  return { text: text.startsWith(sentText) ? text.slice(sentText.length).trimStart() : text };
}

/**
 * The text of `draft` that the conversation list shows as unsent, or "". The list sees only the
 * latest message, so an unread reply takes precedence: it may follow the draft's confirmed attempt.
 */
export function getUnsentText(
  draft: Draft | undefined,
  { status, unreadCount, latestMessage }: Conversation,
): string {
  if (!draft || status === "ended" || unreadCount > 0) return "";
  const isConfirmed = draft.attempt !== undefined && draft.attempt.id === latestMessage?.id;
  return (isConfirmed ? removeSentText(draft) : draft).text.trim();
}

/** A name that reads well in the share sheet, is safe in a path and is unique to the message. */
export function getAttachmentFileName({ id, attachmentName }: Message): string {
  const title = (attachmentName ?? "").replace(/\.pdf$/, "").replace(/[\\/:*?"<>|#%[\]{}^`]/g, "-");
  return `${[...title].slice(0, 50).join("")} ${id.slice(0, 8)}.pdf`.trim();
}
