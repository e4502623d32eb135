import { useEffect } from "react";

import { announceMessage } from "../services/screenReader";

/** Announces `message` to the screen reader each time it changes to a non-empty value. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
