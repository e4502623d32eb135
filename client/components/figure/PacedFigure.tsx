import type { ReactElement } from "react";
import { useDerivedValue, type SharedValue } from "react-native-reanimated";

import type { Animation } from "../../api/generated";
import type { Region } from "../../constants/regions";
import { getFrameProgress } from "../../lib/figureFrames";
import { FigureCanvas } from "./FigureCanvas";

interface PacedFigureProps {
  animation: Animation;
  region: Region;
  /** The position in the current repetition, from 0 to 2. */
  progress: SharedValue<number>;
}

export function PacedFigure({ animation, region, progress }: PacedFigureProps): ReactElement {
  const { isCyclic } = animation;
  const frameProgress = useDerivedValue(() => getFrameProgress(progress.get(), isCyclic));
  return <FigureCanvas animation={animation} region={region} progress={frameProgress} />;
}
