import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { useCallback, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { CardSeparator } from "../../../components/CardSeparator";
import { ExerciseToolbar } from "../../../components/exercises/ExerciseToolbar";
import { NoMatchingExercises } from "../../../components/exercises/NoMatchingExercises";
import { IconButton } from "../../../components/IconButton";
import { QueryState } from "../../../components/QueryState";
import { Screen } from "../../../components/Screen";
import { SettingsButton } from "../../../components/SettingsButton";
import { Skeleton } from "../../../components/Skeleton";
import { Radius, Spacing } from "../../../constants/theme";
import { useExerciseSearch } from "../../../hooks/useExerciseSearch";
import { useFontScale } from "../../../hooks/useFontScale";
import { useListProps } from "../../../hooks/useListProps";
import { ColorKey } from "./ColorKey";
import { ExerciseCard } from "./ExerciseCard";

const GRID_GAP = Spacing.md;
const MIN_CARD_WIDTH = 136;
const SKELETON_ROW_COUNT = 3;

function useGridLayout(): { columnCount: number; cardWidth: number } {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const rowWidth = width - 2 * Spacing.lg + GRID_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (MIN_CARD_WIDTH * fontScale + GRID_GAP)));
  return { columnCount, cardWidth: Math.floor(rowWidth / columnCount - GRID_GAP) };
}

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation("library");
  const navigation = useNavigation();
  const listRef = useRef<FlatList>(null);
  const search = useExerciseSearch(listRef);
  const listProps = useListProps(search.refresh);
  const { columnCount, cardWidth } = useGridLayout();
  useScrollToTop(listRef);

  const openExercise = useCallback(
    (exerciseId: string) => navigation.navigate("ExerciseDetail", { exerciseId }),
    [navigation],
  );

  const skeleton = (
    <View style={styles.skeletonGrid}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} width={cardWidth} height={cardWidth + 10} radius={Radius.card} />
      ))}
    </View>
  );

  return (
    <Screen
      title={t("title")}
      scroll={false}
      leading={
        <IconButton
          icon="plus"
          accessibilityLabel={t("newExercise")}
          onPress={() => navigation.navigate("ExerciseEditor", {})}
        />
      }
      trailing={<SettingsButton />}
      toolbar={<ExerciseToolbar search={search} trailing={<ColorKey />} />}
    >
      <QueryState query={search.query} skeleton={skeleton} padded>
        {() => (
          <FlatList
            {...listProps}
            ref={listRef}
            // FlatList cannot change numColumns without remounting.
            key={columnCount}
            numColumns={columnCount}
            data={search.results}
            extraData={search.starredIds}
            keyExtractor={(exercise) => exercise.id}
            renderItem={({ item }) => (
              <ExerciseCard
                exercise={item}
                isStarred={search.starredIds.has(item.id)}
                width={cardWidth}
                onOpen={openExercise}
              />
            )}
            ItemSeparatorComponent={CardSeparator}
            columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
            ListEmptyComponent={<NoMatchingExercises search={search} />}
            initialNumToRender={4}
            maxToRenderPerBatch={4}
            windowSize={5}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: GRID_GAP },
  skeletonGrid: { flexDirection: "row", flexWrap: "wrap", gap: GRID_GAP },
});
