import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Exercise } from "../../api/generated";
import { Spacing } from "../../constants/theme";
import { useHasLargeText } from "../../hooks/useFontScale";
import { formatDoseDetails } from "../../lib/dose";
import { formatChange, type DoseChange, type KeyedDose } from "../../lib/programDiff";
import { Badge } from "../Badge";
import { RegionLine } from "../exercises/RegionLine";
import { ExerciseThumbnail } from "../figure/ExerciseThumbnail";
import { ListRow } from "../ListRow";
import { Text } from "../Text";

export interface OverviewPrescription extends KeyedDose {
  exercise: Exercise;
}

interface PrescriptionRowProps {
  prescription: OverviewPrescription;
  isNew?: boolean;
  changes?: DoseChange[];
  onPress?: () => void;
}

export function PrescriptionRow({
  prescription,
  isNew = false,
  changes = [],
  onPress,
}: PrescriptionRowProps): ReactElement {
  const { t } = useTranslation("today");
  const hasLargeText = useHasLargeText();
  const { exercise, bodySide, note } = prescription;
  const badges = isNew ? [t("program.new")] : changes.map(formatChange);

  return (
    <ListRow
      title={exercise.name}
      thumbnail={<ExerciseThumbnail exercise={exercise} side={bodySide} />}
      subtitle={
        <>
          <View style={styles.details}>
            <RegionLine region={exercise.region}>{formatDoseDetails(prescription)}</RegionLine>
            {badges.map((label) => (
              <Badge key={label} tone="accent" label={label} />
            ))}
          </View>
          {note ? (
            <Text variant="secondary" color="text" numberOfLines={hasLargeText ? undefined : 2}>
              {t("program.note", { note })}
            </Text>
          ) : null}
        </>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: Spacing.sm,
    rowGap: Spacing.xs,
  },
});
