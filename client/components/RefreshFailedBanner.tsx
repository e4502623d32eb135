import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useIsOnline } from "../hooks/useIsOnline";
import { Banner } from "./Banner";
import type { QueryStateSource } from "./QueryState";

/** Warns that cached data may be stale because the server failed while the phone is online. */
export function RefreshFailedBanner({
  query,
}: {
  query: QueryStateSource<unknown>;
}): ReactElement | null {
  const { t } = useTranslation("common");
  const isVisible = useIsOnline() && query.isError && query.data !== undefined;
  useAnnouncement(isVisible ? t("refreshFailed") : undefined);
  if (!isVisible) return null;
  return (
    <Banner
      tone="warning"
      message={t("refreshFailed")}
      action={{ label: t("actions.retry"), onPress: () => query.refetch() }}
    />
  );
}
