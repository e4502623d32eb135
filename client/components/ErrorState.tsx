import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { EmptyState } from "./EmptyState";

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation("common");
  useAnnouncement(t("loadFailed.title"));
  return (
    <EmptyState
      illustration="error"
      title={t("loadFailed.title")}
      message={t("loadFailed.message")}
      action={{ label: t("actions.retry"), icon: "refresh-cw", onPress: onRetry }}
    />
  );
}
