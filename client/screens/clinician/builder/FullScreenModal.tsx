import type { ComponentProps, ReactElement } from "react";
import { Modal } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Screen } from "../../../components/Screen";

type FullScreenModalProps = ComponentProps<typeof Screen> & { onClose: () => void };

/** A screen over the builder. It is a modal, not a route, so it can return values to the form. */
export function FullScreenModal({ onClose, ...screenProps }: FullScreenModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={screenProps.title}
      animationType={isMotionReduced ? "none" : "slide"}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen leading="close" onLeadingPress={onClose} {...screenProps} />
    </Modal>
  );
}
