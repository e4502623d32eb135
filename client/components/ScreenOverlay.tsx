import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, type ReactElement } from "react";
import { BackHandler, Keyboard, StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { Screen, type ScreenProps } from "./Screen";

interface ScreenOverlayProps extends ScreenProps {
  title: string;
  onClose: () => void;
}

/**
 * A screen over another, passed as that screen's `overlay`. Unlike a route it shares the state of
 * the screen under it, and unlike a `Modal` it can open a sheet without stacking two modals.
 */
export function ScreenOverlay({ onClose, ...screenProps }: ScreenOverlayProps): ReactElement {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  // The iOS back swipe would otherwise remove the screen underneath too.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  // A focused field on the covered screen would keep receiving input.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      role="dialog"
      accessibilityLabel={screenProps.title}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      entering={FadeInDown.duration(220)}
      style={StyleSheet.absoluteFill}
    >
      <Screen leading="close" onLeadingPress={onClose} {...screenProps} />
    </Animated.View>
  );
}
