import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip } from "../../../components/Chip";
import { ChipRow } from "../../../components/ChipRow";
import { FieldError } from "../../../components/FieldError";
import { RegionDot } from "../../../components/RegionDot";
import { Text } from "../../../components/Text";
import { REGIONS } from "../../../constants/regions";
import type { ExerciseFormValues } from "../../../lib/exerciseForm";

export function RegionField({ control }: { control: Control<ExerciseFormValues> }): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const { field, fieldState } = useController({ control, name: "region" });

  return (
    <>
      <Text variant="secondary">{t("filters.region")}</Text>
      <ChipRow wrap role="radiogroup" accessibilityLabel={t("filters.region")}>
        {REGIONS.map((region) => (
          <Chip
            key={region}
            role="radio"
            label={t(`common:regions.${region}`)}
            leading={<RegionDot region={region} />}
            selected={field.value === region}
            onPress={() => field.onChange(region)}
          />
        ))}
      </ChipRow>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
