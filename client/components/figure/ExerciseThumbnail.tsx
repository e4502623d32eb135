import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { useExerciseQuery } from "../../api/exercises";
import { useFigureDrawing } from "../../api/figures";
import type { BodySide, Exercise } from "../../api/generated";
import { getExerciseMedia } from "../../api/media";
import { FIGURE_ASPECT_RATIO } from "../../constants/exercises";
import type { Region } from "../../constants/regions";
import { Radius } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/createThemedStyles";
import { Icon } from "../Icon";
import { FigureDrawing } from "./FigureDrawing";
import { FigureSilhouette } from "./FigureSilhouette";
import { MediaThumbnail } from "./MediaThumbnail";

const DEFAULT_WIDTH = 72;
const SILHOUETTE_SIZE = "56%";

/** Pass `exercise` when it is at hand: `exerciseId` may cost a request. */
type ExerciseThumbnailProps = ({ exercise: Exercise } | { exerciseId: string }) & {
  side?: BodySide | null;
  style?: StyleProp<ViewStyle>;
};

/** A static, decorative picture of an exercise: its photo, its video's first frame or its figure. */
export function ExerciseThumbnail(props: ExerciseThumbnailProps): ReactElement {
  const styles = useStyles();
  const isMirrored = props.side === "left";
  return (
    <View aria-hidden style={[styles.frame, props.style]}>
      {"exercise" in props ? (
        <Picture exercise={props.exercise} isMirrored={isMirrored} />
      ) : (
        <PictureById exerciseId={props.exerciseId} isMirrored={isMirrored} />
      )}
    </View>
  );
}

interface Mirrorable {
  isMirrored: boolean;
}

function PictureById({
  exerciseId,
  isMirrored,
}: Mirrorable & { exerciseId: string }): ReactElement {
  const { data: exercise } = useExerciseQuery(exerciseId);
  return exercise ? (
    <Picture exercise={exercise} isMirrored={isMirrored} />
  ) : (
    <FigureSilhouette size={SILHOUETTE_SIZE} />
  );
}

function Picture({ exercise, isMirrored }: Mirrorable & { exercise: Exercise }): ReactElement {
  const media = getExerciseMedia(exercise);
  if (media) {
    return <MediaThumbnail media={media} />;
  }
  if (exercise.figureId) {
    return <Figure figureId={exercise.figureId} region={exercise.region} isMirrored={isMirrored} />;
  }
  return <Icon name="list" size={24} color="textSubtle" />;
}

function Figure({
  figureId,
  region,
  isMirrored,
}: Mirrorable & { figureId: string; region: Region }): ReactElement {
  const drawing = useFigureDrawing(figureId);
  return drawing ? (
    <FigureDrawing drawing={drawing} region={region} isMirrored={isMirrored} />
  ) : (
    <FigureSilhouette size={SILHOUETTE_SIZE} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: DEFAULT_WIDTH,
    aspectRatio: FIGURE_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: Radius.md,
    backgroundColor: colors.surfaceRecessed,
  },
}));
