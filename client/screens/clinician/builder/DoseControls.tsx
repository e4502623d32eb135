import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { BodySide } from "../../../api/generated";
import { Chip } from "../../../components/Chip";
import { Stepper } from "../../../components/Stepper";
import { BODY_SIDES } from "../../../constants/exercises";
import { PROGRAM_LIMITS } from "../../../constants/programs";
import { Spacing } from "../../../constants/theme";
import type { PrescriptionValues } from "../../../lib/programForm";

const HOLD_STEP_SECONDS = 5;

interface DoseControlsProps {
  prescription: PrescriptionValues;
  onChange: (changes: Partial<PrescriptionValues>) => void;
  onChangeSide: (side: BodySide | null) => void;
  onOpenOptions: () => void;
}

export function DoseControls({
  prescription: { exercise, sets, reps, holdSeconds, bodySide },
  onChange,
  onChangeSide,
  onOpenOptions,
}: DoseControlsProps): ReactElement {
  const { t } = useTranslation(["builder", "library"]);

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
      <View style={styles.row}>
        {(exercise.hasSides || bodySide !== null) &&
          BODY_SIDES.map((side) => (
            <Chip
              key={side}
              role="checkbox"
              label={t(`library:sides.${side}`)}
              selected={side === bodySide}
              onPress={() => onChangeSide(side === bodySide ? null : side)}
            />
          ))}
        <Chip
          label={t("row.more")}
          accessibilityLabel={t("row.moreLabel", { name: exercise.name })}
          onPress={onOpenOptions}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: Spacing.md, paddingHorizontal: Spacing.md, paddingBottom: Spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  steppers: { gap: 6 },
});
