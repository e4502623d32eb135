import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";

export function SaveError({ visible }: { visible: boolean }): ReactElement | null {
  const { t } = useTranslation("common");
  return visible ? <Banner tone="danger" message={t("saveFailed")} /> : null;
}
