import { useTranslation } from "react-i18next";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useIsOnline } from "../hooks/useIsOnline";

/** Announces a lost connection once. Every mounted screen has a banner, so those stay silent. */
export function OfflineAnnouncer(): null {
  const { t } = useTranslation("common");
  useAnnouncement(useIsOnline() ? undefined : t("offline"));
  return null;
}
