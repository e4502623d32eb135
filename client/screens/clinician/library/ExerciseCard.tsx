import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Exercise } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { RegionLabel } from "../../../components/exercises/RegionLabel";
import { StarButton } from "../../../components/exercises/StarButton";
import { ExerciseThumbnail } from "../../../components/figure/ExerciseThumbnail";
import { PressableScale } from "../../../components/PressableScale";
import { Text } from "../../../components/Text";
import { Spacing } from "../../../constants/theme";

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
            <View style={styles.region}>
              <RegionLabel region={exercise.region} detail={ownership} />
            </View>
          </View>
        </Card>
      </PressableScale>
      <StarButton exercise={exercise} isStarred={isStarred} style={styles.star} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 6 },
  thumbnail: { width: "100%" },
  caption: { flexGrow: 1, justifyContent: "space-between", gap: Spacing.xs, padding: 6 },
  region: { paddingRight: Spacing.xl },
  star: { position: "absolute", right: 0, bottom: 0 },
});
