import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import type { Animation } from "../../api/generated";
import type { Region } from "../../constants/regions";
import { Spacing } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/createThemedStyles";
import { Text } from "../Text";
import { FigureCanvas } from "./FigureCanvas";

interface FigurePosesProps {
  animation: Animation;
  region: Region;
}

/** The start and end poses side by side, shown in place of the animation under Reduce Motion. */
export function FigurePoses({ animation, region }: FigurePosesProps): ReactElement {
  const { t } = useTranslation("library");
  const styles = useStyles();
  const startProgress = useSharedValue(0);
  // A cyclic animation ends on its first frame, so its furthest pose is the middle one.
  const endProgress = useSharedValue(animation.isCyclic ? 0.5 : 1);
  const poses = [
    { label: t("demo.startPose"), progress: startProgress },
    { label: t(animation.isCyclic ? "demo.middlePose" : "demo.endPose"), progress: endProgress },
  ];

  return (
    <View style={styles.row}>
      {poses.map(({ label, progress }, index) => (
        <View key={label} style={[styles.pose, index > 0 && styles.secondPose]}>
          <FigureCanvas animation={animation} region={region} progress={progress} />
          <Text variant="label" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: "row", paddingVertical: Spacing.sm },
  pose: { flex: 1, paddingHorizontal: Spacing.xs },
  secondPose: { borderLeftWidth: 1, borderColor: colors.divider },
}));
