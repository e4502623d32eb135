import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Exercise } from "../../../api/generated";
import { RegionLabel } from "../../../components/exercises/RegionLabel";
import { StarIcon } from "../../../components/exercises/StarIcon";
import { ExerciseThumbnail } from "../../../components/figure/ExerciseThumbnail";
import { IconButton } from "../../../components/IconButton";
import { PressableScale } from "../../../components/PressableScale";
import { Text } from "../../../components/Text";
import { Radius, Spacing } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { useIsNarrow } from "../../../hooks/useIsNarrow";
import { formatDose } from "../../../lib/dose";

interface PickerRowProps {
  exercise: Exercise;
  /** 1 for the exercise selected first; 0 when it is not selected. */
  selectionNumber: number;
  isStarred: boolean;
  isInProgram: boolean;
  onToggle: (exercise: Exercise) => void;
  onShowDetails: (exercise: Exercise) => void;
}

export const PickerRow = memo(function PickerRow({
  exercise,
  selectionNumber,
  isStarred,
  isInProgram,
  onToggle,
  onShowDetails,
}: PickerRowProps): ReactElement {
  const { t } = useTranslation("builder");
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const isSelected = selectionNumber > 0;
  const detail = isInProgram ? t("picker.inProgram") : formatDose(exercise.defaultDose);

  return (
    <View style={styles.row}>
      <PressableScale
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={exercise.name}
        accessibilityHint={detail}
        haptic="selection"
        pressedScale={0.985}
        onPress={() => onToggle(exercise)}
        style={styles.option}
      >
        <View style={[styles.checkbox, isSelected && styles.selectedCheckbox]}>
          {isSelected && (
            <Text variant="secondaryStrong" color="onPrimary" maxFontSizeMultiplier={1.2}>
              {selectionNumber}
            </Text>
          )}
        </View>
        {!hasLargeText && (
          <ExerciseThumbnail exercise={exercise} style={isNarrow && styles.narrowThumbnail} />
        )}
        <View style={styles.text}>
          <View style={styles.title}>
            <Text variant="bodyStrong" style={styles.name}>
              {exercise.name}
            </Text>
            {isStarred && <StarIcon isFilled size={14} />}
          </View>
          <RegionLabel
            region={exercise.region}
            detail={isNarrow && !isInProgram ? undefined : detail}
          />
        </View>
      </PressableScale>
      <IconButton
        icon="info"
        iconSize={20}
        color="textSubtle"
        accessibilityLabel={t("picker.details", { name: exercise.name })}
        onPress={() => onShowDetails(exercise)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  option: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: Spacing.sm,
    paddingLeft: Spacing.md,
  },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  selectedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
  narrowThumbnail: { width: 52 },
  text: { flex: 1, gap: 1 },
  title: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flexShrink: 1 },
}));
