import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Height covered at the bottom of the screen: the tab bar inside tabs, otherwise the safe area. */
export function useBottomInset(): number {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return tabBarHeight ?? insets.bottom;
}
