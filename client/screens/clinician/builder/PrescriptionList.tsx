import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ReorderableList from "react-native-reorderable-list";

import { SectionLabel } from "../../../components/SectionLabel";
import { Spacing } from "../../../constants/theme";
import { useIsNarrow } from "../../../hooks/useIsNarrow";
import { useListProps } from "../../../hooks/useListProps";
import { formatProgramDetails } from "../../../lib/programFormat";
import { useBuilder } from "./BuilderContext";
import { EditablePrescriptionRow } from "./EditablePrescriptionRow";
import { InlineButton } from "./InlineButton";
import { PrescriptionSheet } from "./PrescriptionSheet";
import { ProgramExtras } from "./ProgramExtras";
import { StartingPoints } from "./StartingPoints";
import { usePrescriptionActions } from "./usePrescriptionActions";
import { useRowScrolling } from "./useRowScrolling";

/** The scrolling body of the builder, with `header` above its exercises. */
export function PrescriptionList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation("builder");
  const { editor, overlay, setOverlay, openKey, setOpenKey } = useBuilder();
  const { prescriptions } = editor.values;
  const actions = usePrescriptionActions(editor.form);
  const listProps = useListProps();
  const [optionsKey, setOptionsKey] = useState<string | null>(null);
  const isNarrow = useIsNarrow();
  const count = prescriptions.length;
  const scrolling = useRowScrolling(
    prescriptions.findIndex((item) => item.prescriptionKey === openKey),
  );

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
    <View {...scrolling.containerProps}>
      <ReorderableList
        {...listProps}
        {...scrolling.listProps}
        data={prescriptions}
        keyExtractor={(item) => item.prescriptionKey}
        onReorder={({ from, to }) => actions.move(from, to)}
        renderItem={({ item, index }) => (
          <View {...scrolling.getRowProps(index)}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: Spacing.md },
  summary: { marginBottom: Spacing.md, rowGap: Spacing.md },
  // Keeps the touch target from making the row taller than its text.
  addButton: { marginVertical: -Spacing.md },
});
