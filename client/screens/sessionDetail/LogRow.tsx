import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Exercise, ExerciseLog } from "../../api/generated";
import { Badge } from "../../components/Badge";
import { ExerciseThumbnail } from "../../components/figure/ExerciseThumbnail";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { PainBadge } from "../../components/PainBadge";
import { RowNote } from "../../components/RowNote";
import { Text } from "../../components/Text";
import { Spacing } from "../../constants/theme";
import { useHasLargeText } from "../../hooks/useFontScale";
import { describeDose, formatDoseDetails } from "../../lib/dose";
import { formatScores, formatSkip } from "../../lib/outcomeFormat";

interface LogRowProps {
  log: ExerciseLog;
  /** The logged exercise, when it is already cached. */
  exercise: Exercise | undefined;
}

export function LogRow({ log, exercise }: LogRowProps): ReactElement {
  const { t } = useTranslation("progress");
  const hasLargeText = useHasLargeText();
  const skipLabel = formatSkip(log.skipReason);
  const labelParts = [
    log.exerciseName,
    describeDose(log),
    log.completed ? t("session.completed") : skipLabel,
    formatScores({ pain: log.pain, effort: log.rpe }),
  ];

  return (
    <View>
      <ListRow
        title={log.exerciseName}
        leading={
          !hasLargeText && (
            <ExerciseThumbnail
              {...(exercise ? { exercise } : { exerciseId: log.exerciseId })}
              side={log.bodySide}
            />
          )
        }
        accessibilityLabel={labelParts.filter(Boolean).join(", ")}
        trailing={log.completed && <Icon name="check-circle" color="accent" />}
        subtitle={
          <>
            <Text variant="secondary">{formatDoseDetails(log)}</Text>
            <View style={styles.badges}>
              {!log.completed && <Badge tone="warning" label={skipLabel} />}
              {log.rpe !== null && <Badge label={formatScores({ effort: log.rpe })} />}
              {log.pain !== null && <PainBadge pain={log.pain} />}
            </View>
          </>
        }
      />
      <RowNote text={log.note} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: Spacing.xs, marginTop: Spacing.xs },
});
