import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type FlatList } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import ReorderableList from "react-native-reorderable-list";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SectionLabel } from "../../../components/SectionLabel";
import { Spacing } from "../../../constants/theme";
import { useIsNarrow } from "../../../hooks/useIsNarrow";
import { useListProps } from "../../../hooks/useListProps";
import { type PrescriptionValues } from "../../../lib/programForm";
import { formatProgramDetails } from "../../../lib/programFormat";
import { useBuilder } from "./BuilderContext";
import { EditablePrescriptionRow } from "./EditablePrescriptionRow";
import { ExercisePicker } from "./ExercisePicker";
import { InlineButton } from "./InlineButton";
import { PrescriptionSheet } from "./PrescriptionSheet";
import { ProgramExtras } from "./ProgramExtras";
import { StartingPoints } from "./StartingPoints";
import { usePrescriptionActions } from "./usePrescriptionActions";

/** The scrolling body of the builder, with `header` above its exercises. */
export function PrescriptionList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation("builder");
  const { editor, overlay, setOverlay } = useBuilder();
  const { prescriptions } = editor.values;
  const actions = usePrescriptionActions(editor.form);
  const listProps = useListProps();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const [optionsKey, setOptionsKey] = useState<string | null>(null);
  // The footer rises with the keyboard, less the bottom inset; the list ends where it starts.
  const keyboardHeight = useKeyboardState((state) => state.height);
  const marginBottom = Math.max(0, keyboardHeight - useSafeAreaInsets().bottom);
  const isNarrow = useIsNarrow();
  const count = prescriptions.length;
  const listRef = useRef<FlatList<PrescriptionValues>>(null);
  const focusedIndex = useRef<number | null>(null);

  // iOS leaves a focused field where it is when the list shrinks above the keyboard.
  function revealFocusedRow(): void {
    const index = focusedIndex.current;
    if (keyboardHeight > 0 && index !== null && index < count) {
      listRef.current?.scrollToIndex({ index, viewPosition: 1 });
    }
  }

  const listHeader = (
    <View style={styles.header}>
      {header}
      {count > 0 && (
        <SectionLabel
          style={styles.summary}
          trailing={
            <InlineButton
              icon="plus"
              style={styles.addButton}
              label={t(isNarrow ? "exercises.addShort" : "exercises.add")}
              accessibilityLabel={t("exercises.add")}
              onPress={() => setOverlay("exercisePicker")}
            />
          }
        >
          {formatProgramDetails(prescriptions)}
        </SectionLabel>
      )}
    </View>
  );

  return (
    <View style={[styles.fill, { marginBottom }]} onLayout={revealFocusedRow}>
      <ReorderableList
        {...listProps}
        ref={listRef}
        data={prescriptions}
        keyExtractor={(item) => item.prescriptionKey}
        onReorder={({ from, to }) => actions.move(from, to)}
        renderItem={({ item, index }) => (
          <View
            onFocus={() => (focusedIndex.current = index)}
            onBlur={() => (focusedIndex.current = null)}
          >
            <EditablePrescriptionRow
              prescription={item}
              index={index}
              count={count}
              isOpen={item.prescriptionKey === openKey}
              actions={actions}
              onToggle={() =>
                setOpenKey(item.prescriptionKey === openKey ? null : item.prescriptionKey)
              }
              onOpenOptions={() => {
                setOptionsKey(item.prescriptionKey);
                setOverlay("prescriptionOptions");
              }}
            />
          </View>
        )}
        ListHeaderComponent={listHeader}
        ListFooterComponent={count > 0 ? <ProgramExtras /> : <StartingPoints />}
      />
      <PrescriptionSheet
        visible={overlay === "prescriptionOptions"}
        prescriptions={prescriptions}
        prescriptionKey={optionsKey}
        actions={actions}
        onClose={() => setOverlay(null)}
      />
      {overlay === "exercisePicker" && (
        <ExercisePicker
          prescribedIds={prescriptions.map((item) => item.exercise.id)}
          onAdd={(exercises) => {
            setOpenKey(actions.add(exercises));
            setOverlay(null);
          }}
          onClose={() => setOverlay(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: Spacing.md },
  summary: { marginBottom: Spacing.md, rowGap: Spacing.md },
  // Keeps the touch target from making the row taller than its text.
  addButton: { marginVertical: -Spacing.md },
});
