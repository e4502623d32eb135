import { useEffect, type ReactElement } from "react";
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import type { Animation } from "../../api/generated";
import type { Region } from "../../constants/regions";
import { FigureCanvas } from "./FigureCanvas";

const START_POSE_PAUSE_MS = 500;
const END_POSE_PAUSE_MS = 900;

interface LoopingFigureProps {
  animation: Animation;
  region: Region;
  isPaused: boolean;
}

function createRepetition({ isCyclic, durationMs }: Animation): number {
  if (isCyclic) {
    return withTiming(1, { duration: durationMs, easing: Easing.linear });
  }
  const timing = { duration: durationMs, easing: Easing.inOut(Easing.sin) };
  return withSequence(
    withDelay(START_POSE_PAUSE_MS, withTiming(1, timing)),
    withDelay(END_POSE_PAUSE_MS, withTiming(0, timing)),
  );
}

export function LoopingFigure({ animation, region, isPaused }: LoopingFigureProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isPaused) {
      return undefined;
    }
    progress.set(0);
    progress.set(withRepeat(createRepetition(animation), -1));
    return () => cancelAnimation(progress);
  }, [animation, isPaused, progress]);

  return <FigureCanvas animation={animation} region={region} progress={progress} />;
}
