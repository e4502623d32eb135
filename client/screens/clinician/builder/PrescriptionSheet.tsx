import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BottomSheet } from "../../../components/BottomSheet";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { RowGroup } from "../../../components/RowGroup";
import { Stepper } from "../../../components/Stepper";
import { SwitchRow } from "../../../components/SwitchRow";
import { Text } from "../../../components/Text";
import { TextField } from "../../../components/TextField";
import { PROGRAM_LIMITS } from "../../../constants/programs";
import { Spacing } from "../../../constants/theme";
import { DEFAULT_REST_SECONDS } from "../../../lib/exerciseTimeline";
import type { PrescriptionValues } from "../../../lib/programForm";
import type { PrescriptionActions } from "./usePrescriptionActions";

const REST_STEP_SECONDS = 15;

interface PrescriptionSheetProps {
  visible: boolean;
  prescriptions: PrescriptionValues[];
  prescriptionKey: string | null;
  actions: PrescriptionActions;
  onClose: () => void;
}

/** The optional fields of one prescription. Every change goes straight into the form. */
export function PrescriptionSheet({
  visible,
  prescriptions,
  prescriptionKey,
  actions,
  onClose,
}: PrescriptionSheetProps): ReactElement | null {
  const { t } = useTranslation(["builder", "common"]);
  const index = prescriptions.findIndex((item) => item.prescriptionKey === prescriptionKey);
  const prescription = prescriptions[index];
  if (!prescription) {
    return null;
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={prescription.exercise.name}
      footer={<Button label={t("common:actions.done")} onPress={onClose} />}
    >
      <View style={styles.position}>
        <Text color="textSubtle" style={styles.positionText}>
          {t("row.position", { position: index + 1, total: prescriptions.length })}
        </Text>
        <IconButton
          icon="arrow-up"
          variant="tonal"
          accessibilityLabel={t("row.moveUp")}
          disabled={index === 0}
          onPress={() => actions.move(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          variant="tonal"
          accessibilityLabel={t("row.moveDown")}
          disabled={index === prescriptions.length - 1}
          onPress={() => actions.move(index, index + 1)}
        />
      </View>
      <TextField
        label={t("row.resistance")}
        placeholder={t("row.resistancePlaceholder")}
        value={prescription.resistance}
        maxLength={PROGRAM_LIMITS.resistanceLength}
        returnKeyType="done"
        onChangeText={(resistance) => actions.update(index, { resistance })}
      />
      <TextField
        label={t("row.note")}
        placeholder={t("row.notePlaceholder")}
        value={prescription.note}
        maxLength={PROGRAM_LIMITS.noteLength}
        multiline
        onChangeText={(note) => actions.update(index, { note })}
      />
      <Card>
        <Stepper
          {...PROGRAM_LIMITS.restSeconds}
          label={t("row.rest")}
          step={REST_STEP_SECONDS}
          value={prescription.restSeconds ?? DEFAULT_REST_SECONDS}
          onChange={(restSeconds) => actions.update(index, { restSeconds })}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          title={t("row.suggestions")}
          subtitle={t("row.suggestionsHint")}
          value={prescription.progressionEnabled}
          onValueChange={(progressionEnabled) => actions.update(index, { progressionEnabled })}
        />
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  position: { flexDirection: "row", alignItems: "center", gap: Spacing.sm },
  positionText: { flex: 1 },
});
