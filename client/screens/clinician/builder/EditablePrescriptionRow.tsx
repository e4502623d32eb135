import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { Card } from "../../../components/Card";
import { ExerciseThumbnail } from "../../../components/figure/ExerciseThumbnail";
import { Icon } from "../../../components/Icon";
import { PressableScale } from "../../../components/PressableScale";
import { Text } from "../../../components/Text";
import { Size, Spacing } from "../../../constants/theme";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { formatDoseDetails } from "../../../lib/dose";
import type { PrescriptionValues } from "../../../lib/programForm";
import { playHaptic } from "../../../services/haptics";
import { DoseControls } from "./DoseControls";
import type { PrescriptionActions } from "./usePrescriptionActions";

/** Longer than an ordinary tap, which opens the options instead. */
const DRAG_DELAY_MS = 200;

interface EditablePrescriptionRowProps {
  prescription: PrescriptionValues;
  index: number;
  count: number;
  isOpen: boolean;
  actions: PrescriptionActions;
  onToggle: () => void;
  onOpenOptions: () => void;
}

export function EditablePrescriptionRow({
  prescription,
  index,
  count,
  isOpen,
  actions,
  onToggle,
  onOpenOptions,
}: EditablePrescriptionRowProps): ReactElement {
  const { t } = useTranslation(["builder", "common"]);
  const hasLargeText = useHasLargeText();
  const startDrag = useReorderableDrag();
  const { exercise, bodySide, restSeconds, note, progressionEnabled } = prescription;
  const { name } = exercise;

  const extras = [
    restSeconds !== null && t("row.restSummary", { count: restSeconds }),
    !progressionEnabled && t("row.suggestionsOff"),
    note,
  ].filter(Boolean);

  const accessibilityActions = [
    ...(index > 0 ? [{ name: "moveUp", label: t("row.moveUp") }] : []),
    ...(index < count - 1 ? [{ name: "moveDown", label: t("row.moveDown") }] : []),
    { name: "remove", label: t("common:actions.remove") },
  ];

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "moveUp") actions.move(index, index - 1);
    if (nativeEvent.actionName === "moveDown") actions.move(index, index + 1);
    if (nativeEvent.actionName === "remove") actions.remove(index);
  }

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.header}>
        <PressableScale
          accessibilityLabel={[name, formatDoseDetails(prescription), ...extras].join(", ")}
          aria-expanded={isOpen}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={runAccessibilityAction}
          pressedScale={0.985}
          onPress={onToggle}
          style={styles.summary}
        >
          {!hasLargeText && <ExerciseThumbnail exercise={exercise} side={bodySide} />}
          <View style={styles.text}>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="secondary">{formatDoseDetails(prescription)}</Text>
            {extras.length > 0 && (
              <Text variant="secondary" numberOfLines={2}>
                {extras.join(" · ")}
              </Text>
            )}
          </View>
        </PressableScale>
        <Pressable
          role="button"
          accessibilityLabel={t("row.reorder", { name })}
          accessibilityHint={t("row.reorderHint")}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={() => {
            playHaptic("selection");
            startDrag();
          }}
          onPress={onOpenOptions}
          style={({ pressed }) => [styles.handle, pressed && styles.pressedHandle]}
        >
          <Icon name="menu" color="textSubtle" />
        </Pressable>
      </View>
      {isOpen && (
        <DoseControls
          prescription={prescription}
          onChange={(changes) => actions.update(index, changes)}
          onChangeSide={(side) => actions.setSide(index, side)}
          onOpenOptions={onOpenOptions}
          onRemove={() => actions.remove(index)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A margin, since the list measures its cells for dragging and would not count a gap.
  card: { marginBottom: Spacing.md },
  header: { flexDirection: "row", alignItems: "center" },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.md,
    padding: Spacing.md,
    paddingRight: 0,
  },
  text: { flex: 1, gap: 1 },
  handle: {
    width: Size.touchTarget + Spacing.xs,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  pressedHandle: { opacity: 0.6 },
});
