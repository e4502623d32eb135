import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../Banner";

interface PrecautionsBannerProps {
  precautions: string | null | undefined;
}

export function PrecautionsBanner({ precautions }: PrecautionsBannerProps): ReactElement | null {
  const { t } = useTranslation("today");
  if (!precautions) return null;
  return <Banner tone="warning" title={t("program.precautions")} message={precautions} />;
}
