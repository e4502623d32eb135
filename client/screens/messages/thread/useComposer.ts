import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errorMessages";
import type { Message } from "../../../api/generated";
import { useAccount } from "../../../hooks/useAccount";
import { useSocketEvent } from "../../../hooks/useSocketEvent";
import { useSocketStatus } from "../../../hooks/useSocketStatus";
import { ApiError } from "../../../lib/apiError";
import { MAX_MESSAGE_LENGTH, removeSentText } from "../../../lib/messages";
import { useStoredDraft } from "../useStoredDrafts";

interface ComposerState {
  text: string;
  setText: (text: string) => void;
  /** In code points, without surrounding white space, as the server counts. */
  length: number;
  isConnected: boolean;
  isSending: boolean;
  canSend: boolean;
  error: string | undefined;
  send: () => void;
}

/** Text leaves the composer only once its message appears in `messages`, so none is lost. */
export function useComposer(conversationId: string, messages: Message[]): ComposerState {
  const { t } = useTranslation("messages");
  const { socket } = useAccount();
  const isConnected = useSocketStatus() === "connected";
  const [draft = { text: "" }, setDraft] = useStoredDraft(conversationId);
  const [awaitedId, setAwaitedId] = useState<string>();
  const [refusal, setRefusal] = useState<string>();
  const { text, attempt } = draft;

  if (attempt && messages.some(({ id }) => id === attempt.id)) setDraft(removeSentText(draft));
  if (awaitedId && !isConnected) setAwaitedId(undefined);

  useSocketEvent("error", ({ messageId, error }) => {
    if (messageId !== awaitedId) return;
    setAwaitedId(undefined);
    setRefusal(getErrorMessage(new ApiError({ ...error, status: null })));
  });

  const { length } = [...text.trim()];
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const isSending = attempt !== undefined && attempt.id === awaitedId;

  function send(): void {
    const id = attempt?.text === text ? attempt.id : randomUUID();
    setDraft({ text, attempt: { id, text } });
    setAwaitedId(id);
    setRefusal(undefined);
    socket.send({ type: "message:send", id, conversationId, text: text.trim() });
  }

  return {
    text,
    setText: (nextText) => setDraft({ text: nextText, attempt }),
    length,
    isConnected,
    isSending,
    canSend: length > 0 && !isTooLong && !isSending,
    error: isTooLong ? t("composer.tooLong", { limit: MAX_MESSAGE_LENGTH }) : refusal,
    send,
  };
}
