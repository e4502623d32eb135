import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BodySide, Exercise } from "../../../api/generated";
import { BottomSheet } from "../../../components/BottomSheet";
import { Button } from "../../../components/Button";
import { DemoCard } from "../../../components/exercises/DemoCard";
import { ExerciseCues } from "../../../components/exercises/ExerciseCues";

interface ExerciseSheetProps {
  visible: boolean;
  exercise?: Exercise;
  side?: BodySide | null;
  onClose: () => void;
}

interface ExerciseSheetState {
  open: (exercise: Exercise, side?: BodySide | null) => void;
  props: ExerciseSheetProps;
}

/** Keeps the exercise after closing, so that the sheet is not empty while it fades out. */
export function useExerciseSheet(): ExerciseSheetState {
  const [state, setState] = useState<Omit<ExerciseSheetProps, "onClose">>({ visible: false });
  const open = useCallback<ExerciseSheetState["open"]>(
    (exercise, side) => setState({ visible: true, exercise, side }),
    [],
  );
  return { open, props: { ...state, onClose: () => setState({ ...state, visible: false }) } };
}

/** The demonstration and cues of an exercise, without leaving the builder. */
export function ExerciseSheet({
  exercise,
  side,
  ...sheetProps
}: ExerciseSheetProps): ReactElement | null {
  const { t } = useTranslation("common");
  if (!exercise) {
    return null;
  }
  return (
    <BottomSheet
      {...sheetProps}
      title={exercise.name}
      footer={<Button label={t("actions.done")} variant="tonal" onPress={sheetProps.onClose} />}
    >
      <DemoCard exercise={exercise} side={side} />
      <ExerciseCues exercise={exercise} />
    </BottomSheet>
  );
}
