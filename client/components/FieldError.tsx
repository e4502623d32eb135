import type { ReactElement } from "react";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { Text, type TextProps } from "./Text";

interface FieldErrorProps extends Pick<TextProps, "align"> {
  message: string | undefined;
}

/** Shows and announces `message`. On a phone, the alert role by itself announces nothing. */
export function FieldError({ message, align }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="secondary" color="danger" align={align} role="alert">
      {message}
    </Text>
  );
}
