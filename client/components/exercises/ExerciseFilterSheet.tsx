import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EQUIPMENT, POSITIONS } from "../../constants/exercises";
import type { ExerciseSearch } from "../../hooks/useExerciseSearch";
import { countSheetFilters, EMPTY_FILTERS, type EquipmentFilter } from "../../lib/exerciseSearch";
import { toggleItem } from "../../lib/toggleItem";
import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { ChipRow } from "../ChipRow";
import { SectionLabel } from "../SectionLabel";

const EQUIPMENT_FILTERS: EquipmentFilter[] = ["none", ...EQUIPMENT];

interface ExerciseFilterSheetProps {
  visible: boolean;
  search: ExerciseSearch;
  onClose: () => void;
}

export function ExerciseFilterSheet({
  visible,
  search: { filters, setFilters, results },
  onClose,
}: ExerciseFilterSheetProps): ReactElement {
  const { t } = useTranslation("library");

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t("filters.title")}
      footer={
        <>
          <Button label={t("filters.show", { count: results.length })} onPress={onClose} />
          <Button
            label={t("filters.clear")}
            variant="ghost"
            size="compact"
            disabled={countSheetFilters(filters) === 0}
            onPress={() =>
              setFilters({ ...EMPTY_FILTERS, query: filters.query, region: filters.region })
            }
          />
        </>
      }
    >
      <SectionLabel>{t("filters.position")}</SectionLabel>
      <ChipRow wrap>
        {POSITIONS.map((position) => (
          <Chip
            key={position}
            role="checkbox"
            label={t(`positions.${position}`)}
            selected={filters.positions.includes(position)}
            onPress={() =>
              setFilters({ ...filters, positions: toggleItem(filters.positions, position) })
            }
          />
        ))}
      </ChipRow>
      <SectionLabel>{t("filters.equipment")}</SectionLabel>
      <ChipRow wrap>
        {EQUIPMENT_FILTERS.map((item) => (
          <Chip
            key={item}
            role="checkbox"
            label={t(`equipment.${item}`)}
            selected={filters.equipment.includes(item)}
            onPress={() =>
              setFilters({ ...filters, equipment: toggleItem(filters.equipment, item) })
            }
          />
        ))}
      </ChipRow>
      <SectionLabel>{t("filters.source")}</SectionLabel>
      <ChipRow wrap>
        <Chip
          role="checkbox"
          label={t("filters.customOnly")}
          selected={filters.isCustomOnly}
          onPress={() => setFilters({ ...filters, isCustomOnly: !filters.isCustomOnly })}
        />
      </ChipRow>
    </BottomSheet>
  );
}
