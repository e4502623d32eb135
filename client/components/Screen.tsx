import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { use, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { useBottomInset } from "../hooks/useBottomInset";
import { useListProps } from "../hooks/useListProps";
import { useTheme } from "../hooks/useTheme";
import { Header, type HeaderProps } from "./Header";
import { OfflineBanner } from "./OfflineBanner";
import { ToastHost } from "./ToastHost";

export interface ScreenProps extends HeaderProps {
  /** Fixed under the header. */
  toolbar?: ReactNode;
  /** Pinned to the bottom; rises with the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` scroll by themselves; they then fill the screen without padding. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** The scroll view, when `scroll` is true. */
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** A `ScreenOverlay` while one is open. The screen under it is hidden from screen readers. */
  overlay?: ReactNode;
  children?: ReactNode;
}

export function Screen({ overlay, ...layoutProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {/* Hiding a collapsed view would reparent its native children and lose their scroll position. */}
      <View collapsable={false} aria-hidden={Boolean(overlay)} style={styles.fill}>
        <ScreenLayout {...layoutProps} />
      </View>
      {overlay}
    </>
  );
}

function ScreenLayout({
  toolbar,
  footer,
  scroll = true,
  onRefresh,
  scrollRef,
  children,
  ...headerProps
}: Omit<ScreenProps, "overlay">): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasHeader = Boolean(headerProps.title ?? headerProps.leading ?? headerProps.trailing);

  return (
    <LinearGradient
      colors={[colors.backgroundTop, colors.backgroundBottom]}
      style={[
        styles.fill,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {hasHeader && <Header {...headerProps} />}
      <OfflineBanner />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {/* The footer already clears the bottom inset, so content above it needs none. */}
      <BottomTabBarHeightContext value={footer ? 0 : tabBarHeight}>
        {scroll ? (
          <ScrollingContent
            keyboardOffset={footer ? footerHeight - bottomInset : 0}
            onRefresh={onRefresh}
            scrollRef={scrollRef}
          >
            {children}
          </ScrollingContent>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </BottomTabBarHeightContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[styles.footer, { paddingBottom: bottomInset + Spacing.md }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      <ToastHost bottomOffset={footer ? footerHeight : bottomInset} />
    </LinearGradient>
  );
}

interface ScrollingContentProps extends Pick<ScreenProps, "onRefresh" | "scrollRef" | "children"> {
  /** Height that stays covered above the open keyboard. */
  keyboardOffset: number;
}

function ScrollingContent({
  keyboardOffset,
  onRefresh,
  scrollRef,
  children,
}: ScrollingContentProps): ReactElement {
  const styles = useStyles();
  const { contentContainerStyle, ...listProps } = useListProps(onRefresh);
  return (
    <KeyboardAwareScrollView
      {...listProps}
      ref={scrollRef}
      // This view scrolls clear of the keyboard, which can therefore stay open.
      onScrollBeginDrag={undefined}
      bottomOffset={keyboardOffset + Spacing.xxl}
      style={styles.fill}
      contentContainerStyle={[contentContainerStyle, styles.content]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { gap: Spacing.md },
  toolbar: {
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.xs,
    paddingBottom: Spacing.sm,
  },
  footer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.backgroundBottom,
  },
}));
