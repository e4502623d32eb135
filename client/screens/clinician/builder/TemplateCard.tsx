import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Exercise, Template } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { RegionLine } from "../../../components/exercises/RegionLine";
import { ExerciseThumbnail } from "../../../components/figure/ExerciseThumbnail";
import { IconButton } from "../../../components/IconButton";
import { PressableScale } from "../../../components/PressableScale";
import { Text } from "../../../components/Text";
import { Spacing } from "../../../constants/theme";
import { formatWeekdays } from "../../../lib/dateFormat";

const THUMBNAIL_COUNT = 4;

interface TemplateCardProps {
  template: Template;
  /** The whole library. */
  exercises: Exercise[];
  onSelect: () => void;
  onDelete: () => void;
}

export function TemplateCard({
  template,
  exercises,
  onSelect,
  onDelete,
}: TemplateCardProps): ReactElement {
  const { t } = useTranslation("builder");
  const { name, region, weekdays, isBuiltIn, items } = template;
  const included = items.flatMap(
    ({ exerciseId }) => exercises.find(({ id }) => id === exerciseId) ?? [],
  );
  const summary = t("templates.summary", {
    count: included.length,
    days: formatWeekdays(weekdays),
  });
  const exerciseNames = included.map((exercise) => exercise.name).join(", ");

  return (
    <View>
      <PressableScale
        accessibilityLabel={[name, summary, exerciseNames].join(", ")}
        pressedScale={0.985}
        onPress={onSelect}
      >
        <Card>
          <View style={[styles.heading, !isBuiltIn && styles.headingBesideButton]}>
            <Text variant="bodyStrong">{name}</Text>
            <RegionLine region={region}>{summary}</RegionLine>
          </View>
          <View style={styles.thumbnails}>
            {included.slice(0, THUMBNAIL_COUNT).map((exercise, index) => (
              <ExerciseThumbnail key={index} exercise={exercise} style={styles.thumbnail} />
            ))}
          </View>
          <Text variant="secondary" numberOfLines={2}>
            {exerciseNames}
          </Text>
        </Card>
      </PressableScale>
      {!isBuiltIn && (
        <IconButton
          icon="trash-2"
          iconSize={20}
          color="textSubtle"
          accessibilityLabel={t("templates.delete", { name })}
          onPress={onDelete}
          style={styles.deleteButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  headingBesideButton: { paddingRight: Spacing.xxl },
  thumbnails: { flexDirection: "row", gap: 6 },
  thumbnail: { width: `${100 / THUMBNAIL_COUNT}%`, flexShrink: 1 },
  deleteButton: { position: "absolute", top: Spacing.xs, right: Spacing.xs },
});
