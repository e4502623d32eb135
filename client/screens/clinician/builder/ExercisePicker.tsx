import { useCallback, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import type { Exercise } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { ExerciseToolbar } from "../../../components/exercises/ExerciseToolbar";
import { NoMatchingExercises } from "../../../components/exercises/NoMatchingExercises";
import { FieldError } from "../../../components/FieldError";
import { GroupedRow } from "../../../components/GroupedRow";
import { QueryState } from "../../../components/QueryState";
import { ScreenOverlay } from "../../../components/ScreenOverlay";
import { SkeletonRows } from "../../../components/Skeleton";
import { PROGRAM_LIMITS } from "../../../constants/programs";
import { useExerciseSearch } from "../../../hooks/useExerciseSearch";
import { useListProps } from "../../../hooks/useListProps";
import { toggleItem } from "../../../lib/toggleItem";
import { useBuilder } from "./BuilderContext";
import { ExerciseSheet, useExerciseSheet } from "./ExerciseSheet";
import { PickerRow } from "./PickerRow";
import { usePrescriptionActions } from "./usePrescriptionActions";

/** Appends the chosen exercises to the program, in the order of selection. */
export function ExercisePicker({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("builder");
  const { editor, setOpenKey } = useBuilder();
  const actions = usePrescriptionActions(editor.form);
  const prescribedIds = editor.values.prescriptions.map(({ exercise }) => exercise.id);
  const listRef = useRef<FlatList>(null);
  const search = useExerciseSearch(listRef);
  const listProps = useListProps(search.refresh);
  const exerciseSheet = useExerciseSheet();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const toggleExercise = useCallback(
    ({ id }: Exercise) => setSelectedIds((ids) => toggleItem(ids, id)),
    [],
  );

  const count = selectedIds.length;
  const isOverLimit = prescribedIds.length + count > PROGRAM_LIMITS.prescriptionCount;

  function addSelectedExercises(): void {
    const exercises = selectedIds.flatMap(
      (id) => search.query.data?.find((item) => item.id === id) ?? [],
    );
    setOpenKey(actions.add(exercises));
    onClose();
  }

  return (
    <ScreenOverlay
      title={t("exercises.add")}
      onClose={onClose}
      scroll={false}
      toolbar={<ExerciseToolbar search={search} />}
      footer={
        <>
          {isOverLimit && (
            <FieldError
              align="center"
              message={t("picker.limit", { count: PROGRAM_LIMITS.prescriptionCount })}
            />
          )}
          <Button
            label={count === 0 ? t("picker.addNone") : t("picker.add", { count })}
            disabled={count === 0 || isOverLimit}
            onPress={addSelectedExercises}
          />
        </>
      }
    >
      <QueryState query={search.query} skeleton={<SkeletonRows leading="thumbnail" />} padded>
        {() => (
          <FlatList
            {...listProps}
            ref={listRef}
            data={search.results}
            keyExtractor={(exercise) => exercise.id}
            renderItem={({ item, index }) => (
              <GroupedRow index={index} count={search.results.length}>
                <PickerRow
                  exercise={item}
                  selectionNumber={selectedIds.indexOf(item.id) + 1}
                  isStarred={search.starredIds.has(item.id)}
                  isInProgram={prescribedIds.includes(item.id)}
                  onToggle={toggleExercise}
                  onShowDetails={exerciseSheet.open}
                />
              </GroupedRow>
            )}
            ListEmptyComponent={<NoMatchingExercises search={search} />}
            windowSize={5}
          />
        )}
      </QueryState>
      <ExerciseSheet {...exerciseSheet.props} />
    </ScreenOverlay>
  );
}
