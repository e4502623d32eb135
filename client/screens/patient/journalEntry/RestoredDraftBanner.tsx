import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useNow } from "../../../hooks/useNow";
import { formatRelativeTime } from "../../../lib/dateFormat";

interface RestoredDraftBannerProps {
  isEdit: boolean;
  updatedAt: string;
}

/** Gives the age of restored input, because its scores are saved with the current time. */
export function RestoredDraftBanner({ isEdit, updatedAt }: RestoredDraftBannerProps): ReactElement {
  const { t } = useTranslation("journal");
  const { timeZone } = useCurrentUser();
  const time = formatRelativeTime(updatedAt, useNow(), timeZone);
  const title = t(isEdit ? "draft.editTitle" : "draft.title");
  return <Banner icon="edit-3" title={title} message={t("draft.message", { time })} />;
}
