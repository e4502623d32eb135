import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  compact?: boolean;
}

export function ErrorState({ title, message, onRetry, compact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation("common");
  const heading = title ?? t("loadFailed.title");
  useAnnouncement(heading);
  return (
    <EmptyState
      illustration="error"
      title={heading}
      message={message ?? t("loadFailed.message")}
      action={{ label: t("actions.retry"), icon: "refresh-cw", onPress: onRetry }}
      compact={compact}
    />
  );
}
