import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Spacing } from "../../constants/theme";
import type { ExerciseSearch } from "../../hooks/useExerciseSearch";
import { useHasLargeText } from "../../hooks/useFontScale";
import { countSheetFilters } from "../../lib/exerciseSearch";
import { Chip } from "../Chip";
import { ChipRow } from "../ChipRow";
import { SearchField } from "../SearchField";
import { ExerciseFilterSheet } from "./ExerciseFilterSheet";
import { RegionChips } from "./RegionChips";

const MIN_WIDTH_FOR_LONG_PLACEHOLDER = 380;

interface ExerciseToolbarProps {
  search: ExerciseSearch;
  /** Shown beside the search field. */
  trailing?: ReactNode;
}

export function ExerciseToolbar({ search, trailing }: ExerciseToolbarProps): ReactElement {
  const { t } = useTranslation("library");
  const { filters, setFilters } = search;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const placeholderKey =
    width / fontScale < MIN_WIDTH_FOR_LONG_PLACEHOLDER ? "searchLabel" : "searchPlaceholder";
  const sheetFilterCount = countSheetFilters(filters);

  return (
    <View style={styles.toolbar}>
      <View style={styles.searchRow}>
        <SearchField
          value={filters.query}
          onChangeText={(query) => setFilters({ ...filters, query })}
          placeholder={t(hasLargeText ? "searchShort" : placeholderKey)}
          accessibilityLabel={t("searchLabel")}
          style={styles.searchField}
        />
        {trailing}
      </View>
      <ChipRow>
        <Chip
          icon="sliders"
          label={
            sheetFilterCount > 0
              ? t("filters.active", { count: sheetFilterCount })
              : t("filters.title")
          }
          selected={sheetFilterCount > 0}
          onPress={() => setIsSheetVisible(true)}
        />
        <RegionChips
          value={filters.region}
          onChange={(region) => setFilters({ ...filters, region })}
        />
      </ChipRow>
      <ExerciseFilterSheet
        visible={isSheetVisible}
        search={search}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: Spacing.md },
  searchRow: { flexDirection: "row", alignItems: "center", gap: Spacing.sm },
  searchField: { flex: 1 },
});
