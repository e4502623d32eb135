import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useTheme } from "../hooks/useTheme";

interface NavigationRootProps {
  initialState?: InitialState;
  children: ReactNode;
}

/** The navigation container in the app's colours. It lifts the splash screen once it has a screen. */
export function NavigationRoot({ initialState, children }: NavigationRootProps): ReactElement {
  const { t } = useTranslation("common");
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.backgroundBottom } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ formatter: () => t("appName") }}
      onReady={hideSplashScreen}
    >
      {children}
    </NavigationContainer>
  );
}
