import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { ChipRow } from "../../../components/ChipRow";
import { IconButton } from "../../../components/IconButton";
import { SearchField } from "../../../components/SearchField";
import { Size, Spacing } from "../../../constants/theme";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { PATIENT_FILTERS, type PatientFilter } from "./patientSections";
import { useInviteButtonProps } from "./useInviteButtonProps";

interface PatientsToolbarProps {
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
  filter: PatientFilter;
  filterCounts: Record<PatientFilter, number>;
  onFilterChange: (filter: PatientFilter) => void;
}

export function PatientsToolbar({
  searchText,
  onSearchTextChange,
  filter,
  filterCounts,
  onFilterChange,
}: PatientsToolbarProps): ReactElement {
  const { t } = useTranslation("patients");
  const inviteButtonProps = useInviteButtonProps();
  const hasLargeText = useHasLargeText();
  const { label, busy, onPress } = inviteButtonProps;
  const inviteButton = hasLargeText ? (
    <IconButton
      icon="user-plus"
      variant="primary"
      size={Size.button}
      accessibilityLabel={label}
      disabled={busy}
      onPress={onPress}
    />
  ) : (
    <Button {...inviteButtonProps} size="compact" />
  );
  const availableFilters = PATIENT_FILTERS.filter((option) => filterCounts[option] > 0);
  return (
    <>
      <View style={styles.row}>
        <SearchField
          value={searchText}
          onChangeText={onSearchTextChange}
          placeholder={t("search.placeholder")}
          accessibilityLabel={t("search.label")}
          style={styles.search}
        />
        {searchText === "" && inviteButton}
      </View>
      {availableFilters.length > 1 && (
        <ChipRow role="radiogroup" accessibilityLabel={t("filters.label")}>
          {availableFilters.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`filters.${option}`, { total: filterCounts[option] })}
              selected={option === filter}
              onPress={() => onFilterChange(option)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: Spacing.sm },
  search: { flexGrow: 1, flexBasis: 120 },
});
