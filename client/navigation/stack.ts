import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";

import type { RootStackParamList } from "./routes";

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  // `Screen` draws the header.
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which competes with dragging over a chart.
  fullScreenGestureEnabled: false,
};
