import { useState } from "react";
import { Keyboard, RefreshControl, type ScrollViewProps } from "react-native";

import { Spacing } from "../constants/theme";
import { useBottomInset } from "./useBottomInset";
import { useIsOnline } from "./useIsOnline";
import { useTheme } from "./useTheme";

type ListProps = Pick<
  ScrollViewProps,
  | "contentContainerStyle"
  | "keyboardShouldPersistTaps"
  | "onScrollBeginDrag"
  | "refreshControl"
  | "tabIndex"
>;

/**
 * Props shared by every full-screen scroll view and list. The refresh indicator follows
 * the pull gesture only, so a background refetch never shows a spinner over cached data.
 */
export function useListProps(onRefresh?: () => Promise<unknown>): ListProps {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: Spacing.lg,
      paddingTop: Spacing.xs,
      paddingBottom: bottomInset + Spacing.lg,
    },
    keyboardShouldPersistTaps: "handled",
    // The keyboard of a search field would cover the last rows.
    onScrollBeginDrag: () => Keyboard.dismiss(),
    // Lets a hardware keyboard scroll content that has no controls.
    tabIndex: 0,
    refreshControl: onRefresh && (
      <RefreshControl
        // An offline refetch is paused and stays pending until the connection returns.
        refreshing={isRefreshing && isOnline}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
        tintColor={colors.textSubtle}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surfaceTop}
      />
    ),
  };
}
