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
            <Text variant="secondaryStrong" numberOfLines={3}>
              {exercise.name}
            </Text>
            <RegionLabel region={exercise.region} detail={ownership} />
          </View>
        </Card>
      </PressableScale>
      <StarButton
        exercise={exercise}
        isStarred={isStarred}
        style={[styles.star, exercise.mediaUrl !== null && styles.starOverMedia]}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 6 },
  thumbnail: { width: "100%", backgroundColor: "transparent" },
  caption: { padding: 6, gap: 2 },
  star: { position: "absolute", top: 0, right: 0 },
  starOverMedia: {
    top: 1,
    right: 1,
    borderTopRightRadius: Radius.card,
    borderBottomLeftRadius: Spacing.lg,
    backgroundColor: colors.surfaceTop,
  },
}));
