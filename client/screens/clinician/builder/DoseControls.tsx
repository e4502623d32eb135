import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { BodySide } from "../../../api/generated";
import { Chip } from "../../../components/Chip";
import { ChipRow } from "../../../components/ChipRow";
import { Stepper } from "../../../components/Stepper";
import { BODY_SIDES } from "../../../constants/exercises";
import { PROGRAM_LIMITS } from "../../../constants/programs";
import { Spacing } from "../../../constants/theme";
import type { PrescriptionValues } from "../../../lib/programForm";
import { InlineButton } from "./InlineButton";

const HOLD_STEP_SECONDS = 5;

interface DoseControlsProps {
  prescription: PrescriptionValues;
  onChange: (changes: Partial<PrescriptionValues>) => void;
  onChangeSide: (side: BodySide | null) => void;
  onOpenOptions: () => void;
  onRemove: () => void;
}

export function DoseControls({
  prescription: { exercise, sets, reps, holdSeconds, bodySide },
  onChange,
  onChangeSide,
  onOpenOptions,
  onRemove,
}: DoseControlsProps): ReactElement {
  const { t } = useTranslation(["builder", "library", "common"]);

  return (
    <View style={styles.controls}>
      <View style={styles.steppers}>
        <Stepper
          {...PROGRAM_LIMITS.sets}
          label={t("row.sets")}
          value={sets}
          onChange={(value) => onChange({ sets: value })}
        />
        <Stepper
          {...PROGRAM_LIMITS.reps}
          label={t("row.reps")}
          value={reps}
          onChange={(value) => onChange({ reps: value })}
        />
        <Stepper
          {...PROGRAM_LIMITS.holdSeconds}
          label={t("row.hold")}
          accessibilityLabel={t("row.holdLabel")}
          step={HOLD_STEP_SECONDS}
          value={holdSeconds}
          onChange={(value) => onChange({ holdSeconds: value })}
        />
      </View>
      {(exercise.hasSides || bodySide !== null) && (
        <ChipRow wrap>
          {BODY_SIDES.map((side) => (
            <Chip
              key={side}
              role="checkbox"
              label={t(`library:sides.${side}`)}
              selected={side === bodySide}
              onPress={() => onChangeSide(side === bodySide ? null : side)}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.actions}>
        <InlineButton
          icon="sliders"
          label={t("row.more")}
          accessibilityLabel={t("row.moreLabel", { name: exercise.name })}
          onPress={onOpenOptions}
        />
        <InlineButton
          icon="trash-2"
          label={t("common:actions.remove")}
          accessibilityLabel={t("row.remove", { name: exercise.name })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: Spacing.sm, paddingHorizontal: Spacing.md, paddingBottom: Spacing.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  steppers: { gap: 6 },
});
