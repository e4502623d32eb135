import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Region } from "../../constants/regions";
import { RegionLine } from "./RegionLine";

interface RegionLabelProps {
  region: Region;
  /** Follows the region's name. */
  detail?: string;
}

export function RegionLabel({ region, detail }: RegionLabelProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <RegionLine region={region}>
      {[t(`regions.${region}`), detail].filter(Boolean).join(" · ")}
    </RegionLine>
  );
}
