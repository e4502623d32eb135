import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { Radius, Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { useHasLargeText } from "../hooks/useFontScale";
import { Text } from "./Text";

const SLIDE_DISTANCE = 160;
const SLIDE_TIMING = { duration: 220 };
const DISMISS_DRAG_DISTANCE = 80;

export interface BottomSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Runs once the modal is dismissed. iOS cannot present another modal or picker before then. */
  onHidden?: () => void;
  title?: string;
  footer?: ReactNode;
  children?: ReactNode;
}

export function BottomSheet(props: BottomSheetProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();

  // Android unmounts the panel without re-rendering it, so its props would hold a stale onHidden.
  const latestOnHidden = useRef(props.onHidden);
  useLayoutEffect(() => {
    latestOnHidden.current = props.onHidden;
  });
  const notifyHidden = useCallback(() => latestOnHidden.current?.(), []);

  return (
    <Modal
      visible={props.visible}
      aria-label={props.title ?? t("actions.more")}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          role="button"
          accessibilityLabel={t("controls.dismissSheet")}
          style={StyleSheet.absoluteFill}
          onPress={props.onClose}
        />
        <SheetPanel {...props} onHidden={notifyHidden} />
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({
  visible,
  onClose,
  onHidden,
  title,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(visible ? 0 : SLIDE_DISTANCE, SLIDE_TIMING));
  }, [visible, offsetY]);

  // KeyboardAvoidingView tracks only a keyboard that opens after it mounts; an earlier one would
  // cover the sheet's buttons.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // Modal's onDismiss is iOS-only, but every platform unmounts the content after dismissal.
  useEffect(() => () => onHidden?.(), [onHidden]);

  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
    },
  });

  const heading = title ? (
    <Text variant="heading" role="heading">
      {title}
    </Text>
  ) : null;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { marginTop: insets.top + Spacing.xl }]}
    >
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom + Spacing.md }, animatedStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            {!hasLargeText && heading}
          </View>
        </GestureDetector>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {/* A large title scrolls, since it could fill the sheet. */}
          {hasLargeText && heading}
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  container: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.backgroundTop,
  },
  header: { gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.sm },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    borderRadius: Radius.pill,
    backgroundColor: colors.controlBorder,
  },
  content: {
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.xs,
    paddingBottom: Spacing.md,
  },
  footer: { gap: Spacing.sm, paddingHorizontal: Spacing.lg, paddingTop: Spacing.sm },
}));
