import { useEffect, useRef } from "react";

import { announceMessage } from "../services/screenReader";
import { useIsScreenFocused } from "./useIsScreenFocused";

/**
 * Announces each new non-empty `message` to the screen reader once. Covered screens and other tabs
 * stay mounted, so theirs waits until they have the focus.
 */
export function useAnnouncement(message: string | undefined): void {
  const isFocused = useIsScreenFocused();
  const announcedMessage = useRef<string>(undefined);

  useEffect(() => {
    if (!message) {
      announcedMessage.current = undefined;
    } else if (isFocused && message !== announcedMessage.current) {
      announcedMessage.current = message;
      announceMessage(message);
    }
  }, [message, isFocused]);
}
