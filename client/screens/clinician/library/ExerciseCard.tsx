import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Exercise } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { RegionLabel } from "../../../components/exercises/RegionLabel";
import { StarButton } from "../../../components/exercises/StarButton";
import { ExerciseThumbnail } from "../../../components/figure/ExerciseThumbnail";
import { PressableScale } from "../../../components/PressableScale";
import { Text } from "../../../components/Text";
import { Radius, Spacing } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";
import { useHasLargeText } from "../../../hooks/useFontScale";

interface ExerciseCardProps {
  exercise: Exercise;
  isStarred: boolean;
  width: number;
  onOpen: (exerciseId: string) => void;
}

export const ExerciseCard = memo(function ExerciseCard({
  exercise,
  isStarred,
  width,
  onOpen,
}: ExerciseCardProps): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const ownership = exercise.isBuiltIn ? undefined : t("custom");

  return (
    <View style={{ width }}>
      <PressableScale
        accessibilityLabel={[exercise.name, t(`common:regions.${exercise.region}`), ownership]
          .filter(Boolean)
          .join(", ")}
        onPress={() => onOpen(exercise.id)}
        style={styles.fill}
      >
        <Card padded={false} style={styles.card}>
          <ExerciseThumbnail exercise={exercise} style={styles.thumbnail} />
          <View style={styles.caption}>
            <Text variant="secondaryStrong" numberOfLines={hasLargeText ? undefined : 3}>
              {exercise.name}
            </Text>
            <View style={styles.region}>
              <RegionLabel region={exercise.region} />
            </View>
          </View>
          {ownership && (
            <View style={styles.ownership}>
              <Text variant="captionStrong">{ownership}</Text>
            </View>
          )}
        </Card>
      </PressableScale>
      <StarButton exercise={exercise} isStarred={isStarred} style={styles.star} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 6 },
  thumbnail: { width: "100%" },
  caption: { flexGrow: 1, justifyContent: "space-between", gap: Spacing.xs, padding: 6 },
  region: { paddingRight: Spacing.xl },
  star: { position: "absolute", right: 0, bottom: 0 },
  ownership: {
    position: "absolute",
    top: Spacing.md,
    left: Spacing.md,
    paddingHorizontal: Spacing.sm,
    paddingVertical: 3,
    borderRadius: Radius.sm,
    backgroundColor: colors.surfaceTop,
  },
}));
