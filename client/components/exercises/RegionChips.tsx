import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { REGIONS, type Region } from "../../constants/regions";
import { Chip } from "../Chip";
import { RegionDot } from "../RegionDot";

interface RegionChipsProps {
  /** Null selects every region. */
  value: Region | null;
  onChange: (region: Region | null) => void;
}

/** A body region filter, for use inside a `ChipRow`. */
export function RegionChips({ value, onChange }: RegionChipsProps): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  return (
    <>
      <Chip label={t("filters.all")} selected={value === null} onPress={() => onChange(null)} />
      {REGIONS.map((region) => (
        <Chip
          key={region}
          label={t(`common:regions.${region}`)}
          leading={<RegionDot region={region} />}
          selected={value === region}
          onPress={() => onChange(value === region ? null : region)}
        />
      ))}
    </>
  );
}
