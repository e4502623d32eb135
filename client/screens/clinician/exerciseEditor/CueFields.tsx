import type { ReactElement } from "react";
import { useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { FormTextField } from "../../../components/FormTextField";
import { IconButton } from "../../../components/IconButton";
import { SectionLabel } from "../../../components/SectionLabel";
import { Text } from "../../../components/Text";
import { EXERCISE_LIMITS } from "../../../constants/exercises";
import { Spacing } from "../../../constants/theme";
import type { CueField, ExerciseFormValues } from "../../../lib/exerciseForm";

interface CueFieldsProps {
  control: Control<ExerciseFormValues>;
  name: CueField;
}

export function CueFields({ control, name }: CueFieldsProps): ReactElement {
  const { t } = useTranslation("library");
  const { fields, append, remove } = useFieldArray({ control, name });
  const section = t(`detail.${name}`);

  return (
    <Card>
      <SectionLabel>{section}</SectionLabel>
      {fields.map((field, index) => {
        const label = t("editor.cueLabel", { section, number: index + 1 });
        return (
          <View key={field.id} style={styles.row}>
            <Text variant="number" color="textSubtle" aria-hidden style={styles.number}>
              {index + 1}
            </Text>
            <View style={styles.field}>
              <FormTextField
                control={control}
                name={`${name}.${index}.text`}
                label={label}
                hideLabel
                placeholder={t(`editor.cuePlaceholders.${name}`)}
                maxLength={EXERCISE_LIMITS.cueLength}
                multiline
                submitBehavior="blurAndSubmit"
                returnKeyType="done"
                style={styles.input}
              />
            </View>
            {fields.length > 1 && (
              <IconButton
                icon="x"
                iconSize={20}
                color="textSubtle"
                accessibilityLabel={t("editor.removeCue", { label })}
                onPress={() => remove(index)}
                style={styles.removeButton}
              />
            )}
          </View>
        );
      })}
      {fields.length < EXERCISE_LIMITS.cueCount && (
        <Button
          label={t("editor.addCue")}
          accessibilityLabel={t("editor.addCueTo", { section })}
          icon="plus"
          variant="tonal"
          size="compact"
          onPress={() => append({ text: "" })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start" },
  number: { marginTop: 15, marginRight: Spacing.md },
  field: { flex: 1 },
  input: { minHeight: 72 },
  removeButton: { marginTop: Spacing.xs, marginRight: -Spacing.md },
});
