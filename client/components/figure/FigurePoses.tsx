import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Animation } from "../../api/generated";
import type { Region } from "../../constants/regions";
import { Spacing } from "../../constants/theme";
import { arrangePoses, buildPoseDrawings, POSE_LABEL_SIZE } from "../../lib/figurePoses";
import { Text } from "../Text";
import { FigureDrawing } from "./FigureDrawing";

const POSE_GAP = Spacing.xs;

interface FigurePosesProps {
  animation: Animation;
  region: Region;
}

/** The start and end poses, shown in place of the animation under Reduce Motion. */
export function FigurePoses({ animation, region }: FigurePosesProps): ReactElement {
  const { t } = useTranslation("library");
  const [area, setArea] = useState({ width: 0, height: 0 });
  const { start, end } = useMemo(() => buildPoseDrawings(animation), [animation]);
  const { isStacked, poseSize } = arrangePoses(start, area, POSE_GAP);
  const poses = [
    { label: t("demo.startPose"), drawing: start },
    { label: t(animation.isCyclic ? "demo.middlePose" : "demo.endPose"), drawing: end },
  ];

  return (
    <View
      style={[styles.area, !isStacked && styles.row]}
      onLayout={({ nativeEvent: { layout } }) => setArea(layout)}
    >
      {poses.map(({ label, drawing }) => (
        <View key={label} style={[styles.pose, isStacked && styles.row]}>
          <View style={poseSize}>
            <FigureDrawing drawing={drawing} region={region} />
          </View>
          <Text
            variant="label"
            align="center"
            // The label is part of the picture, which has a fixed size.
            allowFontScaling={false}
            style={[styles.label, isStacked && styles.sideLabel]}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Absolute, so that the poses do not change the size that they are fitted to.
  area: { position: "absolute", inset: Spacing.xs, gap: POSE_GAP },
  row: { flexDirection: "row" },
  pose: { flex: 1, alignItems: "center", justifyContent: "center" },
  label: { lineHeight: POSE_LABEL_SIZE.height },
  sideLabel: { width: POSE_LABEL_SIZE.width },
});
