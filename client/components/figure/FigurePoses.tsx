import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import type { Animation } from "../../api/generated";
import type { Region } from "../../constants/regions";
import { Spacing } from "../../constants/theme";
import { Text } from "../Text";
import { FigureCanvas } from "./FigureCanvas";

interface FigurePosesProps {
  animation: Animation;
  region: Region;
}

/** The start and end poses side by side, shown in place of the animation under Reduce Motion. */
export function FigurePoses({ animation, region }: FigurePosesProps): ReactElement {
  const { t } = useTranslation("library");
  const startProgress = useSharedValue(0);
  // A cyclic animation ends on its first frame, so its furthest pose is the middle one.
  const endProgress = useSharedValue(animation.isCyclic ? 0.5 : 1);
  const poses = [
    { label: t("demo.startPose"), progress: startProgress },
    { label: t(animation.isCyclic ? "demo.middlePose" : "demo.endPose"), progress: endProgress },
  ];

  return (
    <View style={styles.row}>
      {poses.map(({ label, progress }) => (
        <View key={label} style={styles.pose}>
          <View style={{ aspectRatio: animation.width / animation.height }}>
            <FigureCanvas animation={animation} region={region} progress={progress} />
          </View>
          <Text variant="label" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center" },
  pose: { flex: 1, gap: Spacing.sm },
});
