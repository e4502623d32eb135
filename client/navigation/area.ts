import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import type { Role } from "../api/generated";
import type { CleanUpContext } from "../context/AuthContext";
import type { RouteName, StackScreenProps, TabName } from "./routes";

interface ScreenDefinition<Name extends RouteName> {
  name: Name;
  component: ComponentType<StackScreenProps<Name>>;
  /** Omitted when both roles can open the screen. */
  role?: Role;
  options?: NativeStackNavigationOptions;
}

export type StackScreen = ScreenDefinition<RouteName>;

/** What one part of the app contributes to the signed-in navigator. */
export interface Area {
  tabScreens?: Partial<Record<TabName, ComponentType>>;
  stackScreens?: StackScreen[];
  /** Components that stay mounted while a user is signed in, such as socket listeners. */
  backgroundTasks?: { component: ComponentType; role?: Role }[];
  /** Removes the area's data from the phone after the signed-in tree has unmounted. */
  cleanUp?: (context: CleanUpContext) => Promise<void>;
}

/** Checks a component's props against its route, then widens it so that screens fit in one list. */
export function defineScreen<Name extends RouteName>(screen: ScreenDefinition<Name>): StackScreen {
  return screen as unknown as StackScreen;
}
