import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";

import type { RootStackParamList } from "./routes";

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** `Screen` draws the header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
