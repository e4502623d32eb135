import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/Card";
import { MARKER_SIZE } from "../../../components/progress/DayGrid";
import { ScoreTrendSkeleton } from "../../../components/progress/ScoreTrendSkeleton";
import { Skeleton } from "../../../components/Skeleton";
import { Radius, Spacing } from "../../../constants/theme";
import { WEEKDAYS } from "../../../lib/dates";
import { RING_SIZE } from "./AdherenceRing";

const WEEK_INDEXES = [0, 1, 2, 3];

export function ProgressSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <View style={styles.header}>
          <Skeleton width={RING_SIZE} height={56} radius={Radius.md} style={styles.streak} />
          <Skeleton width={RING_SIZE} height={RING_SIZE} radius={Radius.pill} />
          <Skeleton width={RING_SIZE} height={RING_SIZE} radius={Radius.pill} />
        </View>
        <Skeleton width="40%" height={14} style={styles.range} />
        {WEEK_INDEXES.map((weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {WEEKDAYS.map((weekday) => (
              <Skeleton
                key={weekday}
                width={MARKER_SIZE}
                height={MARKER_SIZE}
                radius={Radius.pill}
              />
            ))}
          </View>
        ))}
      </Card>
      <ScoreTrendSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: Spacing.md },
  streak: { marginRight: "auto" },
  range: { alignSelf: "center", marginVertical: Spacing.xl },
  week: { flexDirection: "row", justifyContent: "space-around" },
});
