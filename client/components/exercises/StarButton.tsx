import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { getErrorMessage } from "../../api/errorMessages";
import type { Exercise } from "../../api/generated";
import { useSetStarMutation } from "../../api/stars";
import { Size } from "../../constants/theme";
import { useToast } from "../../hooks/useToast";
import { PressableScale } from "../PressableScale";
import { StarIcon } from "./StarIcon";

interface StarButtonProps {
  exercise: Exercise;
  isStarred: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StarButton({ exercise, isStarred, style }: StarButtonProps): ReactElement {
  const { t } = useTranslation("library");
  const showToast = useToast();
  const { mutateAsync } = useSetStarMutation();

  function toggleStar(): void {
    if (!isStarred) {
      showToast({ message: t("movedToTop", { name: exercise.name }) });
    }
    // Starring moves the card and may unmount it, which would drop the callbacks of `mutate`.
    mutateAsync({ exerciseId: exercise.id, isStarred: !isStarred }).catch((error: unknown) =>
      showToast({ message: getErrorMessage(error), tone: "error" }),
    );
  }

  return (
    <PressableScale
      role="checkbox"
      aria-checked={isStarred}
      accessibilityLabel={t("star", { name: exercise.name })}
      haptic="selection"
      pressedScale={0.8}
      onPress={toggleStar}
      style={[styles.button, style]}
    >
      <StarIcon isFilled={isStarred} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Size.touchTarget,
    height: Size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
